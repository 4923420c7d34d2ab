import { describe, expect, test } from 'vitest';
import { outcome } from '../../../../../../test/support/time-grammar.ts';

describe('what a series leaves out', () => {
  test.each([
    ['6am except Thursdays', 'Wed 13 Jan 06:00, Fri 15 Jan, Sat 16 Jan, Sun 17 Jan…'],
    ['every day but Thursday at 9', 'Wed 13 Jan 09:00, Fri 15 Jan, Sat 16 Jan, Sun 17 Jan…'],
    ['daily at 9, closed Thursdays and Fridays', 'Wed 13 Jan 09:00, Sat 16 Jan, Sun 17 Jan, Mon 18 Jan…'],
    [
      'every day apart from the weekend at 9 until 25 Jan',
      'Wed 13 Jan 09:00, Thu 14 Jan, Fri 15 Jan, Mon 18 Jan… 9 to Mon 25 Jan',
    ],
    ['Fridays at 5, not the 22nd or 29th', 'Fri 15 Jan 17:00, Fri 5 Feb, Fri 12 Feb, Fri 19 Feb…'],
    ['Fridays at 5, skipping 20 Jan to 10 Feb', 'Fri 15 Jan 17:00, Fri 12 Feb, Fri 19 Feb, Fri 26 Feb…'],
    ['Fridays at 5 but not next week', 'Fri 15 Jan 17:00, Fri 29 Jan, Fri 5 Feb, Fri 12 Feb…'],
    ['Fridays at 5, no practice in February', 'Fri 15 Jan 17:00, Fri 22 Jan, Fri 29 Jan, Fri 5 Mar…'],
    [
      'Fridays at 5 except the last Friday of the month',
      'Fri 15 Jan 17:00, Fri 22 Jan, Fri 5 Feb, Fri 12 Feb…',
    ],
    ['Fridays at 5 except the 22nd, 3 times', 'Fri 15 Jan 17:00, Fri 29 Jan, Fri 5 Feb'],
    ['hourly from 11 to 2 every day except 1pm', 'Tue 12 Jan 11:00, 12:00, 14:00, Wed 13 Jan 11:00…'],
  ])('%s', (message, expected) => {
    expect(outcome(message)).toBe(expected);
  });
});
