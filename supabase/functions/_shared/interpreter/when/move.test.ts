import { describe, expect, test } from 'vitest';
import { askWords, read, settingAt } from '../../../../../test/support/time-grammar.ts';
import { toSeries } from '../../recurrence/series.ts';
import { resolveMove } from './move.ts';

function move(words, start, rrule?) {
  const present = { start, series: toSeries({ start, rrule }, 'Europe/London') };
  const { value, ask } = resolveMove(read(words, 'time').when, present, settingAt());
  return value ?? askWords(ask);
}

const pattern = (start, rrule, more?) => ({
  schedules: [{ start: `2027-${start}`, rrule: `FREQ=${rrule}`, ...more }],
});

describe('an appointment on Thursday 14 January at 9:30', () => {
  test.each([
    ['8', { time: '08:00' }],
    ['4', { time: '16:00' }],
    ['pm', { time: '21:30' }],
    ['Friday', { date: '2027-01-15' }],
    ['the 19th, same time', { date: '2027-01-19' }],
    ['same time next week', { date: '2027-01-21' }],
    ['tomorrow 2-3pm', { date: '2027-01-13', time: '14:00', durationMin: 60 }],
    ['until 11', { durationMin: 90 }],
    ['2 hours earlier', { shiftMin: -120 }],
    ['a month later', { date: '2027-02-14' }],
    ['in 2 hours', { date: '2027-01-12', time: '12:00' }],
    ['3pm Eastern', { time: '15:00', timeZone: 'America/New_York' }],
    ['weekly', pattern('01-14T09:30', 'WEEKLY;BYDAY=TH')],
    ['forward an hour', 'time? 1 hour earlier / 1 hour later'],
    ['this weekend', 'date? Sat 16 Jan / Sun 17 Jan'],
  ])('to %s', (words, expected) => {
    expect(move(words, '2027-01-14T09:30')).toEqual(expected);
  });
});

describe('a flight on Thursday 25 March', () => {
  test.each([
    ['the 27th', { date: '2027-03-27' }],
    ['Friday', 'date? Fri 15 Jan / Fri 26 Mar'],
  ])('to %s', (words, expected) => {
    expect(move(words, '2027-03-25T14:00')).toEqual(expected);
  });
});

describe('a lesson on Tuesdays and Fridays at 17:00, seen from the one on 19 January', () => {
  const rrule = 'WEEKLY;BYDAY=TU,FR';
  test.each([
    ['7', { time: '19:00' }],
    ['11', 'meridiem? 11:00 AM / 11:00 PM'],
    ['Thursday', { date: '2027-01-21' }],
    ['until June', { until: '2027-05-31' }],
    ['no end date', { until: null }],
    ['6pm from February', { time: '18:00', onwards: '2027-02-01' }],
    ['Mondays from next week', { ...pattern('01-18T17:00', 'WEEKLY;BYDAY=MO'), onwards: '2027-01-18' }],
    ['Wednesdays instead of Tuesdays', pattern('01-13T17:00', 'WEEKLY;BYDAY=WE,FR')],
    ['every other week', pattern('01-19T17:00', 'WEEKLY;INTERVAL=2;BYDAY=TU,FR')],
    ['starting next month', pattern('02-02T17:00', rrule)],
    ['except the 29th', pattern('01-12T17:00', rrule, { skip: [{ from: '2027-01-29', to: '2027-01-29' }] })],
  ])('to %s', (words, expected) => {
    expect(move(words, '2027-01-19T17:00', `FREQ=${rrule}`)).toEqual(expected);
  });
});
