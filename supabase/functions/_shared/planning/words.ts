// Times and schedules as the user reads them.
import { describeSchedule } from '../recurrence/describe.ts';
import type { Item, Series } from '../schemas/item.ts';
import { formatDay, formatDayTime } from '../time/format.ts';
import { dateStyleOf, toLocal } from '../time/zone.ts';
import type { Situation } from './step.ts';

export type Reader = Pick<Situation, 'user' | 'now'>;

export const named = (item: Pick<Item, 'title'>): string => `“${item.title}”`;

export const dayWords = (at: number, { user, now }: Reader): string =>
  formatDay(toLocal(at, user.timeZone), dateStyleOf(user, now).today);

export const timeWords = (at: number, { user, now }: Reader): string =>
  formatDayTime(toLocal(at, user.timeZone), dateStyleOf(user, now));

/** One series, or the parts of one rota. */
export const scheduleWords = (parts: [Series, ...Series[]], { user, now }: Reader): string =>
  describeSchedule(parts, dateStyleOf(user, now), { timeZone: user.timeZone, now });

export const midSentence = (text: string): string => text.charAt(0).toLowerCase() + text.slice(1);
