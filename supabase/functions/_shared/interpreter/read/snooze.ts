import type { SnoozeRequest } from '../requests.ts';
import type { Scene } from '../scene.ts';
import { ME, NUDGE } from '../words/fragments.ts';
import { outside, phrase } from '../words/phrase.ts';
import { Timing } from '../words/timing.ts';
import { afterCommand, type Clause } from './clause.ts';
import { readReference } from './reference.ts';

const SNOOZE = phrase('snooze');
const SNOOZING = phrase(`snooze|(${NUDGE}|ask|tell) ${ME} again|give ${ME} another`);
const MORE_MINUTES = phrase('_ more minutes');
const FILLER = phrase('more|another|until');
const UNTIL = phrase('until');

export function readSnooze(clause: Clause, scene: Scene): SnoozeRequest | null {
  const typed = MORE_MINUTES.covers(clause.words) ? clause.words : afterCommand(clause, SNOOZING);
  if (!typed) return null;
  const timing = new Timing(FILLER.cut(typed), { expect: UNTIL.occursIn(typed) ? 'time' : 'length' });
  const { ref } = readReference(outside(timing.words, [...timing.spans, ...timing.latent]), scene);
  // "Remind me again to call Jo" is a new reminder.
  if (!SNOOZE.opens(clause.plain) && (ref.name || !scene.focus)) return null;
  const minutes = timing.amountOf('length', 'fromNow', 'shift', 'number');
  return { type: 'snooze', ref, minutes, until: !minutes && timing.says.anything ? timing.when : undefined };
}
