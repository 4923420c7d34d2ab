import { readMessage } from '../read/message.ts';
import type { Request } from '../requests.ts';
import type { Scene } from '../scene.ts';
import { says } from '../when/index.ts';
import { phrase, type Words } from '../words/phrase.ts';

const ASKING = phrase(
  "what|what's|when|when's|where|do|am i|show|(any|anything) (on|today|tomorrow|else|plans|this|next)|how|list",
);
const SUGGESTING = phrase('(how|what) about');
const PICKING = phrase('one');

function standsAlone(request: Request, words: Words, asked?: Request): boolean {
  if (request.type === 'memory' || request.type === 'snooze') return true;
  if (request.type === 'question') return ASKING.occursIn(words) && !SUGGESTING.occursIn(words);
  if (request.type !== 'create') {
    return 'ref' in request && request.ref.name !== '' && request.type !== asked?.type;
  }
  const { time, day, repeat } = says(request.when);
  return (
    request.form === 'command' ||
    (time && (day || repeat) && request.title !== '' && !PICKING.occursIn(words))
  );
}

/** True for a message that is a request of its own, whatever was asked. */
export const isNewTopic = (words: Words, scene: Scene, asked?: Request): boolean =>
  readMessage(words, scene).some((request) => standsAlone(request, words, asked));
