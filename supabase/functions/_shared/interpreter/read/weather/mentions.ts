// Finds the wordings that ask for a check.
import { withinTitle, findTitleWords } from '../../find/names.ts';
import type { Scene } from '../../scene.ts';
import { isContentWord } from '../../spans/site.ts';
import { textOf, type Token } from '../../text/tokenise.ts';
import { trimCourtesy } from '../../words/courtesy.ts';
import { ME, NUDGE } from '../../words/fragments.ts';
import { phrase, without, type Phrase, type Words } from '../../words/phrase.ts';
import { Timing } from '../../words/timing.ts';
import { runsOf } from '../../words/words.ts';
import {
  BARE_CHECK,
  BARE_REMOVAL,
  FOLLOW_UP,
  FORMS,
  IF_FORM,
  LOOSE_IF,
  NOTIFY,
  THE_CHECK,
  UNWANTED,
  WITH_LEAD,
  type Form,
} from './forms.ts';
import { PAUSE, type Outline } from './outline.ts';

/** One wording, such as "check for rain or snow". */
export interface Mention {
  form: Omit<Form, 'wording'>;
  tokens: Words;
}

const REMINDING_TO = phrase(`remind ${ME} {_} to [ask [_]]`);
const REMINDING = phrase('remind');
const NOTIFYING = phrase(NOTIFY);
const NO_NOUN =
  phrase(`${NOTIFY}|~ly|beforehand|ahead|prior|first|too|also|instead|again|though|tho|then|right|just
  |early|during|anymore|please|thanks|cheers|each|every|whenever|whether|near|around|like|say|pre`);
const CHECKING = phrase('check');
const NO_REQUEST_AFTER = phrase('even|take|taking');
const ASKING_WHETHER = phrase(
  'does|do i have a|did (i|you)|have (i|you)|is there a|which|(what|list|show) {_} (checks|alerts)',
);
const NUDGING = phrase(`${NUDGE} ${ME} {_} (to|about|that)|reminder`);
const ONLY_WEATHER =
  phrase(`rain|rains|raining|rainy|rainfall|snow|snows|snowing|snowy|snowed|frost|frosty|icy|drizzle|drizzling
  |weather|forecast|[_] [_] [-] _ (°|degrees|c|f)`);
const ADDING = phrase('also|and|add|too|as well|plus|what about');
/** The other signals are about weather only after "if", "check for" or the like: "lunch with Storm". */
const PLAINLY_WEATHER = phrase(
  "weather|forecast|forecasts|conditions|what|what's|how|summary|rundown|overview|the",
);

const LONGEST_TIME = 4;

export const tokensOf = (mentions: Mention[]): Words => mentions.flatMap(({ tokens }) => tokens);

/** The message from the first signal among some tokens onwards. */
function fromSignal(said: Words, { words, signals }: Outline): Words {
  const signal = signals.get(said.find((token) => signals.has(token)));
  return signal ? words.slice(signal.from) : [];
}

const before = ([first]: Words, { tokens }: Outline): Words =>
  tokens.slice(
    0,
    tokens.findIndex((token) => token === first),
  );

function remindingWords(said: Words, outline: Outline): Words {
  const earlier = before(said, outline);
  return earlier.slice(REMINDING_TO.trimEnd(earlier).length);
}

/** "Remind me to check the weather at 8" is a task of the user's own, and "even if it rains" asks for nothing. */
function isRequest({ tokens: said }: Mention, outline: Outline): boolean {
  const [earlier, reminding] = [before(said, outline), remindingWords(said, outline)];
  if (reminding.length === 0) return !NO_REQUEST_AFTER.closes(earlier);
  const [task = []] = PAUSE.split(outline.tokens.slice(earlier.length));
  return CHECKING.opens(said) && !new Timing([...reminding, ...task]).says.anything;
}

const isInTitle = (word: Token, { items }: Scene): boolean => findTitleWords([word], items).length > 0;

/** "Snow boots", but not "snow tomorrow" or "rain tennis". */
function describesNoun(said: Words, { words, signals }: Outline, scene: Scene): boolean {
  const after = words.slice(signals.get(said.at(-1))?.to ?? words.length);
  const [next] = after;
  return (
    next !== undefined &&
    isContentWord(next) &&
    !isInTitle(next, scene) &&
    !NO_NOUN.opens(after) &&
    new Timing(after).spans[0]?.from !== 0
  );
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
    // "Snow tubing" may be a title, and "check the ice maker" or "remind me about the umbrella" a task.
    const isTitle = onwards.length > 1 && withinTitle(textOf(onwards, 0, 2), scene.items);
    const isThing =
      form !== IF_FORM &&
      (ONLY_WEATHER.opens(onwards)
        ? !PLAINLY_WEATHER.opens(onwards) && describesNoun(said, outline, scene)
        : describesNoun(said, outline, scene) || REMINDING.opens(said));
    if (!isTitle && !isThing) mentions.push({ form, tokens: said });
    from += length - 1;
  }
  return mentions;
}

function standsApart(said: Words, outline: Outline, scene: Scene): boolean {
  const first = outline.signals.get(said[0]);
  const earlier = outline.words.slice(0, first?.from ?? 0).slice(-LONGEST_TIME);
  const followsNoun =
    isContentWord(earlier.at(-1)) && new Timing(earlier).spans.at(-1)?.to !== earlier.length;
  return !followsNoun && !describesNoun(said, outline, scene) && !new Timing(said).says.anything;
}

/** "…, he can't cope over 25, so warn me". */
function warnedOf(outline: Outline, scene: Scene): Mention[] {
  if (!NOTIFYING.closes(trimCourtesy(outline.tokens)) || REMINDING.occursIn(outline.words)) return [];
  const isWeather = (token: Token) =>
    outline.signals.get(token)?.threshold !== undefined || ONLY_WEATHER.opens(fromSignal([token], outline));
  const tokens = outline.tokens.filter(
    (token) => isWeather(token) && !describesNoun([token], outline, scene),
  );
  return tokens.length > 0 ? [{ form: IF_FORM, tokens }] : [];
}

/** Wordings that no form lists. */
function looseMentions(outline: Outline, found: Mention[], scene: Scene): Mention[] {
  const free = runsOf(without(outline.tokens, tokensOf(found)), outline.tokens);
  const matches = (wording: Phrase) =>
    free
      .flatMap((run) => wording.findAll(run).map(({ from, to }) => run.slice(from, to)))
      .filter((said) => standsApart(said, outline, scene));

  const ifs = matches(LOOSE_IF)
    .filter(
      (said) => ONLY_WEATHER.opens(fromSignal(said, outline)) || NOTIFYING.closes(before(said, outline)),
    )
    // In "if the parade's going to be cold" the name is left to find the item by.
    .map((said) => said.filter((token) => outline.signals.has(token) || !isInTitle(token, scene)));
  if (ifs.length > 0 || NUDGING.occursIn(outline.words)) {
    return ifs.map((tokens) => ({ form: IF_FORM, tokens }));
  }
  // A further check needs no verb of its own: "…and for snow before the gym".
  const isFurther = (said: Words) =>
    found.length > 0 && PAUSE.closes(before(said, outline)) && said.length <= 3;
  if (outline.leads.length + found.length === 0) {
    const isBare = BARE_CHECK.opens(outline.tokens) && PLAINLY_WEATHER.opens(outline.words);
    return isBare
      ? [{ form: { action: 'add' }, tokens: outline.tokens.slice(0, 1) }]
      : warnedOf(outline, scene);
  }
  return matches(WITH_LEAD)
    .filter((said) => outline.leads.length > found.length || isFurther(said))
    .map((tokens) => ({ form: { action: 'add' }, tokens }));
}

/** "Never mind the weather", but not "cancel snow day". */
function bareRemoval(said: Words, outline: Outline): Mention[] {
  const tokens = said.slice(0, BARE_REMOVAL.lengthAt(said, 0));
  const isWeather = tokens.length === said.length || PLAINLY_WEATHER.opens(fromSignal(tokens, outline));
  return tokens.length > 0 && isWeather ? [{ form: { action: 'remove' }, tokens }] : [];
}

function laterRemoval(said: Words, scene: Scene): Mention[] {
  const check = THE_CHECK.find(said);
  const unwanted = check && UNWANTED.findAll(said).findLast(({ from }) => from >= check.to);
  if (!unwanted) return [];
  const between = said.slice(check.from, unwanted.to);
  const tokens = between.filter((token) => !isInTitle(token, scene));
  return [{ form: { action: 'remove' }, tokens }];
}

export function findMentions(outline: Outline, scene: Scene): Mention[] {
  const said = trimCourtesy(outline.tokens);
  if (ASKING_WHETHER.opens(said) && outline.leads.length === 0) return [];
  const worded = inForms(outline, scene);
  const removal = worded.some(({ form }) => form.action === 'remove')
    ? []
    : [...bareRemoval(said, outline), ...laterRemoval(said, scene)];
  if (removal.length > 0) return removal;

  const mentions = [...worded, ...looseMentions(outline, worded, scene)]
    .filter((mention) => isRequest(mention, outline))
    .map(({ form, tokens }) => ({ form, tokens: [...remindingWords(tokens, outline), ...tokens] }));
  if (mentions.length > 0 || !scene.focus || !FOLLOW_UP.covers(said)) return mentions;
  // Weather words alone are about the check last talked of: "snow instead".
  return [{ form: { action: ADDING.occursIn(outline.tokens) ? 'add' : 'change' }, tokens: said }];
}
