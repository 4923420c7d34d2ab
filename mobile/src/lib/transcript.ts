// The part of the chat that the phone holds, and how fetched messages join it without leaving a gap.
import type { Message } from './shared';

export const PAGE_SIZE = 30;
const KEPT_OFFLINE = 2 * PAGE_SIZE;

export interface Transcript {
  /** Oldest first. */
  messages: Message[];
  hasOlder: boolean;
  /**
   * The highest seq that came in a page. A reply doesn't move it, because system lines may have been
   * written between the last page and that reply.
   */
  pagedTo: number;
}

export const EMPTY_TRANSCRIPT: Transcript = { messages: [], hasOlder: false, pagedTo: 0 };

export const isTranscript = (data: unknown): data is Transcript =>
  typeof data === 'object' && data !== null && 'pagedTo' in data;

/** Stays the same from the outbox to the server, and across a retry. */
export const messageKey = ({ role, clientId }: Pick<Message, 'role' | 'clientId'>) => `${role}-${clientId}`;

function merge(held: Message[], fresh: Message[]): Message[] {
  const byKey = new Map([...held, ...fresh].map((message) => [messageKey(message), message]));
  return [...byKey.values()].sort((a, b) => a.seq - b.seq);
}

export const withReply = (held: Transcript, reply: Message[]): Transcript => ({
  ...held,
  messages: merge(held.messages, reply),
});

/**
 * The newest page is always read whole, not from a cursor: a line can commit after one with a higher
 * seq, and another device can undo a card. When the page doesn't reach back to what is held, it
 * replaces that, and scrolling up fetches the rest.
 */
export function withNewestPage(held: Transcript, page: Message[]): Transcript {
  const from = page[0]?.seq ?? 0;
  const pagedTo = page.at(-1)?.seq ?? 0;
  const isWholeChat = page.length < PAGE_SIZE;
  const joins = !isWholeChat && from <= held.pagedTo;
  const kept = held.messages.filter(({ seq }) => seq > pagedTo || (joins && seq < from));
  return { messages: merge(kept, page), hasOlder: joins ? held.hasOlder : !isWholeChat, pagedTo };
}

/** `before` is the seq that the page was asked for. It is dropped if the transcript no longer starts there. */
export function withOlderPage(held: Transcript, before: number, page: Message[]): Transcript {
  if (held.messages[0]?.seq !== before) return held;
  return { ...held, messages: merge(held.messages, page), hasOlder: page.length === PAGE_SIZE };
}

/** What is saved on the phone, so that a long scroll back never slows the next start. */
export function newestPart(held: Transcript): Transcript {
  if (held.messages.length <= KEPT_OFFLINE) return held;
  return { ...held, messages: held.messages.slice(-KEPT_OFFLINE), hasOlder: true };
}
