// What the user has typed and the server has not yet answered. api/sender.ts drains it.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { deviceTimeZone } from '../lib/device';
import { newId } from '../lib/newId';
import type { MessageRequest } from '../lib/shared';

export interface Outgoing extends MessageRequest {
  /** A held message was queued behind one that failed, and may only make sense after it. */
  status: 'queued' | 'failed' | 'held';
  /** Why it has not gone, when the server said. */
  reason?: string;
}

interface OutboxState {
  ownerId: string | null;
  /** In the order of sending. */
  entries: Outgoing[];
  /** What is in the composer. */
  draft: string;
  /** True from a connection fault until a message gets through. */
  stalled: boolean;
}

const EMPTY: OutboxState = { ownerId: null, entries: [], draft: '', stalled: false };

export const useOutbox = create<OutboxState>()(
  persist(() => EMPTY, {
    name: 'brolly.outbox',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

/** Unsent messages outlive a session that ran out, but never pass to another account. */
export function claimOutbox(ownerId: string): void {
  if (useOutbox.getState().ownerId !== ownerId) useOutbox.setState({ ...EMPTY, ownerId });
}

export const clearOutbox = () => useOutbox.setState(EMPTY);

/** Clears `ownerId` at the end of a session, unless `entries` or `draft` still hold unsent text. */
export function releaseOutbox(): void {
  const { entries, draft } = useOutbox.getState();
  if (entries.length === 0 && !draft) void clearOutbox();
}

/** Resolves once the present state is on the phone's disk. */
export const saveOutbox = async () => useOutbox.setState({});

export const setDraft = (draft: string) => void useOutbox.setState({ draft });

export const queuedOf = (entries: Outgoing[]) => entries.filter(({ status }) => status === 'queued');

/** Hears each message that the user sends or retries. Returns the function that stops it. */
export const onQueued = (listener: () => void) =>
  useOutbox.subscribe((now, before) => {
    if (queuedOf(now.entries).length > queuedOf(before.entries).length) listener();
  });

function changeEntries(change: (entries: Outgoing[]) => Outgoing[]): void {
  useOutbox.setState((state) => {
    const entries = change(state.entries);
    return { entries, stalled: state.stalled && queuedOf(entries).length > 0 };
  });
}

const queued = ({ clientId, text, sentAt, timeZone }: MessageRequest): Outgoing => ({
  clientId,
  text,
  sentAt,
  timeZone,
  status: 'queued',
});

export function queueMessage(text: string): void {
  const sentAt = new Date().toISOString();
  const entry = queued({ clientId: newId(), text, sentAt, timeZone: deviceTimeZone() });
  changeEntries((entries) => [...entries, entry]);
}

/** For a chip, where a double tap must send once. */
export function queueChoice(text: string): void {
  if (queuedOf(useOutbox.getState().entries).at(-1)?.text !== text) queueMessage(text);
}

/** Queues a failed message again under its own clientId, followed by those that it held up. */
export function retryMessage(request: MessageRequest): void {
  changeEntries((entries) => {
    const from = entries.findIndex(({ clientId }) => clientId === request.clientId);
    if (from < 0) return [...entries, queued(request)];
    let to = from + 1;
    while (entries[to]?.status === 'held') to++;
    return [...entries.slice(0, from), ...entries.slice(to), ...entries.slice(from, to).map(queued)];
  });
}

export const removeMessage = (clientId: string) =>
  changeEntries((entries) => entries.filter((entry) => entry.clientId !== clientId));

/** Puts an unsent message back in the composer, ahead of anything typed since. */
export function editMessage({ clientId, text }: MessageRequest): void {
  setDraft([text, useOutbox.getState().draft].filter(Boolean).join('\n'));
  removeMessage(clientId);
}

export function markWaiting(clientId: string, reason?: string): void {
  useOutbox.setState({ stalled: true });
  changeEntries((entries) =>
    entries.map((entry) => (entry.clientId === clientId ? { ...entry, reason } : entry)),
  );
}

/** Holds what was queued behind it: "make that 6" must not land on some other plan. */
export function markFailed(clientId: string, reason: string): void {
  changeEntries((entries) =>
    entries.map((entry) => {
      if (entry.clientId === clientId) return { ...entry, status: 'failed', reason };
      return entry.status === 'queued' ? { ...entry, status: 'held' } : entry;
    }),
  );
}
