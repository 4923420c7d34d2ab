// Finds the wordings that ask for a check, in an outline of the message where each weather word is one token.
import { withinTitle } from '../../find/names.ts';
import type { Scene } from '../../scene.ts';
import { textOf, type Token } from '../../text/tokenise.ts';
import { trimCourtesy } from '../../words/courtesy.ts';
import { ME } from '../../words/fragments.ts';
import { phrase, without, type Words } from '../../words/phrase.ts';
import { Timing } from '../../words/timing.ts';
import {
  BARE_REMOVAL,
  BARE_SIGNALS,
  FOLLOW_UP,
  FORMS,
  IF_FORM,
  LOOSE_OPENING,
  SIGNAL,
  type Form,
} from './forms.ts';
import type { Signal } from './signals.ts';

export interface Lead {
  words: Words;
  minutes: number;
}

export interface Outline {
  /** As typed. */
  words: Words;
  /** With each signal as one token and the leads left out, which is what the templates see. */
  tokens: Words;
  signals: Map<Token | undefined, Signal>;
  leads: Lead[];
}

/** One wording, such as "check for rain or snow". */
export interface Mention {
  form: Omit<Form, 'wording'>;
  tokens: Words;
}

export const PAUSE = phrase(',|.|;|!|?|+|and|also|plus');
const REMINDING_TO = phrase(`remind ${ME} {_} to`);
const ADDING = phrase('also|and|add|too|as well|plus|what about');
/** The other signals are about weather only after "if", "check for" or the like: "lunch with Storm". */
const PLAINLY_WEATHER = phrase(
  "weather|forecast|forecasts|conditions|what|what's|how|summary|rundown|overview|the",
);

export function outlineOf(words: Words, found: Signal[], leads: Lead[]): Outline {
  const signals: Outline['signals'] = new Map();
  const tokens: (Token | null)[] = [...words];
  for (const signal of found) {
    const [first, last] = [words[signal.from], words[signal.to - 1]];
    if (!first || !last) continue;
    const token = { ...first, normal: SIGNAL, end: last.end };
    tokens.fill(null, signal.from, signal.to)[signal.from] = token;
    signals.set(token, signal);
  }
  const leadWords = leads.flatMap((lead) => lead.words);
  return {
    words,
    signals,
    leads,
    tokens: without(
      tokens.filter((token) => token !== null),
      leadWords,
    ),
  };
}

/** The message from the first signal among some tokens onwards. */
function fromSignal(tokens: Words, { words, signals }: Outline): Words {
  const signal = signals.get(tokens.find((token) => signals.has(token)));
  return signal ? words.slice(signal.from) : [];
}

function inForms(outline: Outline, scene: Scene): Mention[] {
  const { tokens } = outline;
  const mentions: Mention[] = [];
  for (let from = 0; from < tokens.length; from += 1) {
    const lengths = FORMS.map(({ wording }) => wording.lengthAt(tokens, from));
    const length = Math.max(...lengths);
    const form = FORMS[lengths.indexOf(length)];
    const said = tokens.slice(from, from + length);
    const onwards = fromSignal(said, outline);
    if (!form || length === 0 || (form.reports && !PLAINLY_WEATHER.opens(onwards))) continue;

    // "Remind me to check the weather" is a task of the user's own, and "Snow tubing" may be a title.
    const isTask = form !== IF_FORM && REMINDING_TO.closes(tokens.slice(0, from));
    const isTitle = onwards.length > 1 && withinTitle(textOf(onwards, 0, 2), scene.items);
    if (!isTask && !isTitle) mentions.push({ form, tokens: said });
    from += length - 1;
  }
  return mentions;
}

/** A weather word and a lead between two pauses ask for a check, however it is put: "…, forecast 3 hours before". */
function besideLeads(outline: Outline, found: Mention[]): Mention[] {
  const { words, tokens, signals, leads } = outline;
  const claimed = new Set(found.flatMap((mention) => mention.tokens));
  return PAUSE.split(words).flatMap((part) => {
    const lead = leads.find((each) => each.words.every((word) => part.includes(word)));
    const [from, to] = [part[0]?.start ?? 0, lead?.words[0]?.start ?? 0];
    const before = trimCourtesy(tokens.filter(({ start }) => start >= from && start < to));
    const isFree = before.some((token) => signals.has(token)) && !before.some((token) => claimed.has(token));
    const asks =
      isFree &&
      (BARE_SIGNALS.covers(before) || LOOSE_OPENING.opens(before)) &&
      !new Timing(before).says.anything;
    return asks ? [{ form: { action: 'add' } as const, tokens: before }] : [];
  });
}

/** Weather words alone are about the check last talked of: "snow instead", "never mind the weather". */
function onTheirOwn(outline: Outline, scene: Scene): Mention[] {
  const tokens = trimCourtesy(outline.tokens);
  const removal = tokens.slice(0, BARE_REMOVAL.lengthAt(tokens, 0));
  if (
    removal.length > 0 &&
    (removal.length === tokens.length || PLAINLY_WEATHER.opens(fromSignal(removal, outline)))
  ) {
    return [{ form: { action: 'remove' }, tokens: removal }];
  }
  const action = ADDING.occursIn(outline.tokens) ? 'add' : 'change';
  return scene.focus && FOLLOW_UP.covers(tokens) ? [{ form: { action }, tokens }] : [];
}

export function findMentions(outline: Outline, scene: Scene): Mention[] {
  const worded = inForms(outline, scene);
  const mentions = [...worded, ...besideLeads(outline, worded)];
  return mentions.length > 0 ? mentions : onTheirOwn(outline, scene);
}
