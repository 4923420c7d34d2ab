// What a message asks for, once read. Requests are plain JSON, so an unfinished one can wait in a draft.
import type { ItemKind, WeatherRule } from '../schemas/item.ts';
import type { SmallTalk } from '../schemas/model.ts';
import type { ToolArguments } from '../schemas/tools.ts';
import type { When } from './when/index.ts';

/** The user's way of pointing at saved items. With nothing set, it means "it". */
export interface Reference {
  /** The naming words as typed: "lunch with Omar". */
  name: string;
  /** A general noun that narrows the search. */
  sort?: 'event' | 'reminder' | 'alarm' | 'lesson' | 'appointment';
  /** Days and times that pick out occurrences. */
  when?: When;
  scope?: 'one' | 'following' | 'all';
  /** "The next three". */
  next?: number;
  /** "The second one" is 1, and "the last one" -1. */
  nth?: number;
  /** "All", "everything" or a plural: several matches are what the user means. */
  many?: boolean;
  /** "It", "that meeting": what was last talked about comes first. */
  points?: boolean;
  /** Days that only the user can put dates to: "those days", "half term". */
  unknownDays?: string;
  /** The name after "except". */
  except?: string;
  /** The days after "except". */
  exceptWhen?: When;
  /** Settled by an answer. */
  itemIds?: string[];
}

/** Words that limit a request and were not understood. Nothing is written until the user settles them. */
export interface Unread {
  text: string;
  /** The title if they turn out to be part of it. */
  title?: string;
}

/** "30 minutes before" a saved item, or else before the time that the request gives. */
export interface Lead {
  /** After it is negative. 0 when the user has yet to say how long. */
  minutes: number;
  /** The further leads of "a day before and an hour before". */
  more?: number[];
  anchor?: Reference;
  anchorTitle?: string;
  /** "The night before at 8": the lead gives only the day, and the request's own time the hour. */
  eve?: boolean;
}

export interface CreateRequest {
  type: 'create';
  /** How it was put: "add lunch", "I have lunch", or just "lunch". */
  form: 'command' | 'sentence' | 'note';
  kind: ItemKind;
  alarm?: boolean;
  /** Words outside the title that hint at the hour: "wake me". */
  cue?: string;
  /** Empty when the message gives no subject. */
  title: string;
  location?: string;
  when: When;
  lead?: Lead;
  unread?: Unread;
}

export interface ChangeRequest {
  type: 'change';
  ref: Reference;
  /** Only details, with no verb: "4:30", "at the library". */
  bare?: boolean;
  /** It came with "actually" or "sorry". */
  corrects?: boolean;
  /** "Also on Mondays": beside the present days, and not in their place. */
  adds?: boolean;
  when: When;
  /** "Make it 45 minutes before". */
  leadMin?: number;
  /** "Half an hour longer". Shorter is negative. */
  longerMin?: number;
  title?: string;
  /** "With Sam", to go after the present title. */
  company?: string;
  location?: string | null;
  kind?: ItemKind;
  unread?: Unread;
}

export interface RemoveRequest {
  type: 'remove';
  ref: Reference;
  /** It was not put as a command, and holds words that were not understood. */
  doubtful?: boolean;
  confirmed?: boolean;
  unread?: Unread;
}

export interface RestoreRequest {
  type: 'restore';
  ref: Reference;
}

export interface SnoozeRequest {
  type: 'snooze';
  ref: Reference;
  minutes?: number;
  until?: When;
}

export interface QuestionRequest extends Pick<ToolArguments<'list_upcoming'>, 'focus' | 'freeSlotMin'> {
  type: 'question';
  ref: Reference;
  /** One occurrence: "when is…", "when was…", "and after that?". */
  wants?: 'first' | 'latest' | 'following';
  /** "What's on…": words that name no item narrow nothing. */
  general?: boolean;
  /** The question's words, when Memory can answer it should no item fit: "when is my anniversary?". */
  recall?: string;
}

export interface WeatherWish {
  action: 'add' | 'change' | 'remove';
  /** `weather` is a check with no rule named, and `unknown` one that no rule can make, such as wind. */
  rule: WeatherRule | 'weather' | 'unknown';
  /** In °C. */
  threshold?: number;
  offsetMin?: number;
  alwaysAlert?: boolean;
}

export interface WeatherRequest {
  type: 'weather';
  ref: Reference;
  wishes: WeatherWish[];
  city?: string;
  /** "Check at 8am", where a lead was expected. */
  at?: When;
  /** The user wanted the forecast to cancel or move the item. */
  decides?: boolean;
}

export interface InviteRequest {
  type: 'invite';
  ref: Reference;
  friends: string[];
  /** Earlier words that may say who "her" is. */
  around?: string;
}

export interface MemoryRequest {
  type: 'memory';
  action: 'save' | 'forget' | 'recall';
  /** The fact to save, or the words that pick facts. Empty picks all. */
  text: string;
  factIds?: string[];
}

interface TalkRequest {
  type: 'talk';
  about: SmallTalk;
}

/** Something to say, with nothing to do. */
interface RemarkRequest {
  type: 'remark';
  text: string;
}

/** Words that may be a new plan, or else chatter or a change. */
export interface DoubtRequest {
  type: 'doubt';
  text: string;
  plan: CreateRequest;
  change?: ChangeRequest;
}

export type Request =
  | CreateRequest
  | ChangeRequest
  | RemoveRequest
  | RestoreRequest
  | SnoozeRequest
  | QuestionRequest
  | WeatherRequest
  | InviteRequest
  | MemoryRequest
  | TalkRequest
  | RemarkRequest
  | DoubtRequest;

/** A request about saved items. */
export type ItemRequest = Extract<Request, { ref: Reference }>;

export const IT: Reference = { name: '', points: true };

/** True when only the conversation can tell which item is meant. */
export const meansIt = (ref: Reference): boolean =>
  !ref.name && !ref.itemIds && !ref.next && (ref.points === true || !(ref.when ?? ref.sort ?? ref.many));

export function referenceOf(request: Request): Reference | undefined {
  if (request.type === 'create') return request.lead?.anchor;
  return 'ref' in request ? request.ref : undefined;
}

export function withReference(request: Request, ref: Reference): Request {
  if (request.type === 'create' && request.lead) {
    return { ...request, lead: { ...request.lead, anchor: ref } };
  }
  return 'ref' in request ? { ...request, ref } : request;
}
