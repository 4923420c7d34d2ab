// Turns the weather wordings of a message into one wish for each rule, each with its lead.
import type { Units } from '../../../schemas/account.ts';
import type { WeatherWish } from '../../requests.ts';
import { phrase, type Words } from '../../words/phrase.ts';
import { ARTICLES, SIGNAL } from './forms.ts';
import type { Mention } from './mentions.ts';
import { nearestOf, type Outline } from './outline.ts';
import { temperatureAt, UNIT } from './signals.ts';

export interface PlacedWish {
  wish: WeatherWish;
  /** Where it stands in the message. */
  start: number;
}

const REJECTING = phrase(
  `${SIGNAL} {,|check|alert|warning} (not|instead of|rather than) {for|if|it|it's|the|a}`,
);
const REPLACED_BY = phrase(`${SIGNAL} [_] (to|with|for) ${ARTICLES} ${SIGNAL}`);
const REJECTED_FIRST = phrase(`not ${SIGNAL} {,|but|-} ${SIGNAL}`);
const INSTEAD = phrase('instead');
const WARNING = phrase('warning|warnings|alert|alerts|watch');
const NEGATED = phrase("unless|not|isn't|doesn't|won't|whether");
const ATTACHING = phrase('add|with|include|attach|plus');
const AND = phrase('and|plus');
const ALSO = phrase('also|as well|plus');
const TOO = phrase('too [.|!]');
const BEFORE_THRESHOLD = phrase('to|at|of');
const LAST_HOUR = 24;

function actionOf({ form, tokens }: Mention, index: number, { words }: Outline): WeatherWish['action'] {
  const replaced = form.action === 'change' && REPLACED_BY.lengthAt(tokens, index) > 0;
  if (
    replaced ||
    REJECTING.closes(tokens.slice(0, index)) ||
    REJECTED_FIRST.lengthAt(tokens, index - 1) > 0
  ) {
    return 'remove';
  }
  return form.action === 'add' && INSTEAD.occursIn(words) ? 'change' : form.action;
}

/** Whoever asks about dry weather wants to hear either way. */
function alertsAlways({ form, tokens }: Mention): boolean | undefined {
  if (form.alwaysAlert === false) return NEGATED.occursIn(tokens) && !REJECTING.occursIn(tokens);
  return WARNING.occursIn(tokens) && form.action === 'add' ? false : form.alwaysAlert;
}

const isVague = ({ rule, threshold }: WeatherWish): boolean =>
  rule === 'weather' || rule === 'any_summary' || (rule.endsWith('_temp') && threshold === undefined);

/** In "check the weather for snow" and "if it's cold, say under 5", the second word says what the first means. */
function isSpelledOut(wish: WeatherWish, all: WeatherWish[], forecastToo: boolean): boolean {
  if (!isVague(wish) || wish.action === 'remove') return false;
  const others = all.filter(
    (other) => other !== wish && other.action !== 'remove' && other.offsetMin === wish.offsetMin,
  );
  if (wish.rule === 'weather') return others.some(({ rule }) => rule !== 'weather');
  if (wish.rule === 'any_summary') return forecastToo && others.some((other) => !isVague(other));
  return others.some((other) => other.rule === wish.rule && !isVague(other));
}

function wishesIn(
  mention: Mention,
  outline: Outline,
  leadAt: (start: number) => number | undefined,
): WeatherWish[] {
  const { form, tokens } = mention;
  const wishes = tokens.flatMap((token, index): WeatherWish[] => {
    const signal = outline.signals.get(token);
    if (!signal) return [];
    const wantsSummary = signal.rule === 'weather' && form.reports && !ATTACHING.opens(tokens);
    return [
      {
        action: actionOf(mention, index, outline),
        rule: wantsSummary ? 'any_summary' : signal.rule,
        threshold: signal.threshold,
        offsetMin: leadAt(token.start),
        alwaysAlert: signal.alwaysAlert ?? alertsAlways(mention),
      },
    ];
  });
  if (wishes.length === 0) {
    return [{ action: form.action, rule: 'weather', offsetMin: leadAt(tokens[0]?.start ?? 0) }];
  }
  return wishes.filter((wish) => !isSpelledOut(wish, wishes, !AND.occursIn(tokens.slice(1))));
}

export function wishesOf(mentions: Mention[], outline: Outline): PlacedWish[] {
  // One lead serves every rule. Of several, each rule takes the nearest.
  const nearestLead = nearestOf(outline.leads, (lead) => lead.words, outline.words);
  const leadAt = (start: number) => nearestLead(start)?.minutes;
  const placed = mentions.flatMap((mention) =>
    wishesIn(mention, outline, leadAt).map((wish) => ({ wish, start: mention.tokens[0]?.start ?? 0 })),
  );
  if (ALSO.occursIn(outline.words.slice(1)) || TOO.closes(outline.words)) return placed;

  // "Check the forecast and tell me if I need an umbrella" is one check, which still reports every time.
  const wishes = placed.map(({ wish }) => wish);
  const opensWithCheck = mentions[0]?.form.alwaysAlert === true && !mentions[0].form.reports;
  const vague = wishes.filter((wish, index) => isSpelledOut(wish, wishes, opensWithCheck && index === 0));
  const always = vague.some(({ alwaysAlert }) => alwaysAlert) ? { alwaysAlert: true } : {};
  return placed
    .filter(({ wish }) => !vague.includes(wish))
    .map(({ wish, start }) => ({ wish: { ...wish, ...always }, start }));
}

/** Moves a temperature from `rest` to the wish that has no threshold: "a cold warning for the gym, 2 degrees". */
export function attachDetachedThreshold(
  placed: PlacedWish[],
  rest: Words,
  units: Units,
): { wishes: PlacedWish[]; rest: Words } {
  const incomplete = placed.find(
    ({ wish }) => isVague(wish) && (wish.rule.endsWith('_temp') || wish.action === 'change'),
  );
  for (const from of incomplete ? rest.keys() : []) {
    const found = temperatureAt(rest, from, units);
    const { normal = '' } = rest[from] ?? {};
    const hasUnit = found && found.to > from + 1 && UNIT.closes(rest.slice(from, found.to));
    const isTemperatureValue = Number(normal) > LAST_HOUR || rest[from - 1]?.normal === 'to';
    const isNoHour = normal === 'zero' || (incomplete?.wish.rule !== 'weather' && isTemperatureValue);
    if (!found || !(hasUnit || isNoHour)) continue;
    return {
      wishes: placed.map((each) =>
        each === incomplete ? { ...each, wish: { ...each.wish, threshold: found.celsius } } : each,
      ),
      rest: [...BEFORE_THRESHOLD.trimEnd(rest.slice(0, from)), ...rest.slice(found.to)],
    };
  }
  return { wishes: placed, rest };
}
