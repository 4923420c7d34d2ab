// Random series for property tests. They start close to clock changes, where faults hide.
import fc from 'fast-check';
import { nextOccurrences } from '../../supabase/functions/_shared/recurrence/expand.ts';
import { toSeries } from '../../supabase/functions/_shared/recurrence/series.ts';
import type { Series } from '../../supabase/functions/_shared/schemas/item.ts';
import { addDays, HOUR } from '../../supabase/functions/_shared/time/local.ts';
import { isoOf, toLocal } from '../../supabase/functions/_shared/time/zone.ts';

const CLOCK_CHANGES = [
  ['Europe/London', '2027-03-28'],
  ['Europe/London', '2027-10-31'],
  ['America/New_York', '2027-03-14'],
  ['America/New_York', '2027-11-07'],
  ['Australia/Lord_Howe', '2027-04-04'],
  ['Australia/Lord_Howe', '2027-10-03'],
  ['America/Santiago', '2027-04-04'],
  ['America/Santiago', '2027-09-05'],
  ['Asia/Kathmandu', '2027-12-31'],
] as const;

const RULES = [
  'MINUTELY;INTERVAL=45',
  'MINUTELY;INTERVAL=20;BYHOUR=0,1,2,3',
  'HOURLY',
  'HOURLY;INTERVAL=5',
  'HOURLY;INTERVAL=8',
  'HOURLY;INTERVAL=2;BYDAY=MO,TU,WE,TH,FR;BYHOUR=9,10,11,12,13,14,15,16,17',
  'DAILY',
  'DAILY;INTERVAL=3',
  'DAILY;BYHOUR=2,14,23;BYMINUTE=15',
  'DAILY;INTERVAL=2;BYDAY=SA,SU',
  'WEEKLY',
  'WEEKLY;BYDAY=MO,WE,SU',
  'WEEKLY;INTERVAL=2;BYDAY=MO,SU',
  'WEEKLY;INTERVAL=3;BYDAY=TU,SU;WKST=SU',
  'WEEKLY;BYDAY=SU;BYMONTH=3,4,10',
  'MONTHLY',
  'MONTHLY;BYMONTHDAY=1,15',
  'MONTHLY;INTERVAL=2;BYMONTHDAY=31',
  'MONTHLY;BYDAY=-1SU',
  'MONTHLY;INTERVAL=3;BYDAY=1SU,2SU',
  'MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=-1',
  'YEARLY',
  'YEARLY;BYMONTH=2;BYMONTHDAY=29',
  'YEARLY;INTERVAL=2;BYMONTH=3,10;BYDAY=-1SU',
];

/** A series with no exceptions. */
export const plainSeries = fc
  .record({
    change: fc.constantFrom(...CLOCK_CHANGES),
    daysBefore: fc.constantFrom(0, 1, 2, 7, 14),
    time: fc.constantFrom('00:00', '00:30', '01:30', '02:15', '09:00', '17:45', '23:30'),
    rule: fc.constantFrom(...RULES),
    end: fc.constantFrom('', ';COUNT=12', ';UNTIL=20300630'),
  })
  .map(({ change: [timeZone, day], daysBefore, time, rule, end }) =>
    toSeries({ start: `${addDays(day, -daysBefore)}T${time}`, rrule: `FREQ=${rule}${end}` }, timeZone),
  );

const edit = fc.record({
  index: fc.integer({ min: 1, max: 10 }),
  hours: fc.constantFrom(null, null, -200.1, -3.1, 1.1, 30.1, 400.1),
});

/** A series with some of its early occurrences skipped or moved. */
export const editedSeries = fc
  .tuple(plainSeries, fc.uniqueArray(edit, { selector: ({ index }) => index, maxLength: 4 }))
  .map(([series, edits]): Series => {
    const starts = nextOccurrences(series, -Infinity, 11).map(({ start }) => start);
    const exceptions = edits.flatMap(({ index, hours }) => {
      const start = starts[index];
      if (start === undefined) return [];
      const newStart = hours === null ? null : isoOf(start + Math.round(hours * HOUR));
      return {
        originalStart: isoOf(start),
        action: newStart ? ('moved' as const) : ('skip' as const),
        newStart,
      };
    });
    return { ...series, exceptions };
  });

/** The first starts of a series on its own clock. */
export const localStarts = (series: Series, count: number, from = -Infinity) =>
  nextOccurrences(series, from, count).map(({ start }) => toLocal(start, series.timeZone));
