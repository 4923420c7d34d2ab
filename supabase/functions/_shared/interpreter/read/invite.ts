// Reads a request to invite friends. The server decides whom each name means.
import { wordsOf } from '../../memory/keywords.ts';
import { LIMITS } from '../../schemas/limits.ts';
import { withinTitle } from '../find/names.ts';
import { isKnown, isSaved } from '../find/targets.ts';
import { IT, type Request } from '../requests.ts';
import type { Scene } from '../scene.ts';
import { isContentWord } from '../spans/site.ts';
import { textOf } from '../text/tokenise.ts';
import { trimCourtesy } from '../words/courtesy.ts';
import { I_WANT } from '../words/fragments.ts';
import { phrase, type Phrase, type Words } from '../words/phrase.ts';
import { Timing } from '../words/timing.ts';
import { shortened } from '../words/words.ts';
import { clauseOf, type Clause } from './clause.ts';
import { readCreate } from './create.ts';
import { readReference } from './reference.ts';

const INVITE = '[a|an|the] (invite|invites|invitation|invitations)';
const COMING = '(come|join [me|us]|attend|tag) [along] [to|for|on]';

interface Wording {
  opens: Phrase;
  /** Stands between the two halves. */
  between: Phrase;
  /** The friends come second: "share the picnic with Sam". */
  reversed?: boolean;
  /** It says "invite", so the names need not be known and the second half may be missing. */
  sure?: boolean;
  /** The verb takes a person as its object, so with a saved event the name need not match a friend. */
  ofPeople?: boolean;
}

const WORDINGS: Wording[] = [
  { opens: phrase('send the'), between: phrase('(invite|invitation) to'), reversed: true },
  { opens: phrase(`send [out] ${INVITE} for`), between: phrase('to'), reversed: true, sure: true },
  {
    opens: phrase(`invite|inv|send [out] ${INVITE} [to]`),
    between: phrase(`[along|over] (to [${COMING}]|for|(on|at) (my|our))`),
    sure: true,
  },
  { opens: phrase('send|shoot|give|get|drop'), between: phrase(`${INVITE} [to|for]`) },
  {
    opens: phrase('(ask|see|check) [if|whether]|get|tell'),
    between: phrase(`[(if|whether) (he|she|they)] (to|can|(wants|want|would like) to|wanna) ${COMING}`),
    ofPeople: true,
  },
  { opens: phrase('add|include|bring|loop in|put|get'), between: phrase('[along] (to|in|on|into)') },
  { opens: phrase('ask'), between: phrase('[along] to|along') },
  {
    opens: phrase('can|could|let|have'),
    between: phrase(`${COMING}|((get|have) ${INVITE}|be (invited|added)) [to|for]`),
    ofPeople: true,
  },
  {
    opens: phrase(`${I_WANT}|get|have`),
    between: phrase(`[to be] (invited|added) [to|for]|to ${COMING}`),
    ofPeople: true,
  },
  { opens: phrase('share'), between: phrase('with'), reversed: true },
];

const SAYS_INVITE = phrase(INVITE);
const NAME_GAP = phrase(', [and]|and|+|plus|/');
const NAME_PADDING = phrase(
  'my (friend|friends|mate|mates|buddy|pal)|both|also|along|to|someone|people|a friend',
);

export const namesIn = (words: Words): string[] =>
  NAME_GAP.split(words)
    .map((name) => shortened(textOf(NAME_PADDING.trim(trimCourtesy(name))), LIMITS.titleLength))
    .filter((name) => name !== '')
    .slice(0, LIMITS.itemsPerMessage);

export const isFriend = (name: string, { friends }: Scene): boolean =>
  friends.some(({ displayName, username }) =>
    wordsOf(name).every((part) => [...wordsOf(displayName), ...wordsOf(username)].includes(part)),
  );

export function splitInvite(
  words: Words,
  scene: Scene,
): { friends: string[]; naming: Words; known: boolean } | null {
  for (const { opens, between, reversed, sure, ofPeople } of WORDINGS) {
    const rest = opens.after(words);
    if (!rest) continue;
    const gap = between.find(rest);
    const [first, second] = [rest.slice(0, gap?.from), gap ? rest.slice(gap.to) : []];
    const friends = namesIn(reversed ? second : first);
    const known = friends.length > 0 && friends.every((name) => isFriend(name, scene));
    const whole = gap !== null || words[0]?.normal === 'add' || words[0]?.normal === 'include';
    // "Add Kieran to trivia" is an invite even when there is no such friend.
    const toEvent =
      gap &&
      (ofPeople || words[0]?.normal === 'add') &&
      first.length === 1 &&
      isContentWord(first[0]) &&
      !new Timing(rest).says.anything &&
      withinTitle(readReference(second, scene).ref.name, scene.items);
    if (sure || toEvent || (whole && known) || (gap && SAYS_INVITE.opens(rest.slice(gap.from)))) {
      return { friends, naming: reversed ? first : second, known };
    }
  }
  return null;
}

export function readInvite(clause: Clause, scene: Scene): Request[] | null {
  const invite = splitInvite(clause.words, scene);
  if (!invite) return null;
  const { friends, naming } = invite;
  const { ref } = readReference(naming, scene);
  const event = clauseOf(naming, clause.link);
  // "Invite Sam to dinner on Friday at 7" makes the dinner if there is none.
  const { time, day } = event.timing.says;
  const isNewEvent = time ? !isSaved(ref, scene) : day && !isKnown(ref, scene);
  if (ref.name && isNewEvent) {
    return [
      { ...readCreate(event, scene), form: 'command' },
      { type: 'invite', ref: IT, friends },
    ];
  }
  return [{ type: 'invite', ref, friends }];
}
