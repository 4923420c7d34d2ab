// A part of a request that was not understood is quoted back, and never dropped unasked.
import type { ChangeRequest, CreateRequest, RemoveRequest, Unread } from '../requests.ts';
import type { Slot } from '../when/index.ts';
import { phrase, type Phrase } from '../words/phrase.ts';
import { quoted, toWords } from '../words/words.ts';
import { askConsent, type Choice, type Outcome } from './outcome.ts';

const GO_AHEAD = 'Go ahead without that';
const LIMITERS: [Slot, string, Phrase][] = [
  [
    'exclusion',
    'Which dates should I leave out?',
    phrase("except|excluding|apart|other than|not|no|don't|never|skip|skipping|unless|without|closed|away"),
  ],
  ['end', 'On which date should it end?', phrase('until|through|ending|ends')],
  ['start', 'On which date should it start?', phrase('starting|beginning|starts')],
];

export function askAboutUnread(
  request: CreateRequest | ChangeRequest | RemoveRequest,
  { text, title }: Unread,
): Outcome {
  const settled = { ...request, unread: undefined };
  const cause = `I didn't understand ${quoted(text)}, so nothing is saved yet.`;
  if (settled.type === 'remove') {
    return askConsent(`${cause} Should I go ahead without it?`, GO_AHEAD, settled, 'Never mind');
  }

  const [slot, wayOn = 'Can you give it as a date or a time?'] =
    LIMITERS.find(([, , limiter]) => limiter.occursIn(toWords(text))) ?? [];
  const choices: Choice[] = [
    { label: GO_AHEAD, request: settled },
    ...(settled.type === 'create' && title
      ? [{ label: "It's part of the title", request: { ...settled, title } }]
      : []),
    { label: 'Never mind', request: null },
  ];
  return { question: { text: `${cause} ${wayOn}`, awaits: 'wording', slot, choices } };
}
