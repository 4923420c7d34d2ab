// Just after a weather check was set, "make it 30 minutes", "actually 3" and "same for the gym" are about
// that check.
import { IT, type WeatherRequest, type WeatherWish } from '../../requests.ts';
import { lastMessage, type Scene } from '../../scene.ts';
import { trimCourtesy } from '../../words/courtesy.ts';
import { phrase, type Words } from '../../words/phrase.ts';
import { Timing } from '../../words/timing.ts';
import { readReference } from '../reference.ts';
import { REMOVE } from './forms.ts';
import { liftWeather, SAME_LEAD, type LiftedWeather } from './lift.ts';
import { temperatureAt } from './signals.ts';

const LAST_HOUR = 12;
const THE_SAME = phrase('[do|add] ([the] same [thing|check]|that|ditto|likewise) (for|to|with|before)');
const DROPPING = phrase(
  `${REMOVE} (the|that) (warning|alert)|(take|turn|switch) (the|that) (warning|alert) off`,
);
const COMPLAINT = phrase('too|earlier|later|sooner|enough');
const COMMA = phrase(',');
const CHANGING =
  phrase(`{no} [(make|change|set|switch|lower|raise|drop|bump) (it|that|the threshold) [to]|say|try
  |check [it]|tell me]`);

function changedValue(value: Words, { wishes, rest }: LiftedWeather, scene: Scene): WeatherWish | null {
  const timing = new Timing(value, { expect: 'length' });
  const offsetMin = timing.rest.length === 0 ? timing.amountOf('length', 'lead') : undefined;
  const last = new Timing(rest);
  if (offsetMin && last.ofKind('length').length === 0) {
    return { action: 'change', rule: 'weather', offsetMin };
  }

  const rule = wishes.find(({ wish }) => wish.threshold !== undefined)?.wish.rule;
  const temperature = temperatureAt(value, 0, scene.user.units);
  // When that message set a time too, a bare "6" corrects the time.
  const isHour = last.says.time && value.length === 1 && Number(value[0]?.normal) <= LAST_HOUR;
  return rule && temperature?.to === value.length && !isHour
    ? { action: 'change', rule, threshold: temperature.celsius }
    : null;
}

export function readWeatherFollowUp(typed: Words, scene: Scene): WeatherRequest | null {
  const last = scene.focus && liftWeather(lastMessage(scene), scene);
  if (!last) return null;
  const words = trimCourtesy(typed);
  if (DROPPING.closes(words)) {
    return { type: 'weather', ref: IT, wishes: [{ action: 'remove', rule: 'weather' }] };
  }
  const other = THE_SAME.after(words);
  if (other) {
    return {
      type: 'weather',
      ref: readReference(other, scene).ref,
      wishes: last.wishes.map(({ wish }) => wish),
    };
  }
  const further = SAME_LEAD.occursIn(words) && liftWeather(words, scene);
  if (further && trimCourtesy(further.rest).length === 0) {
    const offsetMin = last.wishes[0]?.wish.offsetMin;
    return { type: 'weather', ref: IT, wishes: further.wishes.map(({ wish }) => ({ ...wish, offsetMin })) };
  }
  // "That's too late, make it 2 hours"
  const [remark = [], value = words] = COMMA.split(words);
  const said = COMPLAINT.occursIn(remark) ? value : words;
  const wish = changedValue(CHANGING.after(said) ?? said, last, scene);
  return wish && { type: 'weather', ref: IT, wishes: [wish] };
}
