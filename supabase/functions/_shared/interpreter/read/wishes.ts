// Turns the weather wordings found in a message into one wish for each rule, each with its lead.
import type { WeatherWish } from '../requests.ts';
import type { Token } from '../text/tokenise.ts';
import { phrase, type Words } from '../words/phrase.ts';
import type { Signal } from './signals.ts';
import { SIGNAL, type Form } from './weather-forms.ts';

/** One wording, such as "check for rain or snow". */
export interface Mention {
  form: Form;
  tokens: Words;
  signals: (Signal & { token: Token })[];
}

export interface Lead {
  words: Words;
  minutes: number;
}

interface Placed {
  wish: WeatherWish;
  start: number;
}

const REJECTING = phrase(`${SIGNAL} {,|check|alert|warning} (not|instead of|rather than) {for|if|it|it's|the|a}`);
const REPLACED_BY = phrase(`${SIGNAL} [_] (to|with|for) [a|an|the] ${SIGNAL}`);
const WARNING = phrase('warning|warnings|alert|alerts|watch');
const NEGATED = phrase("unless|not|isn't|doesn't|won't|whether");
const PAUSE = phrase(',|.|;|!|?|and|plus');
const ALSO = phrase('also|too|as well|plus');

function actionOf({ form, tokens }: Mention, token: Token): WeatherWish['action'] {
  const index = tokens.indexOf(token);
  const replaced = form.action === 'change' && REPLACED_BY.lengthAt(tokens, index) > 0;
  return replaced || REJECTING.closes(tokens.slice(0, index)) ? 'remove' : form.action;
}

function alertsAlways({ form, tokens }: Mention): boolean | undefined {
  if (form.alwaysAlert === false) return NEGATED.occursIn(tokens) && !REJECTING.occursIn(tokens);
  return WARNING.occursIn(tokens) && form.action === 'add' ? false : form.alwaysAlert;
}

/** One lead serves every rule. Of several, each rule takes the one with fewest pauses, then words, between. */
function leadFor(start: number, leads: Lead[], words: Words): number | undefined {
  const distance = ({ words: [first] }: Lead) => {
    const [from, to] = [Math.min(start, first?.start ?? 0), Math.max(start, first?.start ?? 0)];
    const between = words.filter((word) => word.start > from && word.start < to);
    return PAUSE.findAll(between).length * words.length + between.length;
  };
  return leads.toSorted((first, second) => distance(first) - distance(second))[0]?.minutes;
}

const isVague = ({ rule, threshold }: WeatherWish): boolean =>
  rule === 'weather' || rule === 'any_summary' || (rule.endsWith('_temp') && threshold === undefined);

/** In "check the weather for snow" and "if it's cold, say under 5", the second word says what the first means. */
function isSpelledOut(wish: WeatherWish, others: WeatherWish[], sameWording: boolean): boolean {
  const exact = others.filter((other) => other !== wish && other.offsetMin === wish.offsetMin);
  if (!isVague(wish) || wish.action === 'remove') return false;
  if (wish.rule === 'weather') return exact.some(({ rule }) => rule !== 'weather');
  if (wish.rule === 'any_summary') return sameWording && exact.some((other) => !isVague(other));
  return exact.some((other) => other.rule === wish.rule && !isVague(other));
}

function wishesIn(mention: Mention, leads: Lead[], words: Words): Placed[] {
  const { form, tokens, signals } = mention;
  const start = tokens[0]?.start ?? 0;
  if (signals.length === 0) {
    return [{ start, wish: { action: form.action, rule: 'weather', offsetMin: leadFor(start, leads, words) } }];
  }
  const wishes = signals.map(
    ({ token, rule, threshold, alwaysAlert }): WeatherWish => ({
      action: actionOf(mention, token),
      rule: rule === 'weather' && form.reports && !phrase('add|with|include|attach|plus').opens(tokens) ? 'any_summary' : rule,
      threshold,
      offsetMin: leadFor(token.start, leads, words),
      alwaysAlert: alwaysAlert ?? alertsAlways(mention),
    }),
  );
  const listed = phrase('and|plus').occursIn(tokens.slice(1));
  return wishes.filter((wish) => !isSpelledOut(wish, wishes, !listed)).map((wish) => ({ wish, start }));
}

export function wishesOf(mentions: Mention[], leads: Lead[], words: Words): Placed[] {
  const placed = mentions.flatMap((mention) => wishesIn(mention, leads, words));
  const wishes = placed.map(({ wish }) => wish);
  const checksFirst = mentions[0]?.form.alwaysAlert === true && !mentions[0].form.reports;
  const vague = ALSO.occursIn(words.slice(1)) ? [] : wishes.filter((wish) => isSpelledOut(wish, wishes, checksFirst && wish === wishes[0]));
  // "Check the weather and tell me if I need an umbrella" still reports every time.
  const always = vague.some(({ alwaysAlert }) => alwaysAlert) ? { alwaysAlert: true } : {};
  return placed.filter(({ wish }) => !vague.includes(wish)).map(({ wish, start }) => ({ wish: { ...wish, ...always }, start }));
}
