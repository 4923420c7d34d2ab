import { describe, expect, test } from 'vitest';
import { outcome, plan } from '../../../../../../test/support/time-grammar.ts';

describe('a named zone, seen from London', () => {
  test.each([
    ['Friday 9am PST', 'Fri 15 Jan 17:00'],
    ['9 July 9am PST', 'Fri 9 Jul 17:00'],
    ['Friday at 9 Eastern', 'Fri 15 Jan 14:00'],
    ['Friday 9pm IST', 'Fri 15 Jan 15:30'],
    ['Friday 6pm Tokyo time', 'Fri 15 Jan 09:00'],
    ['Friday 6pm (Germany time)', 'Fri 15 Jan 17:00'],
    ['Friday 6pm UTC+2', 'Fri 15 Jan 16:00'],
    ['Friday 6pm bath time', 'Fri 15 Jan 18:00'],
    ['Friday 6pm Central Park', 'Fri 15 Jan 18:00'],
    ['Friday 6pm US time', 'zone? Eastern time / Central time / Mountain time / Pacific time'],
  ])('%s', (message, expected) => {
    expect(outcome(message)).toBe(expected);
  });
});

test("the plan keeps a zone only when it is not the user's own", () => {
  expect(plan('Fridays 9pm IST').value.timeZone).toBe('Asia/Kolkata');
  expect(plan('Fridays 9pm IST', { timeZone: 'Europe/Dublin' }).value.timeZone).toBeUndefined();
});
