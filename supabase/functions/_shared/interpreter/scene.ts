import type { ModelContext } from '../schemas/model.ts';
import type { DateStyle } from '../time/format.ts';
import { dateStyleOf } from '../time/zone.ts';
import type { Setting } from './when/index.ts';
import type { Words } from './words/phrase.ts';
import { toWords } from './words/words.ts';

/** The context of one turn, also in the forms that the time grammar and the date formats take. */
export interface Scene extends ModelContext {
  setting: Setting;
  style: DateStyle;
}

/** What the user said before this message. */
export const lastMessage = ({ history }: Scene): Words =>
  toWords(history.findLast(({ role }) => role === 'user')?.text ?? '');

export function sceneOf(context: ModelContext): Scene {
  const { now, typedAt, user } = context;
  const setting = { now, typedAt, timeZone: user.timeZone, clock24: user.clock24 };
  return { ...context, setting, style: dateStyleOf(user, now) };
}
