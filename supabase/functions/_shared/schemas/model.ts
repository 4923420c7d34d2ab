// What the built-in interpreter and a configured model both receive and return.
import type { Fact, Person, Viewer } from './account.ts';
import type { Item } from './item.ts';
import type { Message } from './message.ts';
import type { EditCall, ToolCall } from './tools.ts';

/** The question that the last reply asked, kept on the server until the next turn. */
export interface OpenQuestion {
  text: string;
  chips: string[];
  /** The model's own note of the unfinished request, as JSON. */
  draft?: unknown;
  /** Set when the server asked: these calls wait for `homeCity`, `city` or `friend`. */
  waiting?: { field: 'homeCity' | 'city' | 'friend'; calls: EditCall[] };
}

export interface ModelContext {
  user: Viewer;
  styleInstruction: string;
  /** The server's clock in epoch milliseconds. It decides what is past. */
  now: number;
  /** When the message was typed, never after `now`. It anchors "tomorrow" and "in 20 minutes". */
  typedAt: number;
  facts: Fact[];
  friends: Person[];
  /** Oldest first, since the last "New chat". */
  history: Pick<Message, 'role' | 'text'>[];
  /** Active items that the user owns or has joined, less those that ended over a month ago. */
  items: Item[];
  /** What "it" means: the items last made, changed, reported or alerted. */
  focus: Focus | null;
  question: OpenQuestion | null;
}

export interface Focus {
  cause: 'created' | 'changed' | 'listed' | 'alerted';
  /** With the original start, where one occurrence was meant. */
  items: { itemId: string; originalStart?: string }[];
}

/** Replies with no facts in them, which the server words in the user's persona. */
export type SmallTalk =
  'greeting' | 'thanks' | 'goodbye' | 'help' | 'identity' | 'dropped' | 'acknowledged' | 'off_topic';

export interface ModelAnswer {
  calls: ToolCall[];
  /** Free text. It never counts as proof that anything was saved. */
  text?: string;
  smallTalk?: SmallTalk;
  /** Returned with an ask_clarification call, and handed back with the answer. */
  draft?: unknown;
}

export type Model = (text: string, context: ModelContext) => ModelAnswer | Promise<ModelAnswer>;
