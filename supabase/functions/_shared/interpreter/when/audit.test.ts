import { describe, expect, test } from 'vitest';
import { outcome } from '../../../../../test/support/time-grammar.ts';

describe('words that were not understood', () => {
  test.each([
    ['Tuesdays at 4 except in half term', 'unread: except in half term'],
    ['Tuesdays at 4 until the course finishes', 'unread: until the course finishes'],
    ['Tuesdays at 4 in the summer', 'unread: in the summer'],
    ['Tuesdays at 4 from mid March', 'unread: mid March'],
    ['Tuesdays at 4, 3 weeks out of 4', 'unread: 3 weeks out of 4'],
    ['daily at 9 except Sundays and bank holidays', 'unread: and bank holidays'],
    ["every day at 9, I don't drive Sundays", "unread: don't drive"],
    ['every full moon at 9pm', 'unread: every full moon'],
    ['ever Monday at 4', 'unread: ever'],
    ['on Easter Sunday at 1', 'unread: on Easter Sunday'],
    ['tomorrow at 4 unless Jo calls', 'unread: unless Jo calls'],
    ['tomorrow at 25pm', 'unread: 25pm'],
    ['tomorrow 6pm her time', 'unread: her time'],
  ])('%s', (message, expected) => {
    expect(outcome(message)).toBe(expected);
  });
});

describe('the same words as part of a title', () => {
  test.each([
    ['thank every volunteer tomorrow at 4', 'Wed 13 Jan 16:00'],
    ['bake until golden at 4', 'Tue 12 Jan 16:00'],
    ['count the till at 5 for 2 days', 'Tue 12 Jan 17:00, Wed 13 Jan'],
    ['remind me at 5 for 2 days not to snack', 'Tue 12 Jan 17:00, Wed 13 Jan'],
  ])('%s', (message, expected) => {
    expect(outcome(message)).toBe(expected);
  });
});
