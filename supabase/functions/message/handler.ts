// One chat turn: verify the caller, load, plan, commit.
import { undoDeadline } from '../_shared/assistant/reply.ts';
import { createResponder } from '../_shared/assistant/respond.ts';
import { planRefusal, type PlannedTurn } from '../_shared/assistant/turn.ts';
import { connectBackend, type Caller } from '../_shared/http/backend.ts';
import { endpoint, readBody, type Handler, type HandlerSettings } from '../_shared/http/endpoint.ts';
import { asksToUndo } from '../_shared/interpreter/index.ts';
import { maskSecrets } from '../_shared/memory/secrets.ts';
import { commitChanges } from '../_shared/repositories/commit.ts';
import { viewerOf } from '../_shared/repositories/items.ts';
import { loadTurn } from '../_shared/repositories/turn.ts';
import { BrollyError, type ErrorCode } from '../_shared/schemas/errors.ts';
import { LIMITS } from '../_shared/schemas/limits.ts';
import {
  messageRequest,
  type Message,
  type MessageRequest,
  type TurnReply,
} from '../_shared/schemas/message.ts';
import { isoOf } from '../_shared/time/zone.ts';

const ATTEMPTS = 3;

const hasCode = (error: unknown, code: ErrorCode) => error instanceof BrollyError && error.code === code;

export function createMessageHandler({ env, clock }: HandlerSettings): Handler {
  const { identify, service } = connectBackend(env);
  const respond = createResponder(env);

  async function takeTurn(
    caller: Caller,
    { clientId, text, sentAt, timeZone }: MessageRequest,
  ): Promise<Message[]> {
    const now = clock();
    const { profile, earlier, lastAction, ...loaded } = await loadTurn(caller.db, {
      clientId,
      now,
      withLastAction: asksToUndo(text),
    });
    if (earlier) return earlier;

    const context = {
      ...loaded,
      user: viewerOf(profile, timeZone),
      now,
      typedAt: Math.min(Date.parse(sentAt), now),
    };
    // A mask can be longer than what it hides.
    const stored = { clientId, text: text.slice(0, LIMITS.messageLength) };
    const commit = ({ changes, ...reply }: PlannedTurn) =>
      commitChanges(service, {
        ...changes,
        userId: caller.id,
        now: clock(),
        profile: { ...changes.profile, timeZone },
        turn: { ...reply, ...stored },
      });

    try {
      const planned = await respond(text, context, lastAction);
      // The time that a model took does not come out of the time to undo.
      if (planned.attachments?.card) planned.attachments.card.undoUntil = undoDeadline(clock());
      return await commit(planned);
    } catch (error) {
      // The database has the last word on limits, friendships and Undo.
      if (!hasCode(error, 'model_failed')) return commit(planRefusal(error, context));
      await commitChanges(service, { userId: caller.id, now: clock(), failedTurn: stored });
      throw error;
    }
  }

  return endpoint(async (request): Promise<TurnReply> => {
    const caller = await identify(request);
    const typed = await readBody(request, messageRequest);
    const message = { ...typed, text: maskSecrets(typed.text) };

    for (let attempt = 0; attempt < ATTEMPTS; attempt++) {
      try {
        return { messages: await takeTurn(caller, message), serverNow: isoOf(clock()) };
      } catch (error) {
        // Something was edited between the load and the commit, so the turn is planned afresh.
        if (!hasCode(error, 'conflict')) throw error;
      }
    }
    throw new BrollyError('unavailable', 'Your schedule is being changed elsewhere. Try again in a moment.');
  });
}
