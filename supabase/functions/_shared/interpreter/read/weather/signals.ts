// The words that name a kind of weather, and the rule that each stands for.
import { toCelsius, type Units } from '../../../schemas/account.ts';
import type { WeatherWish } from '../../requests.ts';
import { tokenise } from '../../text/tokenise.ts';
import type { Stretch } from '../../when/index.ts';
import { readSpans } from '../../when/index.ts';
import { phrase, type Phrase, type Words } from '../../words/phrase.ts';

export type Signal = Stretch & Pick<WeatherWish, 'rule' | 'threshold' | 'alwaysAlert'>;

const FREEZING_C = 0;

const NAMED: [Omit<Signal, keyof Stretch>, Phrase][] = [
  [
    { rule: 'any_summary' },
    phrase(`(weather|forecast) (summary|report|update|updates|forecast|briefing|rundown|overview|outlook
    |info)
  |forecast|forecasts|(summary|rundown|overview) of the (weather|forecast)|conditions
  |the (temperature|temp) outside|how (cold|hot|warm) (it is|it'll be|it will be)
  |(what|what's|how) {it|it's|it'll|the|weather|weather's|is|will|be|going|gonna|to} (like|looks [like]
    |looking [like]|doing) [outside|out [there]]
  |(what|what's|how|how's) the (weather|weather's) {is|will|be|going|gonna|to}`),
  ],
  [
    { rule: 'rain' },
    phrase(`(wet|rainy|bad) weather|rain|rain's|rains|raining|rainy|rainfall|wet|drizzle|drizzling
  |showers|pour|pouring|pours|downpour|washout|precipitation|storm|storms|stormy|thunderstorm|thunderstorms
  |(chuck|chucks|chucking|tip|tips|tipping|bucket|bucketing|lash|lashing|piss|pissing|pelting) [it] down
  |(an|my|the|a) (umbrella|brolly|raincoat|rain (coat|jacket))|waterproofs|umbrella|umbrellas|brollies|raincoats
      |wellies
  |brolly (check|alert|warning)`),
  ],
  [{ rule: 'rain', alwaysAlert: true }, phrase('dry')],
  [{ rule: 'snow' }, phrase("snow|snow's|snows|snowing|snowy|snowed|snowfall|sleet|blizzard|flurries")],
  [
    { rule: 'below_temp', threshold: FREEZING_C },
    phrase(`[below|under] freezing [cold|point]|frost|frosts|frosty|freeze|freezes|icy|[black] ice
  |subzero|sub [-] zero`),
  ],
  [{ rule: 'below_temp' }, phrase('(cold|chilly|nippy) [weather]|(a|my) (coat|jacket)')],
  [{ rule: 'above_temp' }, phrase('(hot|warm|boiling|scorching) [weather]|heat|heatwave|scorcher')],
  [
    { rule: 'unknown' },
    phrase(
      'wind|winds|windy|fog|foggy|humid|humidity|pollen|uv|cloudy|sunny|hail|nice (out|outside|weather)',
    ),
  ],
  [{ rule: 'weather' }, phrase("weather|weather's")],
];

/** Elsewhere the word only leads up to a threshold. */
const THE_TEMPERATURE = phrase('(check|me) the (temperature|temp) (before|for|#|an|half)');
const BELOW = phrase(
  'below|under|beneath|sub [-]|<|(less|lower|colder|cooler) than|(drops|drop|falls|fall|dips|dip|down) to',
);
const ABOVE = phrase(`above|over|>|past|(more|higher|hotter|warmer|greater) than|exceeds|exceed|crosses|cross
  |touches|passes|beyond|(climbs|rises) to|hits|hit|reaches|reach|tops|up to`);
const OR_BELOW = phrase('(or|and) (below|under|less|lower|colder|cooler)');
const OR_ABOVE = phrase('(or|and) (above|over|more|higher|hotter|warmer|up)|+|plus');
const MINUS = phrase('-|minus|negative');
const BELOW_ZERO = phrase('below zero');
export const UNIT =
  phrase(`[°|º|o|degrees|degree|deg|degs] (c|f|celsius|centigrade|fahrenheit|celcius|farenheit|°c|°f)
  |°|º|degrees|degree|deg|degs`);
const FAHRENHEIT = phrase('f|°f|fahrenheit|farenheit');
const CELSIUS = phrase('c|°c|celsius|centigrade|celcius');
const NO_TEMPERATURE = phrase("%|percent|am|pm|o'clock|minute|minutes|hour|hours|days|weeks|people|mph|km|s");
const LONGEST_NUMBER = 4;

/** The longest number that the words open with. Each length is read after a label, so that it is never a time. */
function numberAt(words: Words, from: number): { value: number; to: number } | null {
  const first = words[from];
  if (first?.kind === 'digits') {
    return Number.isNaN(Number(first.normal)) ? null : { value: Number(first.normal), to: from + 1 };
  }
  for (let length = Math.min(LONGEST_NUMBER, words.length - from); length > 0; length -= 1) {
    const [span] = readSpans([...tokenise('number'), ...words.slice(from, from + length)]);
    const whole = span?.kind === 'number' && span.to - span.from === length;
    if (whole && span.amount !== undefined) return { value: span.amount, to: from + length };
  }
  return first?.normal === 'zero' ? { value: 0, to: from + 1 } : null;
}

/** "minus 5", "40F", "thirty two degrees". A bare number is in the user's units. */
export function temperatureAt(
  words: Words,
  from: number,
  units: Units,
): { celsius: number; to: number } | null {
  const sign = MINUS.lengthAt(words, from);
  const number = numberAt(words, from + sign);
  if (!number || NO_TEMPERATURE.lengthAt(words, number.to) > 0) return null;
  const unit = words.slice(number.to, number.to + UNIT.lengthAt(words, number.to));
  const belowZero = BELOW_ZERO.lengthAt(words, number.to + unit.length);
  const scale = FAHRENHEIT.closes(unit) ? 'F' : CELSIUS.closes(unit) ? 'C' : units;
  const degrees = sign + belowZero > 0 ? -number.value : number.value;
  return {
    celsius: Math.round(toCelsius(degrees, scale) * 100) / 100,
    to: number.to + unit.length + belowZero,
  };
}

function thresholdAt(words: Words, from: number, units: Units): Signal | null {
  const [below, above] = [BELOW.lengthAt(words, from), ABOVE.lengthAt(words, from)];
  if (below + above === 0 && words[from]?.kind !== 'digits' && MINUS.lengthAt(words, from) === 0) return null;
  const temperature = temperatureAt(words, from + below + above, units);
  if (!temperature) return null;
  const [orBelow, orAbove] = [OR_BELOW, OR_ABOVE].map((tail) =>
    below + above > 0 ? 0 : tail.lengthAt(words, temperature.to),
  );
  if (!below && !above && !orBelow && !orAbove) return null;
  const rule = below || orBelow ? 'below_temp' : 'above_temp';
  return { from, to: temperature.to + (orBelow || orAbove || 0), rule, threshold: temperature.celsius };
}

function signalAt(words: Words, from: number, units: Units): Signal | null {
  if (THE_TEMPERATURE.lengthAt(words, from - 1) > 0) return { from, to: from + 2, rule: 'any_summary' };
  for (const [meaning, wording] of NAMED) {
    const length = wording.lengthAt(words, from);
    if (length > 0) return { ...meaning, from, to: from + length };
  }
  return thresholdAt(words, from, units);
}

/** Every word that could be about weather. Whether it is depends on the words around it. */
export function findSignals(words: Words, units: Units): Signal[] {
  const signals: Signal[] = [];
  for (let from = 0; from < words.length;) {
    const signal = signalAt(words, from, units);
    if (signal) signals.push(signal);
    from = signal?.to ?? from + 1;
  }
  return signals;
}

export const holdsSignal = (words: Words): boolean => findSignals(words, 'C').length > 0;
