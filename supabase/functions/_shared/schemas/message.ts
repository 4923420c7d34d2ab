import { z } from 'zod';
import type { Entry, ItemKind } from './item.ts';
import { LIMITS } from './limits.ts';
import { instant, timeZone, type Instant, type LocalDateTime } from './time.ts';

export const messageText = z
  .string()
  .trim()
  .min(1, 'Type a message first.')
  .max(LIMITS.messageLength, 'A message holds up to 2,000 characters.');

export const messageRequest = z.object({ clientId: z.guid(), text: messageText, sentAt: instant, timeZone });
export type MessageRequest = z.infer<typeof messageRequest>;

/** One plan on an action card, as it was when the card was made. */
export interface PlanSummary {
  action: 'created' | 'changed' | 'deleted' | 'invited';
  itemId: string;
  kind: ItemKind;
  title: string;
  /** One line for each rule: "Every Tuesday at 5:00 PM". */
  schedule: string[];
  /** The first dates of a series, in the account's zone. */
  firstDates: LocalDateTime[];
  locationText: string | null;
  /** One line for each weather check, with the present forecast or when it will run. */
  weather: string[];
  guests: string[];
  /** What else happened or matters: a skipped day, a short February, an overlap. */
  notes: string[];
}

export interface FactSummary {
  action: 'remembered' | 'forgot';
  text: string;
}

export interface ActionCard {
  rows: (PlanSummary | FactSummary)[];
  /** By the server's clock. */
  undoUntil: Instant;
  undone: boolean;
}

/** A message's action_json. */
export interface Attachments {
  card?: ActionCard;
  /** True on a clarifying question. */
  asks?: boolean;
  chips?: string[];
  /** What list_upcoming found. */
  results?: Entry[];
  /** What a system line is about. A quiet one raises no banner. */
  notice?: {
    about: 'alert' | 'invite' | 'friend' | 'change' | 'new_chat';
    itemId?: string;
    originalStart?: Instant;
    quiet?: boolean;
  };
}

export interface Message {
  id: string;
  /** Rises with each message. It orders and pages the chat. */
  seq: number;
  /** A user's message and the reply to it share one. */
  clientId: string;
  role: 'user' | 'assistant' | 'system';
  text: string;
  actionJson: Attachments | null;
  state: 'queued' | 'sent' | 'failed';
  createdAt: Instant;
}

/** The reply of `message`, and of an undo: the messages that were added or changed. */
export interface TurnReply {
  messages: Message[];
  /** Lets the app count down without trusting the phone's clock. */
  serverNow: Instant;
}
