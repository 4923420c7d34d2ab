import { expect, test } from 'vitest';
import { read, settingAt } from '../../../../../test/support/time-grammar.ts';
import { resolvePeriod, resolveSelection } from './period.ts';

const days = (from, to) => ({ from: `2027-${from}T00:00`, to: `2027-${to}T00:00` });
const hours = (from, to) => ({ hours: { from, to } });
const range = (from, to = from) => ({ from: `2027-${from}`, to: `2027-${to}` });

test.each([
  ['anything at all', {}],
  ['tomorrow', days('01-13', '01-14')],
  ['next week', days('01-18', '01-25')],
  ['this weekend', days('01-16', '01-18')],
  ['in February', days('02-01', '03-01')],
  ['yesterday', days('01-11', '01-12')],
  ['from the 20th to the 25th', days('01-20', '01-26')],
  ['before Friday', days('01-12', '01-15')],
  ['Thursday afternoon', { ...days('01-14', '01-15'), ...hours('12:00', '18:00') }],
  ['tomorrow after 3', { ...days('01-13', '01-14'), ...hours('15:00', '23:59') }],
  ['at 3', { ...days('01-12', '01-13'), ...hours('15:00', '15:01') }],
  ['Friday between 12 and 2', { ...days('01-15', '01-16'), ...hours('12:00', '14:00') }],
  ['in the next 3 hours', { to: '2027-01-12T13:01' }],
  ['tomorrow and Friday', { ...days('01-13', '01-16'), days: ['2027-01-13', '2027-01-15'] }],
])('a question about %s', (words, period) => {
  expect(resolvePeriod(read(words).when, settingAt()).value).toEqual(period);
});

test.each([
  ["tomorrow's", { ranges: [range('01-13')] }],
  ["next week's", { ranges: [range('01-18', '01-24')] }],
  ['cancel fridays lesson', { ranges: [range('01-15')] }],
  ['on the 19th and 26th', { ranges: [range('01-19'), range('01-26')] }],
  ['from 5 through 9 April', { ranges: [range('04-05', '04-09')] }],
  ['for the next two weeks', { ranges: [range('01-12', '01-25')] }],
  ['from March onwards', { onwards: '2027-03-01' }],
  ['on Mondays', { weekdays: [0] }],
  ['at 7', { times: ['07:00', '19:00'] }],
  ["tonight's", { ranges: [range('01-12')], ...hours('17:00', '23:59') }],
])('the occurrences named by "%s"', (words, selection) => {
  const { value } = resolveSelection(read(words).when, settingAt());
  expect(value).toEqual({ ranges: [], times: [], weekdays: [], ...selection });
});
