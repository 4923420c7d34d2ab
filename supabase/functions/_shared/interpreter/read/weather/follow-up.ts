// Just after a weather check was set, "make it 30 minutes", "actually 3" and "same for the gym" are about
// that check.
import { isExactlySaved } from '../../find/targets.ts';
import { IT, type WeatherRequest, type WeatherWish } from '../../requests.ts';
import { lastMessage, type Scene } from '../../scene.ts';
import { CORRECTION, trimCourtesy } from '../../words/courtesy.ts';
import { phrase, type Words } from '../../words/phrase.ts';
import { Timing } from '../../words/timing.ts';
import { readReference } from '../reference.ts';
import { REMOVE } from './forms.ts';
import { liftWeather, SAME_LEAD, type LiftedWeather } from './lift.ts';
import { temperatureAt } from './signals.ts';

const LAST_HOUR = 12;
const MAX_UNITLESS_LEAD = 90;
const THE_SAME = phrase('[do|add] ([the] same [thing|check]|that|ditto|likewise) (for|to|with|before)');
const DROPPING = phrase(
  `${REMOVE} (the|that) (warning|alert)|(take|turn|switch) (the|that) (warning|alert) off`,
);
const COMPLAINT = phrase('too|earlier|later|sooner|enough');
const ADDING = phrase('and|also|too|as well');
const CORRECTING = phrase(CORRECTION);
const FOR = phrase('for|before');
const COMMA = phrase(',');
const CHANGING =
  phrase(`{no} [(make|change|set|switch|lower|raise|drop|bump) (it|that|the threshold) [to]|say|try|do
  |check [it]|tell me]`);

function parseChangedValue(value: Words, { wishes, rest }: LiftedWeather, scene: Scene): WeatherWish | null {
  const timing = new Timing(value, { expect: 'length' });
  const offsetMin = timing.rest.length === 0 ? timing.amountOf('length', 'lead') : undefined;
  const last = new Timing(rest);
  if (offsetMin && last.ofKind('length').length === 0) {
    return { action: 'change', rule: 'weather', offsetMin };
  }

  const rule = wishes.find(({ wish }) => wish.threshold !== undefined)?.wish.rule;
  const count = value.length === 1 ? Number(value[0]?.normal) : NaN;
  const lead = wishes[0]?.wish.offsetMin;
  // A bare number is in the unit of the lead that it replaces.
  if (!rule && lead && count > (last.says.time ? LAST_HOUR : 0) && count <= MAX_UNITLESS_LEAD) {
    return {
      action: 'change',
      rule: 'weather',
      offsetMin: lead % 60 === 0 && count < 10 ? count * 60 : count,
    };
  }
  const temperature = temperatureAt(value, 0, scene.user.units);
  // When that message set a time too, a bare "6" corrects the time.
  const isHour = last.says.time && count <= LAST_HOUR;
  return rule && temperature?.to === value.length && !isHour
    ? { action: 'change', rule, threshold: temperature.celsius }
    : null;
}

/** "And for the gym too" copies the last checks, and "sorry, I meant the gym" moves them. */
function readOtherItemFollowUp(typed: Words, last: LiftedWeather, scene: Scene): WeatherRequest[] | null {
  const words = trimCourtesy(typed);
  const other = THE_SAME.after(words);
  const { ref } = readReference(other ?? FOR.trimStart(words), scene);
  const wishes = last.wishes.map(({ wish }) => wish);
  const copy: WeatherRequest = { type: 'weather', ref, wishes };
  if (!other && (ref.when || !isExactlySaved(ref, scene))) return null;
  if (other || ADDING.occursIn(typed)) return [copy];
  const wasAdded = wishes.every(({ action }) => action === 'add');
  return wasAdded && CORRECTING.occursIn(typed) ? [buildCheckRemoval(wishes), copy] : null;
}

export const buildCheckRemoval = (wishes: Pick<WeatherWish, 'rule'>[]): WeatherRequest => ({
  type: 'weather',
  ref: IT,
  wishes: wishes.map(({ rule }) => ({ action: 'remove', rule })),
});

function readSameItemFollowUp(words: Words, last: LiftedWeather, scene: Scene): WeatherRequest | null {
  if (DROPPING.closes(words)) return buildCheckRemoval([{ rule: 'weather' }]);
  const further = SAME_LEAD.occursIn(words) && liftWeather(words, scene);
  if (further && trimCourtesy(further.rest).length === 0) {
    const offsetMin = last.wishes[0]?.wish.offsetMin;
    return { type: 'weather', ref: IT, wishes: further.wishes.map(({ wish }) => ({ ...wish, offsetMin })) };
  }
  // "That's too late, make it 2 hours"
  const [remark = [], value = words] = COMMA.split(words);
  const said = COMPLAINT.occursIn(remark) ? value : words;
  const wish = parseChangedValue(CHANGING.after(said) ?? said, last, scene);
  return wish && { type: 'weather', ref: IT, wishes: [wish] };
}

export function readWeatherFollowUp(typed: Words, scene: Scene): WeatherRequest[] | null {
  const last = scene.focus && liftWeather(lastMessage(scene), scene);
  if (!last) return null;
  const same = readSameItemFollowUp(trimCourtesy(typed), last, scene);
  return same ? [same] : readOtherItemFollowUp(typed, last, scene);
}
