// What the words say, before any clock or calendar is consulted. Everything here is plain JSON.

/** Unless `exact`, the hour is 1 to 12 and could be either half of the day. Hour 24 is the midnight that ends a day. */
export interface Clock {
  hour: number;
  minute: number;
  exact: boolean;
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
