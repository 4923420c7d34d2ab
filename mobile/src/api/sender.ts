// Sends the outbox, one message at a time and in order, whichever screen is open.
import { focusManager, onlineManager } from '@tanstack/react-query';
import type { ErrorCode, MessageRequest } from '../lib/shared';
import {
  markFailed,
  markWaiting,
  onQueued,
  queuedOf,
  removeMessage,
  saveOutbox,
  useOutbox,
  type Outgoing,
} from '../stores/outbox';
import { errorCode, errorText } from './client';

const FIRST_PAUSE_MS = 1000;
const LONGEST_PAUSE_MS = 20_000;

/** Faults that pass without the user. Resending is safe, as the server acts once for each clientId. */
const PASSING: ErrorCode[] = ['unavailable', 'conflict', 'rate_limited', 'signed_out'];

/** Spread out, so that phones don't all return at the same instant after an outage. */
const pauseAfter = (faults: number) =>
  Math.min(FIRST_PAUSE_MS * 2 ** (faults - 1), LONGEST_PAUSE_MS) * (0.75 + Math.random() / 4);

/** Returns the function that stops it. */
export function startSender(deliver: (request: MessageRequest) => Promise<void>): () => void {
  let stopped = false;
  let busy = false;
  let faults = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function noteFault(clientId: string, error: unknown): void {
    const code = errorCode(error);
    if (PASSING.includes(code)) {
      faults++;
      markWaiting(clientId, code === 'rate_limited' ? errorText(error) : undefined);
    } else {
      faults = 0;
      markFailed(clientId, errorText(error));
    }
  }

  async function attempt({ clientId, text, sentAt, timeZone }: Outgoing): Promise<void> {
    // With a full disk, sending at once is the message's best chance.
    await saveOutbox().catch(() => {});
    if (stopped) return;
    try {
      await deliver({ clientId, text, sentAt, timeZone });
      faults = 0;
      useOutbox.setState({ stalled: false });
      removeMessage(clientId);
    } catch (error) {
      if (!stopped) noteFault(clientId, error);
    }
  }

  async function sendNext(): Promise<void> {
    const [next] = queuedOf(useOutbox.getState().entries);
    if (busy || stopped || !next) return;
    clearTimeout(timer);
    busy = true;
    await attempt(next);
    busy = false;
    if (faults === 0) void sendNext();
    else if (!stopped) timer = setTimeout(sendNext, pauseAfter(faults));
  }

  const sendIf = (worthTrying: boolean) => worthTrying && void sendNext();
  const subscriptions = [onQueued(sendNext), onlineManager.subscribe(sendIf), focusManager.subscribe(sendIf)];
  void sendNext();

  return () => {
    stopped = true;
    clearTimeout(timer);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
