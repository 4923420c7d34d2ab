/** Tokens `from` up to, but not including, `to`. */
export interface Stretch {
  from: number;
  to: number;
}

export type SpanKind =
  /** at 5pm, 3-4:30pm, 8am and 8pm, until 5, same time */
  | 'time'
  /** in the morning, later, pm */
  | 'dayPart'
  /** tomorrow, tonight, Friday's, on 22 and 29 December */
  | 'date'
  /** next week, in June, from 5 to 9 April */
  | 'period'
  /** in 20 minutes */
  | 'fromNow'
  /** for 45 minutes, 2 hours long, for 6 weeks */
  | 'length'
  /** London time, PST */
  | 'zone'
  /** every other Tuesday, weekdays, twice a week */
  | 'repeat'
  /** starting 3 March, until June, 10 times */
  | 'bound'
  /** except Sundays, not on 27 December */
  | 'exclusion'
  /** 10 minutes before, a day in advance */
  | 'lead'
  /** 2 hours earlier, back half an hour, by a week */
  | 'shift'
  /** 88, thirty two. Always latent. */
  | 'number';

export interface Span extends Stretch {
  kind: SpanKind;
  /** True when the words belong to the title, or to nobody: "2" in "2 tickets", "Sunday" in "Sunday roast". */
  latent: boolean;
  /** A number's value; the minutes of a length, lead, shift (earlier is negative) or fromNow. */
  amount?: number;
}

/** What a question asks for. It also says how to read a bare answer such as "8" or "pm". */
export type Slot = 'time' | 'meridiem' | 'date' | 'days' | 'start' | 'end' | 'exclusion' | 'length' | 'zone';
