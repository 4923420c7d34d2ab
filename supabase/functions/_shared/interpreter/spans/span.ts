import type { Said } from './values.ts';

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
  /** 10 minutes before, a day in advance. "An hour after" has a negative amount. */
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
  said: Said;
  /** The user's words. */
  text: string;
  /** Latent words that set the day all the same: "Sunday roast at 1". */
  alsoCounts?: boolean;
  /** How it follows the span before, when no other words stand between. "5, sorry, 6" is `instead`. */
  link?: 'beside' | 'and' | 'or' | 'instead';
}
