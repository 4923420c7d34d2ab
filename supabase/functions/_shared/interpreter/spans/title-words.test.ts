import { describe, expect, test } from 'vitest';
import { outcome, read } from '../../../../../test/support/time-grammar.ts';

describe('words of time that belong to the title', () => {
  test.each([
    ['buy 2 stamps tomorrow at 10', 'buy 2 stamps', 'Wed 13 Jan 10:00'],
    ['tea with April on Friday at 4', 'tea with April', 'Fri 15 Jan 16:00'],
    ['pay the 2nd instalment at 5', 'pay the 2nd instalment', 'Tue 12 Jan 17:00'],
    ['do the weekly shop Saturday at 9', 'do the weekly shop', 'Sat 16 Jan 09:00'],
    ['Jo is coming Friday at 3', 'Jo is coming', 'Fri 15 Jan 15:00'],
    ['Jo is coming a week on Friday at 3', 'Jo is coming', 'Fri 22 Jan 15:00'],
    ['buy sun cream at 5pm', 'buy sun cream', 'Tue 12 Jan 17:00'],
    ['take 1/2 tablet at 9pm', 'take 1/2 tablet', 'Tue 12 Jan 21:00'],
    ["Ali's 30th Saturday 8pm", "Ali's 30th", 'Sat 16 Jan 20:00'],
    ['meet on the 5th floor at 3', 'meet on the 5th floor', 'Tue 12 Jan 15:00'],
    ['tour at 10 Downing Street tomorrow at 1', 'tour at 10 Downing Street', 'Wed 13 Jan 13:00'],
    ['exam in room 12, 3pm', 'exam in room 12,', 'Tue 12 Jan 15:00'],
    ['read John 3:16 at 9pm', 'read John 3:16', 'Tue 12 Jan 21:00'],
    ['check Cyber Monday offers at 5', 'check Cyber Monday offers', 'Tue 12 Jan 17:00'],
    ['Sunday roast at 1', 'Sunday roast', 'Sun 17 Jan 13:00'],
    ['Sunday roast on Saturday at 1', 'Sunday roast', 'Sat 16 Jan 13:00'],
    ['quarterly review Thursday 2pm', 'quarterly review', 'Thu 14 Jan 14:00'],
    [
      'remind me at 4 to file the monthly figures',
      'remind me to file the monthly figures',
      'Tue 12 Jan 16:00',
    ],
    ['remind me at 5 to book a table for Friday', 'remind me to book a table for Friday', 'Tue 12 Jan 17:00'],
    ["remind me to pack tomorrow's lunch at 8pm", "remind me to pack tomorrow's lunch", 'Tue 12 Jan 20:00'],
    ['remind me at 2 about the 3pm call', 'remind me about the 3pm call', 'Tue 12 Jan 14:00'],
    [
      'remind me tomorrow at 9 that rent is due on Friday',
      'remind me that rent is due on Friday',
      'Wed 13 Jan 09:00',
    ],
    ["it's due Friday so remind me Thursday at 3", "it's due Friday so remind me", 'Thu 14 Jan 15:00'],
  ])('%s', (message, title, expected) => {
    expect(read(message).rest).toBe(title);
    expect(outcome(message)).toBe(expected);
  });
});

describe('weak words that their neighbours confirm', () => {
  test.each([
    ['brunch sat 11', 'brunch', 'Sat 16 Jan 11:00'],
    ['call tomorrow 4.30', 'call', 'Wed 13 Jan 16:30'],
    ['kickoff 1400 Monday', 'kickoff', 'Mon 18 Jan 14:00'],
    ['quiz the 15th noon', 'quiz', 'Fri 15 Jan 12:00'],
    ['on the 20th interview at 3', 'interview', 'Wed 20 Jan 15:00'],
    ['sync at 3 May 3rd', 'sync', 'Mon 3 May 15:00'],
    ['vet 22nd at 3', 'vet', 'Fri 22 Jan 15:00'],
    ['today evening 6 call home', 'call home', 'Tue 12 Jan 18:00'],
  ])('%s', (message, title, expected) => {
    expect(read(message).rest).toBe(title);
    expect(outcome(message)).toBe(expected);
  });
});
