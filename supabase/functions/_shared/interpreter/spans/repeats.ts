// Builders and words that the families of repetition share.
import type { Length, Repeat } from './values.ts';

export const EVERY = 'every|each|every_single|each_and_every|once_every|once_in_every';
export const EVERY_OTHER = 'every_other|every_alternate|alternate|alternating|each_alternate|alt';

export const ONE_DAY: Length = { count: 1, unit: 'day' };
export const ONE_WEEK: Length = { count: 1, unit: 'week' };
export const ONE_MONTH: Length = { count: 1, unit: 'month' };
export const ONE_YEAR: Length = { count: 1, unit: 'year' };

export const DAILY: Repeat = { every: ONE_DAY };

export const scaled = (factor: number, { count, unit }: Length): Length => ({ count: count * factor, unit });
