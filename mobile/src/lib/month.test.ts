import { addMonths, gridWeeks } from './month';

test.each([
  ['2027-01', '2026-12-28', '2027-01-31', 5],
  ['2027-02', '2027-02-01', '2027-02-28', 4],
  ['2027-05', '2027-04-26', '2027-06-06', 6],
  ['2028-02', '2028-01-31', '2028-03-05', 5],
])('the grid of %s runs from Monday %s to Sunday %s', (month, first, last, weeks) => {
  const days = gridWeeks(month).flat();
  expect([days[0], days.at(-1), days.length]).toEqual([first, last, weeks * 7]);
});

test('months turn over the new year', () => {
  expect([addMonths('2027-01', -1), addMonths('2027-12', 1)]).toEqual(['2026-12', '2028-01']);
});
