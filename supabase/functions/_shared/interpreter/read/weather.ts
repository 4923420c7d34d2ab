// Lifts the requests for weather checks out of a message. Their words can stand anywhere around the item's own:
// "if it's over 30, tell me three hours before padel".
import { findCities } from '../../places/find.ts';
import { withinTitle } from '../find/names.ts';
import type { WeatherRequest, WeatherWish } from '../requests.ts';
import type { Scene } from '../scene.ts';
import { textOf, type Token } from '../text/tokenise.ts';
import { trimCourtesy } from '../words/courtesy.ts';
import { I_AM, ME } from '../words/fragments.ts';
import { phrase, within, without, type Words } from '../words/phrase.ts';
import { Timing } from '../words/timing.ts';
import { opensReminder } from './openings.ts';
import { findSignals, type Signal } from './signals.ts';
import { BARE_REMOVAL, FOLLOW_UP, FORMS, IF_FORM, NOTIFY, SIGNAL, type Form } from './weather-forms.ts';
import { wishesOf, type Lead, type Mention } from './wishes.ts';

export interface LiftedWeather extends Pick<WeatherRequest, 'city' | 'at'> {
  /** Each with its place in the message. */
  wishes: { wish: WeatherWish; start: number }[];
  /** False for a bare "if it rains", which may belong to a story or to a cancellation. */
  asked: boolean;
  rest: Words;
}

const NOTIFYING = phrase(`[and] [then] [please] ${NOTIFY}`);
const REMINDING = phrase(`remind ${ME}`);
const OWN_SUBJECT = phrase("to|that|about|of|what|when's|where|how|my");
const GEAR = `(umbrella|brolly|coat|jacket|raincoat|waterproofs|boots|gloves|hat|scarf|layers|sunscreen|water|one|${SIGNAL})`;
const ADVICE = phrase(`([and] ${NOTIFY} to|so [that] (i|we) [can|know to|remember to|know whether to|know if i should])
  ((take|bring|pack|grab|wear|carry) [a|an|my|the|some|extra] ${GEAR}|wrap up [warm]|dress (warmly|warm)|prepare)|so (i|we) know`);
const PAUSE = phrase(',|.|;|!|?|and|also');
const STRAY = phrase('check [it]|[do] the check');
const BEFORE = phrase('before [it starts|it begins|(i|we) (leave|go|head out|set off)|each [one|time]|every one|hand]|beforehand|ahead of time|in advance|first|(each|every) time');
const IN_TOWN = phrase(`[${I_AM}|(i|we) live] in|for`);
const LONGEST_TOWN = 3;
/** Words that are about weather only after "if", "check for" or the like. */
const PLAINLY_WEATHER = phrase('weather|forecast|forecasts|conditions|what|what\'s|how|summary|rundown|overview');

/** The message with each signal as one token and the leads left out, which is what the templates see. */
function outline(words: Words, signals: Signal[], leads: Lead[]): { tokens: Words; meanings: Map<Token, Signal> } {
  const meanings = new Map<Token, Signal>();
  const tokens = words.flatMap((word, index) => {
    const signal = signals.find(({ from, to }) => from <= index && index < to);
    if (!signal) return [word];
    if (signal.from < index) return [];
    const token = { ...word, normal: SIGNAL, end: words[signal.to - 1]?.end ?? word.end };
    meanings.set(token, signal);
    return [token];
  });
  return { tokens: without(tokens, leads.flatMap((lead) => lead.words)), meanings };
}

function findMentions(tokens: Words, meanings: Map<Token, Signal>, words: Words, scene: Scene): Mention[] {
  const mentionOf = (form: Form, found: Words): Mention => ({
    form,
    tokens: found,
    signals: found.flatMap((token) => (meanings.has(token) ? [{ token, ...(meanings.get(token) as Signal) }] : [])),
  });
  const mentions: Mention[] = [];
  for (let from = 0; from < tokens.length; from += 1) {
    const lengths = FORMS.map(({ wording }) => wording.lengthAt(tokens, from));
    const length = Math.max(...lengths);
    const form = FORMS[lengths.indexOf(length)];
    if (!form || length === 0) continue;
    const mention = mentionOf(form, tokens.slice(from, from + length));
    const first = words.slice(mention.signals[0]?.from);
    // "Lunch with Storm" and "remind me to check the weather" ask for no check.
    const isTask = tokens[from - 1]?.normal === 'to' && form !== IF_FORM && REMINDING.occursIn(tokens.slice(0, from));
    const isName = form.reports && !PLAINLY_WEATHER.opens(first);
    if (!isName && !isTask && !withinTitle(textOf(first, 0, 2), first.length > 1 ? scene.items : [])) mentions.push(mention);
    if (!isName) from += length - 1;
  }
  if (mentions.length > 0) return mentions;

  const whole = trimCourtesy(tokens);
  const removal = BARE_REMOVAL.lengthAt(whole, 0);
  const signal = meanings.get(whole[removal - 1] as Token);
  if (signal && (removal === whole.length || PLAINLY_WEATHER.opens(words.slice(signal.from)))) {
    return [mentionOf({ wording: BARE_REMOVAL, action: 'remove' }, whole.slice(0, removal))];
  }
  const adds = phrase('also|and|add|too|as well|plus|what about').occursIn(tokens);
  return scene.focus && FOLLOW_UP.covers(whole) ? [mentionOf({ wording: FOLLOW_UP, action: adds ? 'add' : 'change' }, whole)] : [];
}

/** The words of "tell me", unless they begin a reminder or a question of their own. */
function notifyingWords(tokens: Words, mentions: Mention[], timing: Timing): Words {
  const untimed = without(tokens, within(timing.words, timing.spans));
  const ifs = mentions.filter(({ form }) => form === IF_FORM).flatMap((mention) => mention.tokens);
  const parts = PAUSE.split(untimed);
  return NOTIFYING.findAll(untimed).flatMap((found) => {
    const said = within(untimed, [found]);
    const gap = (untimed[found.to]?.start ?? 0) - (said.at(-1)?.end ?? 0);
    if (OWN_SUBJECT.lengthAt(untimed, found.to) > 0 && (untimed[found.to]?.normal !== 'my' || gap < 2)) return [];
    if (!REMINDING.closes(said)) return said;
    const index = parts.findIndex((part) => part.includes(said.at(-1) as Token));
    const leadsIn = index === 1 && parts[0]?.every((token) => ifs.includes(token));
    return leadsIn || parts[index]?.some((token) => ifs.includes(token)) ? said : [];
  });
}

/** A lead is a reminder's own when it follows "remind me" with no weather word or pause between. */
function isReminderLead(lead: Lead, words: Words, claimed: (word: Token) => boolean): boolean {
  const before = words.slice(0, words.indexOf(lead.words[0] as Token));
  const part = PAUSE.split(before.slice(before.findLastIndex(claimed) + 1)).at(-1) ?? [];
  return part.some((_, index) => opensReminder(part.slice(index)));
}

/** "…the weather in Brighton". */
function townAfter(rest: Words, words: Words, claimed: (word: Token) => boolean): Words {
  for (const { from, to } of IN_TOWN.findAll(rest)) {
    const previous = words[words.indexOf(rest[from] as Token) - 1];
    if (!previous || !claimed(previous) || rest[from]?.normal === 'for') continue;
    for (let length = LONGEST_TOWN; length > 0; length -= 1) {
      const name = rest.slice(to, to + length);
      if (name.every(({ kind }) => kind === 'word') && findCities(textOf(name)).length > 0) return rest.slice(from, to + length);
    }
  }
  return [];
}

/** "Picnic at noon, tell me at 9 if it's raining": a time inside the request is that of the check. */
function checkTime(rest: Words, words: Words, claimed: (word: Token) => boolean): Words {
  const timing = new Timing(rest);
  const inside = timing.ofKind('time', 'dayPart').filter(({ from }) => {
    const previous = words[words.indexOf(rest[from] as Token) - 1];
    return previous !== undefined && claimed(previous);
  });
  const ownTime = timing.ofKind('time').some((span) => !inside.includes(span));
  const namesItem = BEFORE.occursIn(timing.rest) || phrase('for').opens(trimCourtesy(timing.rest));
  return ownTime || namesItem ? within(rest, inside.slice(0, 1)) : [];
}

export function liftWeather(words: Words, scene: Scene): LiftedWeather | null {
  const signals = findSignals(words, scene.user.units);
  if (signals.length === 0 && !words.some(({ normal }) => ['check', 'temperature', 'threshold'].includes(normal))) return null;
  const timing = new Timing(words, { spare: within(words, signals) });
  const allLeads = timing.ofKind('lead').map((span) => ({ words: within(words, [span]), minutes: span.amount ?? 0 }));
  const { tokens, meanings } = outline(words, signals, allLeads);
  const mentions = findMentions(tokens, meanings, words, scene);
  if (mentions.length === 0) return null;

  const notifying = notifyingWords(tokens, mentions, timing);
  // Advice is what the alert will say. With a time of its own it is a reminder instead.
  const advice = PAUSE.split(tokens).flatMap((part) => (new Timing(part).says.anything ? [] : within(part, ADVICE.findAll(part))));
  const others = trimCourtesy(without(tokens, [...advice, ...mentions.flatMap((mention) => mention.tokens)]));
  const hosted = others.length > 0 || scene.focus !== null || allLeads.length > 0;
  const taken = [...mentions.flatMap((mention) => mention.tokens), ...notifying, ...(hosted ? advice : [])];
  const claimed = (word: Token) => taken.some(({ start, end }) => start <= word.start && word.start < end);

  const leads = allLeads.filter((lead) => !isReminderLead(lead, words, claimed));
  const leadWords = leads.flatMap((lead) => {
    const before = words.slice(0, words.indexOf(lead.words[0] as Token));
    return [...before.slice(STRAY.trimEnd(before).length), ...lead.words];
  });
  const rest = without(words, leadWords).filter((word) => !claimed(word));
  const town = townAfter(rest, words, claimed);
  const time = checkTime(rest, words, claimed);
  const loose = without(new Timing(rest).rest, allLeads.flatMap((lead) => lead.words));
  return {
    wishes: wishesOf(mentions, leads, words),
    asked: notifying.length + advice.length > 0 || mentions.some(({ form, tokens: said }) => form !== IF_FORM || STRAY.opens(said)),
    city: textOf(IN_TOWN.trimStart(town)) || undefined,
    at: time.length > 0 ? new Timing(time).when : undefined,
    rest: without(rest, [...town, ...time, ...within(loose, BEFORE.findAll(loose))]),
  };
}
