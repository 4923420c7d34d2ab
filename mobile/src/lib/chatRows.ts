// Lays the transcript and the outbox out as the rows of the Chat list.
import { format } from 'date-fns/format';
import type { Outgoing } from '../stores/outbox';
import type { Instant, LocalDate, Message } from './shared';
import { messageKey, type Transcript } from './transcript';

interface Row {
  key: string;
  at?: Instant;
  /** Set on a day's first row. A divider that was a row itself would unsettle the list when an older page moved it. */
  day?: LocalDate;
}

export interface OwnRow extends Row {
  type: 'own';
  at: Instant;
  clientId: string;
  text: string;
  status: 'sending' | 'waiting' | 'sent' | 'failed' | 'held';
  /** Set while this phone's outbox has the message. */
  entry?: Outgoing;
  /** True once the server has a copy, which the phone cannot take back. */
  stored: boolean;
}

export interface ReplyRow extends Row {
  type: 'reply';
  message: Message;
  /** True until the user says anything more. Only then do its chips apply. */
  open: boolean;
  hasLastCard: boolean;
}

export type ChatRow =
  OwnRow | ReplyRow | (Row & { type: 'system'; message: Message }) | (Row & { type: 'typing' | 'starters' });

const startsNewChat = (message: Message) => message.actionJson?.notice?.about === 'new_chat';

/** True when the present chat holds system lines and nothing else. */
function isUnspoken(messages: Message[]): boolean {
  const present = messages.slice(Math.max(0, messages.findLastIndex(startsNewChat)));
  return present.length > 0 && present.every(({ role }) => role === 'system');
}

function unsentRow(entry: Outgoing, stored: boolean, waiting: boolean): OwnRow {
  const { clientId, text, sentAt } = entry;
  const whileQueued = waiting ? 'waiting' : 'sending';
  const status = entry.status === 'queued' ? whileQueued : entry.status;
  const key = messageKey({ role: 'user', clientId });
  return { type: 'own', key, at: sentAt, clientId, text, status, entry, stored };
}

function storedRow(message: Message, entry?: Outgoing): OwnRow {
  const { clientId, text, createdAt, state } = message;
  const status = state === 'failed' ? 'failed' : 'sent';
  return {
    type: 'own',
    key: messageKey(message),
    at: createdAt,
    clientId,
    text,
    status,
    entry,
    stored: true,
  };
}

function withDays(rows: ChatRow[], hasOlder: boolean): ChatRow[] {
  let latest = '';
  return rows.map((row, index) => {
    const day = row.at ? format(row.at, 'yyyy-MM-dd') : '';
    if (day <= latest) return row;
    latest = day;
    return index === 0 && hasOlder ? row : { ...row, day };
  });
}

/** `waiting` says that the server is out of reach for now. */
export function chatRows(
  { messages, hasOlder }: Transcript,
  outbox: Outgoing[],
  waiting: boolean,
): ChatRow[] {
  const copies = new Map(messages.filter(({ role }) => role === 'user').map((own) => [own.clientId, own]));
  // A message can be in both: failed and queued again, or answered with its reply lost on the way.
  const unsent = outbox.filter(({ clientId, status }) => {
    const copy = copies.get(clientId);
    return !copy || (copy.state === 'failed' && status === 'queued');
  });
  const isQueued = unsent.some(({ status }) => status === 'queued');
  const lastTurn = messages.findLast((message) => message.role === 'assistant' || startsNewChat(message));
  const lastCard = messages.findLast((message) => message.actionJson?.card);

  const rows = messages.flatMap((message): ChatRow[] => {
    const row = { key: messageKey(message), at: message.createdAt, message };
    if (message.role === 'system') return [{ ...row, type: 'system' }];
    if (message.role === 'assistant') {
      const open = message === lastTurn && !isQueued;
      return [{ ...row, type: 'reply', open, hasLastCard: message === lastCard }];
    }
    const entry = outbox.find(({ clientId }) => clientId === message.clientId);
    return entry && unsent.includes(entry) ? [] : [storedRow(message, entry)];
  });
  rows.push(...unsent.map((entry) => unsentRow(entry, copies.has(entry.clientId), waiting)));

  if (unsent.length === 0 && isUnspoken(messages)) rows.push({ type: 'starters', key: 'starters' });
  if (isQueued && !waiting) rows.push({ type: 'typing', key: 'typing' });
  return withDays(rows, hasOlder);
}
