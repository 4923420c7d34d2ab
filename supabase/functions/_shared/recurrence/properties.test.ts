import fc from 'fast-check';
import { RRuleTemporal } from 'rrule-temporal';
import { expect, test } from 'vitest';
import { editedSeries, plainSeries } from '../../../../test/support/series.ts';
import { HOUR, MINUTE } from '../time/local.ts';
import { toLocal, wallToInstant } from '../time/zone.ts';
import { lastOccurrenceBefore, nextOccurrences, occurrencesBetween } from './expand.ts';
import { earliestAcross, periodsAcross } from './merge.ts';
import { inZone } from './retime.ts';
import { shiftRule } from './shift.ts';
import { splitSeries } from './split.ts';

const holds = (...given) => fc.assert(fc.property(...given), { seed: 27, numRuns: 400 });
const startsOf = (occurrences) => occurrences.map(({ start }) => start);
const firstStarts = (all, count) => startsOf(earliestAcross(all, -Infinity, Infinity, count));

/** An instant at or near one of a series' first occurrences. */
const point = fc.tuple(fc.nat(11), fc.constantFrom(0, 0, 1, -HOUR, 7 * MINUTE));
const instantIn = (series, [index, offset]) =>
  nextOccurrences(series, -Infinity, index + 1).at(-1).start + offset;

test('leaping gives what the library gives for the whole rule', () => {
  holds(plainSeries, (series) => {
    const { startAt, rrule, timeZone, until } = series;
    const start = toLocal(Date.parse(startAt), timeZone).replace(/[-:]/g, '');
    const walls = new RRuleTemporal({
      rruleString: `DTSTART:${start}00Z\nRRULE:${rrule.replace(/;COUNT=\d+/, '')}`,
    })
      .all((_, index) => index < 40)
      .map((wall) => wallToInstant(wall.epochMilliseconds, timeZone));
    const expected = [...new Set([Date.parse(startAt), ...walls])]
      .filter((at) => !until || at <= Date.parse(until))
      .sort((a, b) => a - b);
    expect(firstStarts([series], 30)).toEqual(expected.slice(0, 30));
  });
});

test('windows join up', () => {
  holds(editedSeries, point, (series, where) => {
    const cut = instantIn(series, where);
    const before = occurrencesBetween(series, -Infinity, cut);
    expect([...before, ...nextOccurrences(series, cut, 10)]).toEqual(
      nextOccurrences(series, -Infinity, before.length + 10),
    );
    expect(lastOccurrenceBefore(series, cut)?.start).toBe(before.at(-1)?.start);
  });
});

test('a split changes no occurrence, and leaves each on its own side', () => {
  holds(editedSeries, point, (series, where) => {
    const cut = instantIn(series, where);
    fc.pre(series.exceptions.every(({ originalStart }) => Date.parse(originalStart) !== cut));
    const { before, after } = splitSeries(series, cut);
    expect(firstStarts(before, 99)).toEqual(startsOf(occurrencesBetween(series, -Infinity, cut)));
    expect(firstStarts(after, 30)).toEqual(startsOf(nextOccurrences(series, cut, 30)));
  });
});

test('a shifted rule moves every occurrence by the same amount', () => {
  holds(plainSeries, fc.constantFrom(-10_080, -1440, -45, 20, 600, 4320), (given, minutes) => {
    const [series] = inZone(given, 'UTC');
    const parts = shiftRule(series, minutes);
    fc.pre(parts !== null);
    expect(firstStarts(parts, 20)).toEqual(firstStarts([series], 20).map((at) => at + minutes * MINUTE));
  });
});

test('merging gives what sorting everything would, period by period', () => {
  holds(
    fc.array(editedSeries, { minLength: 1, maxLength: 6 }),
    fc.integer({ min: 1, max: 40 }),
    (all, limit) => {
      const from = Date.parse(all[0].startAt);
      const ends = [from + 5 * HOUR, from + 30 * HOUR, from + 200 * HOUR];
      periodsAcross(all, from, ends, limit).forEach((period, index) => {
        const within = (series) => startsOf(occurrencesBetween(series, ends[index - 1] ?? from, ends[index]));
        const sorted = all.flatMap(within).sort((a, b) => a - b);
        expect(startsOf(period.earliest)).toEqual(sorted.slice(0, limit));
        expect(period.items).toEqual(all.filter((series) => within(series).length > 0));
      });
    },
  );
});
