// A part of a request that was not understood is quoted back, and never dropped unasked.
import type { ChangeRequest, CreateRequest, RemoveRequest } from '../requests.ts';
import type { Slot } from '../when/index.ts';
import { phrase } from '../words/phrase.ts';
import { toWords } from '../words/words.ts';
import { quoted, type Choice, type Outcome } from './outcome.ts';

const LIMITERS: [Slot, string, ReturnType<typeof phrase>][] = [
  ['exclusion', 'Which dates should I leave out?', phrase('[but] (except|excluding|apart|other than|not|skip|skipping|unless|without)')],
  ['end', 'On which date should it end?', phrase('until|through|ending')],
  ['start', 'On which date should it start?', phrase('starting|beginning')],
];

export function askAboutUnread(request: CreateRequest | ChangeRequest | RemoveRequest): Outcome | null {
  if (!request.unread) return null;
  const { text, title } = request.unread;
  const settled = { ...request, unread: undefined };
  const [slot, hint] = LIMITERS.find(([, , opening]) => opening.opens(toWords(text))) ?? [];

  const choices: Choice[] = [{ label: 'Go ahead without that', request: settled }];
  if (settled.type === 'create' && title) choices.push({ label: "It's part of the title", request: { ...settled, title } });
  choices.push({ label: 'Never mind', request: null });
  const wayOn = request.type === 'remove' ? 'Should I go ahead without it?' : (hint ?? 'Can you give it as a date or a time?');
  return {
    question: { text: `I didn't understand ${quoted(text)}, so nothing is saved yet. ${wayOn}`, awaits: 'wording', slot, choices },
  };
}
