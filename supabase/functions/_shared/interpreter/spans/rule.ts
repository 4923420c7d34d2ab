// The notation of the grammar. A pattern is a row of parts with spaces between them:
//   <clock>          a phrase of that type, whose value is handed to the rule
//   until|up_to      any of these words; "_" joins the words of one choice
//   on!              matching this anchors the result: it is surely about time
//   the?  <year>?    may be absent
import type { SpanKind } from './span.ts';
import type { Site } from './site.ts';
import type { Clock, DayPart, Days, Exclusion, Length, NthDay, Repeat, Said, TimeOfDay } from './values.ts';

/** The types of phrase, each with its value. */
export interface Phrases {
  /** Any word that carries meaning: the "class" of "no class in August". */
  word: string;
  digits: string;
  number: number;
  spelled: number;
  ordinal: number;
  hour: number;
  minutes: number;
  clock: Clock;
  range: Required<TimeOfDay>;
  time: TimeOfDay;
  times: TimeOfDay[];
  dayPart: DayPart;
  dayParts: DayPart[];
  pluralDayPart: DayPart;
  unit: Length;
  length: Length;
  weekday: number;
  pluralWeekday: number;
  dayLetter: number;
  dayLetters: number[];
  weekdayRun: number[];
  weekdays: number[];
  pluralWeekdays: number[];
  month: number;
  monthRun: number[];
  months: number[];
  year: number;
  dayNumber: number;
  dayNumbers: number[];
  nth: number;
  nths: number[];
  nthRun: NthDay[];
  nthDays: NthDay[];
  date: Days;
  dateRun: Days[];
  dates: Days[];
  period: Days;
  days: Days;
  interval: Length;
  frequency: Length;
  howOften: number;
  repeat: Repeat;
  excluded: Exclusion;
  exclusions: Exclusion[];
  zone: string[];
}
export type PhraseType = keyof Phrases;

/** Weak words ("may", "2") need support from their neighbours. Anchored ones outrank plain ones. */
export const WEAK = 0;
export const PLAIN = 1;
export const ANCHORED = 2;
/** A list is only as strong as its opening, so that "room 12, 3pm" is not two times. */
export const FIRST_PART = -1;

export interface Part {
  type?: PhraseType;
  choices: string[][];
  optional: boolean;
  anchors: boolean;
}

type Values<Pattern> = Pattern extends `${string}<${infer Type extends PhraseType}>${infer Rest}`
  ? [Rest extends `?${string}` ? Phrases[Type] | undefined : Phrases[Type], ...Values<Rest>]
  : [];

/** Returns false when the values don't fit after all. */
type Build<Pattern, Value> = (...values: Values<Pattern>) => Value | false;

function partOf(notation: string): Part {
  const flags = { optional: notation.endsWith('?'), anchors: notation.includes('!') };
  const body = notation.replace('?', '').replace('!', '');
  if (body.startsWith('<')) return { type: body.slice(1, -1) as PhraseType, choices: [], ...flags };
  return { type: undefined, choices: body.split('|').map((choice) => choice.split('_')), ...flags };
}

export class Rule {
  readonly parts: Part[];
  /** By default, that of the strongest part. */
  strength?: number;
  fits?: (site: Site) => boolean;
  needsRepeat = false;

  constructor(
    /** A phrase is a part for other rules. A clause is a finished span. */
    readonly makes: { phrase: PhraseType } | { clause: SpanKind },
    pattern: string,
    readonly build: (...values: never) => unknown,
  ) {
    this.parts = pattern.split(' ').map(partOf);
  }

  as(strength: number): this {
    this.strength = strength;
    return this;
  }

  /** Looks at the words around a match. */
  where(fits: (site: Site) => boolean): this {
    this.fits = fits;
    return this;
  }

  /** The clause means something only in a message that repeats: "10 sessions". */
  inSeries(): this {
    this.needsRepeat = true;
    return this;
  }
}

export const phrase = <Type extends PhraseType, Pattern extends string>(
  type: Type,
  pattern: Pattern,
  build: Build<Pattern, Phrases[Type]>,
): Rule => new Rule({ phrase: type }, pattern, build);

export const clause = <Pattern extends string>(
  kind: SpanKind,
  pattern: Pattern,
  build: Build<Pattern, Said & { amount?: number }>,
): Rule => new Rule({ clause: kind }, pattern, build);

export const same = <Value>(value: Value): Value => value;
export const listOf = <Value>(value: Value): Value[] => [value];
export const joined = <Value>(first: Value[], rest: Value[]): Value[] => [...new Set([...first, ...rest])];

export const AND = 'and|+|,_and|plus|and_also|as_well_as';
export const TO = '-|to|until|through|through_to|up_to|upto';
