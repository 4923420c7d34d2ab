// Lifts the requests for weather checks out of a message. Their words can stand anywhere around the item's own:
// "if it's over 30, tell me three hours before padel".
import { findCities } from '../../../places/find.ts';
import type { WeatherRequest } from '../../requests.ts';
import type { Scene } from '../../scene.ts';
import { textOf, type Token } from '../../text/tokenise.ts';
import { trimCourtesy } from '../../words/courtesy.ts';
import { ME } from '../../words/fragments.ts';
import { phrase, within, without, type Words } from '../../words/phrase.ts';
import { Timing, whenOf } from '../../words/timing.ts';
import { runsOf } from '../../words/words.ts';
import { THE_EVE } from '../lead.ts';
import { opensReminder } from '../openings.ts';
import { EDITING } from '../split.ts';
import { IF_FORM, NOTIFY, SIGNAL } from './forms.ts';
import { findMentions, tokensOf, type Mention } from './mentions.ts';
import { outlineOf, PAUSE, type Lead, type Outline } from './outline.ts';
import { findWeatherRemarks } from './remarks.ts';
import { findSignals } from './signals.ts';
import { wishesOf, attachDetachedThreshold, type PlacedWish } from './wishes.ts';

export interface LiftedWeather extends Pick<WeatherRequest, 'city' | 'at'> {
  wishes: PlacedWish[];
  /** False for a bare "if it rains", which may belong to a story or to a cancellation. */
  asked: boolean;
  /** The whole message. */
  words: Words;
  rest: Words;
}

const NOTIFYING = phrase(`[and] [then] [please] ${NOTIFY}`);
const TERSELY_NOTIFYING = phrase('(alert|ping|warning) [only] (if|when)');
export const SAME_LEAD = phrase('[with] [the] same (lead [time]|notice|offset|timing)');
const REMINDING = phrase(`remind ${ME}`);
const OWN_SUBJECT = phrase("to|that|about|of|what|what's|when's|where|how");
const GEAR = `(umbrella|brolly|coat|jacket|raincoat|waterproofs|boots|gloves|hat|scarf|layers|sunscreen
  |water|one|${SIGNAL})`;
const ADVICE = phrase(`([and] ${NOTIFY} to|so [that] (i|we) [can|know to|remember to|know whether to
    |know if i should]) ((take|bring|pack|grab|wear|carry) [a|an|my|the|some|extra] ${GEAR}|wrap up [warm]
    |dress (warmly|warm)|prepare)
  |so (i|we) know|[so (i|we) know|tell ${ME}] what to wear`);
const ABOUT_A_CHECK = phrase('(the|that|my) check|threshold|temperature');
const CHECKING = phrase(
  `check [it]|[do] the check|keep an eye [on it|out]|have a look|see|find out|give ${ME}|with`,
);
const BEFORE =
  phrase(`before [it starts|it begins|(i|we) (leave|go|head out|set off)|each [one|time]|every one
    |hand]
  |beforehand|ahead of time|in advance|first|(each|every) time
  |[before|for] (both|either|(both|each|all) of them)`);
const THE_MORNING = phrase('[on|in] (the|that) morning (of|before)|that morning');
const NOTICE = phrase("['] [of] (notice|warning|lead [time]|heads [-] up)|out");
const FOR = phrase('for');
const MOVING = phrase('move|make|shift|bring|push|pull|start|starts');
const LONGEST_TOWN = 3;

/** The words of "tell me", unless they begin a reminder or a question of their own. */
function notifyingWords({ tokens }: Outline, mentions: Mention[], timing: Timing): Words {
  const untimed = without(tokens, within(timing.words, timing.spans));
  const ifs = new Set(tokensOf(mentions.filter(({ form }) => form === IF_FORM)));
  const parts = PAUSE.split(untimed);
  return NOTIFYING.findAll(untimed).flatMap((found) => {
    const said = within(untimed, [found]);
    if (OWN_SUBJECT.lengthAt(untimed, found.to) > 0) return [];
    if (!REMINDING.closes(said)) return said;
    // "Remind me" is about the weather only beside its "if".
    const index = parts.findIndex((part) => part.some((token) => token === said.at(-1)));
    const followsIf = index === 1 && parts[0]?.every((token) => ifs.has(token));
    return followsIf || parts[index]?.some((token) => ifs.has(token)) ? said : [];
  });
}

/** Advice is what the alert will say. With a time of its own, or nothing to hang on, it is a reminder instead. */
function adviceWords({ tokens, leads }: Outline, mentions: Mention[], scene: Scene): Words {
  const advised = PAUSE.split(tokens).filter(
    (part) => ADVICE.occursIn(part) && !new Timing(part).says.anything,
  );
  const advice = advised.flatMap((part) => ADVICE.wordsIn(part));
  const others = trimCourtesy(without(tokens, [...advice, ...tokensOf(mentions)]));
  return others.length > 0 || leads.length > 0 || scene.focus ? advice : [];
}

/** A lead is a reminder's own when it follows "remind me" with no weather word or pause between. */
function isReminderLead({ words: [first] }: Lead, runs: Words[]): boolean {
  const run = runs.find((each) => each.some((word) => word === first)) ?? [];
  const before =
    PAUSE.split(
      run.slice(
        0,
        run.findIndex((word) => word === first),
      ),
    ).at(-1) ?? [];
  return before.some((_, index) => opensReminder(before.slice(index)));
}

/** A lead takes a "check" before it along: "…if there's frost, check two hours before". */
function leadWithVerb({ words: own }: Lead, words: Words): Words {
  const before = words.slice(
    0,
    words.findIndex((word) => word === own[0]),
  );
  return [...before.slice(CHECKING.trimEnd(before).length), ...own];
}

/** "…the weather in Brighton". */
function townOpening(run: Words): Words {
  if (run[0]?.normal !== 'in') return [];
  for (let length = Math.min(LONGEST_TOWN, run.length - 1); length > 0; length -= 1) {
    const name = run.slice(1, 1 + length);
    if (name.every(({ kind }) => kind === 'word') && findCities(textOf(name)).length > 0) {
      return run.slice(0, 1 + length);
    }
  }
  return [];
}

/** "Picnic at noon, tell me at 9 if it's raining": a time right after the weather words is that of the check. */
function checkTime(following: Words[], rest: Words): Words {
  const opening = (run: Words) =>
    within(
      run,
      new Timing(run).ofKind('time', 'dayPart').filter(({ from }) => from === 0),
    );
  const time = following.map(opening).find((words) => words.length > 0) ?? [];
  if (time.length === 0) return [];
  const others = new Timing(without(rest, time));
  return others.says.time || BEFORE.occursIn(others.rest) || FOR.opens(trimCourtesy(others.rest)) ? time : [];
}

/** Returns the tokens of "to 8am" in "move the rain check for tennis to 8am", or an empty list. */
function findTargetTime(rest: Words): Words {
  const index = rest.findLastIndex(({ normal }) => normal === 'to');
  const [span] = index < 0 ? [] : new Timing(rest.slice(index + 1)).ofKind('time');
  return span?.from === 0 ? rest.slice(index, index + 1 + span.to) : [];
}

function readRest(
  rest: Words,
  words: Words,
  wishes: PlacedWish[],
): Pick<LiftedWeather, 'city' | 'at' | 'rest'> {
  const following = runsOf(rest, words).filter(([first]) => first !== words[0]);
  const town = following.map(townOpening).find((name) => name.length > 0) ?? [];
  const vague = [...THE_EVE.wordsIn(rest), ...THE_MORNING.wordsIn(rest)];
  const hasLead = wishes.some(({ wish }) => wish.offsetMin !== undefined);
  const changesOnlyCheck = wishes.every(({ wish }) => wish.action === 'change') && !EDITING.occursIn(rest);
  const targetTime = changesOnlyCheck ? findTargetTime(rest) : [];
  const time =
    targetTime.length > 0
      ? targetTime.slice(1)
      : checkTime(following, without(rest, THE_MORNING.wordsIn(rest)));
  const left = without(rest, [...town, ...targetTime, ...time, ...vague]);
  const at = time.length > 0 ? new Timing(time).when : undefined;
  return {
    city: textOf(town, 1) || undefined,
    at: at ?? (vague.length > 0 && !hasLead ? whenOf('in the evening') : undefined),
    rest: without(left, BEFORE.wordsIn(new Timing(left).rest)),
  };
}

/** With no time of day for it to be the length of, "2h" is a lead too. So are "3 hours' notice" and "2 hours earlier". */
function leadsIn(timing: Timing): Lead[] {
  const { words, spans, latent } = timing;
  const earlier = [...spans, ...latent].flatMap((span) => {
    const { shift } = span.said;
    return shift?.unit === 'minute' && shift.count < 0 && !MOVING.occursIn(words)
      ? { ...span, amount: -shift.count }
      : [];
  });
  const stated = [...timing.ofKind('lead'), ...earlier];
  const lengths = [...spans, ...latent].filter(({ kind }) => kind === 'length');
  const notices = lengths.map((span) => ({ ...span, to: span.to + NOTICE.lengthAt(words, span.to) }));
  const implied = notices.filter(
    ({ to }, index) =>
      to !== lengths[index]?.to || (stated.length === 0 && !timing.says.time && !timing.says.day),
  );
  return [...stated, ...implied].map((span) => ({ words: within(words, [span]), minutes: span.amount ?? 0 }));
}

export function liftWeather(words: Words, scene: Scene): LiftedWeather | null {
  const signals = findSignals(words, scene.user.units);
  if (signals.length === 0 && !ABOUT_A_CHECK.occursIn(words)) return null;
  const timing = new Timing(words, { spare: within(words, signals) });
  const allLeads = leadsIn(timing);
  const outline = outlineOf(words, signals, allLeads);
  const mentions = findMentions(outline, scene);
  if (mentions.length === 0) return null;

  const telling = [
    ...TERSELY_NOTIFYING.wordsIn(outline.tokens),
    ...SAME_LEAD.wordsIn(words),
    ...notifyingWords(outline, mentions, timing),
    ...adviceWords(outline, mentions, scene),
  ];
  const spelledOut = (token: Token) => {
    const signal = outline.signals.get(token);
    return signal ? within(words, [signal]) : [token];
  };
  const unclaimed = without(words, [...tokensOf(mentions), ...telling].flatMap(spelledOut));
  const runs = runsOf(unclaimed, words);
  const leads = allLeads.filter((lead) => !isReminderLead(lead, runs));
  const left = without(
    unclaimed,
    leads.flatMap((lead) => leadWithVerb(lead, words)),
  );
  const { wishes, rest } = attachDetachedThreshold(
    wishesOf(mentions, { ...outline, leads }),
    left,
    scene.user.units,
  );
  return {
    words,
    wishes,
    asked:
      telling.length + leads.length > 0 ||
      mentions.some(({ form, tokens }) => form !== IF_FORM || CHECKING.opens(tokens)),
    ...readRest(without(rest, findWeatherRemarks(rest, words, within(words, signals), scene)), words, wishes),
  };
}
