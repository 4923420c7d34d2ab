// Finds the wordings that ask for a check, in an outline of the message where each weather word is one token.
import { withinTitle } from '../../find/names.ts';
import type { Scene } from '../../scene.ts';
import { isContentWord } from '../../spans/site.ts';
import { textOf, type Token } from '../../text/tokenise.ts';
import { trimCourtesy } from '../../words/courtesy.ts';
import { ME, NUDGE } from '../../words/fragments.ts';
import { phrase, without, type Phrase, type Words } from '../../words/phrase.ts';
import { Timing } from '../../words/timing.ts';
import { runsOf } from '../../words/words.ts';
import { BARE_REMOVAL, FOLLOW_UP, FORMS, IF_FORM, LOOSE_IF, SIGNAL, WITH_LEAD, type Form } from './forms.ts';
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
const REMINDING_TO = phrase(`remind ${ME} {_} to [ask [_]]`);
const CHECKING = phrase('check');
const NUDGING = phrase(`${NUDGE} ${ME} {_} (to|about|that)|reminder`);
const ONLY_WEATHER =
  phrase(`rain|rains|raining|rainy|rainfall|snow|snows|snowing|snowy|snowed|frost|frosty|icy|drizzle|drizzling|weather
  |forecast|[_] [_] [-] _ (°|degrees|c|f)`);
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

    // "Remind me to check the weather at 8" is a task of the user's own, and "Snow tubing" may be a title.
    const before = tokens.slice(0, from);
    const reminding = before.slice(REMINDING_TO.trimEnd(before).length);
    const isTask =
      reminding.length > 0 &&
      (!CHECKING.opens(said) ||
        new Timing([...reminding, ...(PAUSE.split(tokens.slice(from))[0] ?? [])]).says.anything);
    const isTitle = onwards.length > 1 && withinTitle(textOf(onwards, 0, 2), scene.items);
    if (!isTask && !isTitle) mentions.push({ form, tokens: [...reminding, ...said] });
    from += length - 1;
  }
  return mentions;
}

/** Wordings that no form lists. A signal with a noun after it describes that noun: "snow boots", "ice fishing". */
function looseMentions(outline: Outline, found: Mention[]): Mention[] {
  const { words, signals, leads } = outline;
  const free = runsOf(
    without(
      outline.tokens,
      found.flatMap(({ tokens }) => tokens),
    ),
    outline.tokens,
  );
  const matches = (wording: Phrase) =>
    free.flatMap((run) => wording.findAll(run).map(({ from, to }) => run.slice(from, to)));
  const endsThought = (tokens: Words) => {
    const last = signals.get(tokens.findLast((token) => signals.has(token)));
    return (
      !signals.has(tokens.at(-1)) ||
      !isContentWord(words[last?.to ?? 0]) ||
      new Timing(words.slice(last?.to)).spans[0]?.from === 0
    );
  };
  const opensThought = (tokens: Words) =>
    !signals.has(tokens[0]) || !isContentWord(words[(signals.get(tokens[0])?.from ?? 0) - 1]);
  const isUntimed = (tokens: Words) => !new Timing(tokens).says.anything;

  const ifs = matches(LOOSE_IF).filter(
    (tokens) => ONLY_WEATHER.opens(fromSignal(tokens, outline)) && endsThought(tokens) && isUntimed(tokens),
  );
  if (ifs.length > 0) return ifs.map((tokens) => ({ form: IF_FORM, tokens }));
  if (leads.length <= found.length || NUDGING.occursIn(words)) return [];
  return matches(WITH_LEAD)
    .filter((tokens) => opensThought(tokens) && endsThought(tokens) && isUntimed(tokens))
    .map((tokens) => ({ form: { action: 'add' }, tokens }));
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
  const mentions = [...worded, ...looseMentions(outline, worded)];
  return mentions.length > 0 ? mentions : onTheirOwn(outline, scene);
}
