// What the words say, before any clock or calendar is consulted. Everything here is plain JSON.
// Monday is weekday 0, and January is month 1.

/** What a question asks for. It also says how to read a bare answer such as "8" or "pm". */
export type Slot = 'time' | 'meridiem' | 'date' | 'days' | 'start' | 'end' | 'exclusion' | 'length' | 'zone';

/** A question for the user. Each chip reads back as an answer to it. */
export interface Ask {
  slot: Slot;
  question: string;
  chips: string[];
}

export interface Clock {
  /** 1 to 12 when bare. Otherwise 0 to 23, or 24 and up for the night that ends a day. */
  hour: number;
  minute: number;
  /** A bare clock could be in either half of the day. */
  notation: 'bare' | '12h' | '24h';
}

export interface TimeOfDay {
  start: Clock;
  end?: Clock;
}

export type DayPart = 'am' | 'pm' | 'morning' | 'lunchtime' | 'afternoon' | 'evening' | 'night' | 'later';

export type Unit = 'minute' | 'day' | 'workday' | 'week' | 'month' | 'year';

export interface Length {
  count: number;
  unit: Unit;
}

/** The nth day, working day or given weekday of a period. Negative counts from its end. */
export interface NthDay {
  nth: number;
  of: 'day' | 'workday' | number;
}

/** One day, or a run of days. */
export type Days =
  | { type: 'today' | 'tomorrow' }
  | { type: 'weekday'; weekday: number; which?: 'this' | 'coming' | 'next' | 'last' }
  | { type: 'date'; day: number; month?: number; year?: number }
  | { type: 'numeric'; first: number; second: number; year?: number }
  | { type: 'offset'; from: Days; by: Length }
  | { type: 'nth'; day: NthDay; within: Days }
  | { type: 'current'; unit: 'week' | 'weekend' | 'month' | 'quarter' | 'year'; plus: number }
  | { type: 'around'; unit: 'week' | 'weekend'; date: Days }
  | { type: 'month'; month: number; year?: number; last?: boolean }
  | { type: 'year'; year: number }
  | { type: 'range'; from: Days; to: Days }
  | { type: 'coming'; length: Length; from?: Days }
  /** Two descriptions of the same day. When they disagree, a `corrected` first one gives way. */
  | { type: 'both'; first: Days; second: Days; corrected?: boolean };

/** With no field set, it says only that something repeats. */
export interface Repeat {
  every?: Length;
  /** The step of a repetition within the day. */
  stepMin?: number;
  /** "On the hour" is 0. */
  pastHour?: number;
  weekdays?: number[];
  /** "Including Saturdays", which adds to the days and never narrows them. */
  alsoOn?: number[];
  nthDays?: NthDay[];
  months?: number[];
  /** "Saturdays from April to September each year". */
  everyYear?: boolean;
  /** Its three months were called a quarter. */
  quarterly?: boolean;
  /** "Twice a week". */
  often?: Length;
  /** Days on, then days off. */
  rota?: { on: number; off: number };
  /** "Every second Tuesday", which is fortnightly to some people and monthly to others. */
  everySecond?: boolean;
  /** "Every third Saturday", with no word of the month. */
  everyNth?: boolean;
}

export interface Exclusion {
  days?: Days[];
  weekdays?: number[];
  nthDays?: NthDay[];
  months?: number[];
  times?: TimeOfDay[];
}

/** Days, and the times that go with them. */
export interface Timing {
  days?: Days[];
  repeat?: Repeat;
  times?: TimeOfDay[];
  dayParts?: DayPart[];
}

/** What holds for every timing of a message. */
export interface Details {
  /** "Until 5pm", said apart from the start. */
  endClock?: Clock;
  /** "Starting 5 March at 8pm", in a series with other times too. */
  startClock?: Clock;
  after?: Clock;
  before?: Clock;
  fromNowMin?: number;
  /** "Same time", of an item that is being moved. */
  sameTime?: boolean;
  lengthMin?: number;
  /** "For 6 weeks". */
  lasting?: Length;
  /** "All next week" means each of its days, where "next week" means one of them. */
  throughout?: boolean;
  shift?: Length;
  /** The zones that a name can mean, the likeliest first. */
  zones?: string[];
  start?: Days;
  /** "Until June" stops `short` of the period. "Before Friday" is a `deadline`. Null is "forever". */
  end?: { days: Days; short?: boolean; deadline?: boolean } | null;
  count?: number;
  except?: Exclusion[];
  /** Set when the words alone leave two readings. */
  doubt?: Ask;
}

/** What one span says. */
export type Said = Timing & Details;
