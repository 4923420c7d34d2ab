import { describe, expect, test } from 'vitest';
import { outcome } from '../../../../../../test/support/time-grammar.ts';

describe('days and weeks', () => {
  test.each([
    ['everyday at 9am', 'Wed 13 Jan 09:00, Thu 14 Jan, Fri 15 Jan, Sat 16 Jan…'],
    ['on alternate days at 5', 'Tue 12 Jan 17:00, Thu 14 Jan, Sat 16 Jan, Mon 18 Jan…'],
    ['every third day at 9am', 'Wed 13 Jan 09:00, Sat 16 Jan, Tue 19 Jan, Fri 22 Jan…'],
    ['Fridays at 4', 'Fri 15 Jan 16:00, Fri 22 Jan, Fri 29 Jan, Fri 5 Feb…'],
    ['mwf 6am', 'Wed 13 Jan 06:00, Fri 15 Jan, Mon 18 Jan, Wed 20 Jan…'],
    ['T/Th 2-3pm', 'Tue 12 Jan 14:00 +60, Thu 14 Jan, Tue 19 Jan, Thu 21 Jan…'],
    ['on workdays at 9', 'Wed 13 Jan 09:00, Thu 14 Jan, Fri 15 Jan, Mon 18 Jan…'],
    ['weekend mornings at 8', 'Sat 16 Jan 08:00, Sun 17 Jan, Sat 23 Jan, Sun 24 Jan…'],
    ['every Sat to Mon at 5', 'Sat 16 Jan 17:00, Sun 17 Jan, Mon 18 Jan, Sat 23 Jan…'],
    ['fortnightly on Monday at 5', 'Mon 18 Jan 17:00, Mon 1 Feb, Mon 15 Feb, Mon 1 Mar…'],
    ['every 2 weeks on Mon and Thu at 5', 'Thu 14 Jan 17:00, Mon 25 Jan, Thu 28 Jan, Mon 8 Feb…'],
    ['every other weekday at 9am', 'Thu 14 Jan 09:00, Mon 18 Jan, Wed 20 Jan, Fri 22 Jan…'],
    ['every third weekend at 9', 'Sat 16 Jan 09:00, Sun 17 Jan, Sat 6 Feb, Sun 7 Feb…'],
    ['every day at 9 including Sundays', 'Wed 13 Jan 09:00, Thu 14 Jan, Fri 15 Jan, Sat 16 Jan…'],
    [
      'alternate weekends from Friday 6pm to Sunday 6pm',
      'Fri 15 Jan 18:00 +2880, Fri 29 Jan, Fri 12 Feb, Fri 26 Feb…',
    ],
    ['Friday nights 10-2', 'Fri 15 Jan 22:00 +240, Fri 22 Jan, Fri 29 Jan, Fri 5 Feb…'],
    ['every Friday at midnight', 'Sat 16 Jan 00:00, Sat 23 Jan, Sat 30 Jan, Sat 6 Feb…'],
  ])('%s', (message, expected) => {
    expect(outcome(message)).toBe(expected);
  });
});

describe('months and years', () => {
  test.each([
    ['first and third Monday at 7pm', 'Mon 18 Jan 19:00, Mon 1 Feb, Mon 15 Feb, Mon 1 Mar…'],
    ['monthly on the last Thursday at 5', 'Thu 28 Jan 17:00, Thu 25 Feb, Thu 25 Mar, Thu 29 Apr…'],
    ['at the end of every month at 5', 'Sun 31 Jan 17:00, Sun 28 Feb, Wed 31 Mar, Fri 30 Apr…'],
    ['last working day of the month at 5', 'Fri 29 Jan 17:00, Fri 26 Feb, Wed 31 Mar, Fri 30 Apr…'],
    ['the 15th and 30th of each month at 9', 'Fri 15 Jan 09:00, Sat 30 Jan, Mon 15 Feb, Sun 28 Feb…'],
    ['every 3 months on the first Friday at 2', 'Fri 5 Feb 14:00, Fri 7 May, Fri 6 Aug, Fri 5 Nov…'],
    ['quarterly on the last working day at 3', 'Wed 31 Mar 15:00, Wed 30 Jun, Thu 30 Sep, Fri 31 Dec…'],
    ['the 5th of March, June and September at 9', 'Fri 5 Mar 09:00, Sat 5 Jun, Sun 5 Sep, Sun 5 Mar 2028…'],
    ['every 29 February at 9', 'Sun 28 Feb 09:00, Tue 29 Feb 2028, Wed 28 Feb 2029, Thu 28 Feb 2030…'],
    [
      'yearly on the second Sunday of May at 9',
      'Sun 9 May 09:00, Sun 14 May 2028, Sun 13 May 2029, Sun 12 May 2030…',
    ],
  ])('%s', (message, expected) => {
    expect(outcome(message)).toBe(expected);
  });
});

describe('several times a day', () => {
  test.each([
    ['twice a day at 9 and 9', 'Tue 12 Jan 21:00, Wed 13 Jan 09:00, 21:00, Thu 14 Jan 09:00…'],
    ['every morning and evening at 7', 'Tue 12 Jan 19:00, Wed 13 Jan 07:00, 19:00, Thu 14 Jan 07:00…'],
    ['every 4 hours from 9 to 5 on weekdays', 'Tue 12 Jan 13:00, 17:00, Wed 13 Jan 09:00, 13:00…'],
    ['every 90 minutes between 2 and 5 daily', 'Tue 12 Jan 14:00, 15:30, 17:00, Wed 13 Jan 14:00…'],
    ['every half hour from 2 to 3 tomorrow', 'Wed 13 Jan 14:00, 14:30, 15:00'],
    ['every 20 minutes for the next hour', 'Tue 12 Jan 10:20, 10:40, 11:00'],
    ['every hour until 1pm', 'Tue 12 Jan 11:00, 12:00, 13:00'],
    [
      'every 8 hours from 2pm today for 5 days',
      'Tue 12 Jan 14:00, 22:00, Wed 13 Jan 06:00, 14:00… 15 to Sun 17 Jan',
    ],
  ])('%s', (message, expected) => {
    expect(outcome(message)).toBe(expected);
  });
});

describe('different times on different days', () => {
  test.each([
    [
      'Mondays 5pm and Thursdays 6:30pm',
      'Thu 14 Jan 18:30, Mon 18 Jan 17:00, Thu 21 Jan 18:30, Mon 25 Jan 17:00…',
    ],
    [
      'Mondays at 5 and 6:30pm on Thursdays',
      'Thu 14 Jan 18:30, Mon 18 Jan 17:00, Thu 21 Jan 18:30, Mon 25 Jan 17:00…',
    ],
    ['mon 5pm, thu 4, every week', 'Thu 14 Jan 16:00, Mon 18 Jan 17:00, Thu 21 Jan 16:00, Mon 25 Jan 17:00…'],
    [
      'alarm for 7am on weekdays and 9am on weekends',
      'Wed 13 Jan 07:00, Thu 14 Jan, Fri 15 Jan, Sat 16 Jan 09:00…',
    ],
    ['9:30 Mon–Thu and 10 on Fri', 'Wed 13 Jan 09:30, Thu 14 Jan, Fri 15 Jan 10:00, Mon 18 Jan 09:30…'],
    [
      'every day at 7am but 9am on Fridays',
      'Wed 13 Jan 07:00, Thu 14 Jan, Fri 15 Jan 09:00, Sat 16 Jan 07:00…',
    ],
    [
      'every day at 7am except Fridays at 9am',
      'Wed 13 Jan 07:00, Thu 14 Jan, Fri 15 Jan 09:00, Sat 16 Jan 07:00…',
    ],
  ])('%s', (message, expected) => {
    expect(outcome(message)).toBe(expected);
  });
});

describe('rotas', () => {
  test.each([
    ['2 on, 3 off from Monday 7pm to 7am', 'Mon 18 Jan 19:00 +720, Tue 19 Jan, Sat 23 Jan, Sun 24 Jan…'],
    ['3 days on 11 days off starting Saturday at 9', 'Sat 16 Jan 09:00, Sun 17 Jan, Mon 18 Jan, Sat 30 Jan…'],
    ['4 on 4 off at 7am', 'start? Today / Tomorrow / Monday'],
  ])('%s', (message, expected) => {
    expect(outcome(message)).toBe(expected);
  });
});

describe('repetitions that need a question', () => {
  test.each([
    ['monthly at 9', 'days? On the 1st / On the 15th / On the last day'],
    ['five days a week at 9', 'days? Weekdays'],
    ['every second Tuesday at 4', 'days? Every other Tuesday / Second Tuesday of each month'],
    ['bimonthly on the 5th at 9', 'days? Every 2 months / Twice a month'],
    ['twice a day at 9am', 'time? 8:00 AM and 8:00 PM / 9:00 AM and 9:00 PM'],
    ['every 2 hours', 'time? From 9:00 AM to 5:00 PM / From 8:00 AM to 8:00 PM / Starting now'],
    ['every 10 minutes from 5 to 6', 'days? Every day / Today'],
    ['every minute from 9 to 5', 'days? Every 5 minutes / Every 15 minutes / Every hour'],
    ['on the 1st of the month at 9', 'days? Every month / Just once'],
  ])('%s', (message, expected) => {
    expect(outcome(message)).toBe(expected);
  });
});
