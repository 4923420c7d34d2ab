import fc from 'fast-check';
import { expect, test } from 'vitest';
import { holdsSecret, maskSecrets } from './secrets.ts';

test.each([
  ['my bank password is Orchid-77!', 'my bank password is [hidden]'],
  ['the password for the router is bluewhale', 'the password for the router is [hidden]'],
  ['Passphrase: correct horse battery staple', 'Passphrase: [hidden]'],
  ['passphrase is blue whale 42 song, thanks', 'passphrase is [hidden], thanks'],
  ['wifi pw otter2024', 'wifi pw [hidden]'],
  ['my password’s “two small dogs”', 'my password’s [hidden]'],
  ['my password is now marmalade', 'my password is now [hidden]'],
  ['password is: marmalade', 'password is: [hidden]'],
  ['I changed my password to Fern_9', 'I changed my password to [hidden]'],
  ['marmalade is my netflix password', '[hidden] is my netflix password'],
  ['my PIN is 4821, remind me at 5pm to change it', 'my PIN is [hidden], remind me at 5pm to change it'],
  ['pin number 90 21', 'pin number [hidden]'],
  ['visa 4242 4242 4242 4242 cvv 123', 'visa [hidden] cvv [hidden]'],
  ['pay with 5555555555554444 tomorrow', 'pay with [hidden] tomorrow'],
  ['amex 3782-822463-10005', 'amex [hidden]'],
  ['my card number is 1234 5678 9012 3456', 'my card number is [hidden]'],
  ['my NHS number is 999 000 0018', 'my NHS number is [hidden]'],
  ['patient id: AB123456', 'patient id: [hidden]'],
  ['MRN#00123456', 'MRN#[hidden]'],
  ['health insurance number is XYZ 123456789', 'health insurance number is [hidden]'],
  ['keep 000-12-3456 and 1EG4-TE5-MK73', 'keep [hidden] and [hidden]'],
])('masks %s', (typed, masked) => {
  expect(maskSecrets(typed)).toBe(masked);
  expect(maskSecrets(masked)).toBe(masked);
  expect(holdsSecret(masked)).toBe(true);
});

test.each([
  'remind me to change my password tomorrow at 9',
  'change password 9am',
  'change my password at 17:30',
  'change password - friday 5pm',
  'reset password: monday at 10',
  'rotate the api key 15th march 10am',
  'update passwords 2027-03-15 10:00',
  'change password 2moro 5pm',
  'my password is expiring, remind me on Friday at 2',
  'send the wifi password to Priya at 4pm',
  'what is my wifi password',
  'pay the credit card on the 28th at 0900',
  'pay visa 1500 on friday',
  'NHS 111 call at 3pm',
  'renew health insurance 2027-06-01 09:00',
  'renew health insurance on 01.06.2027',
  'call +44 20 7946 0958 at noon',
  'call 415-555-0134 at noon',
  'ten pin bowling at 7pm',
  'pills at 2000 2100 2200 2300',
  'flight 2027-03-15 0930 2027-03-18 1745',
])('leaves %s alone', (typed) => {
  expect(maskSecrets(typed)).toBe(typed);
});

test('hides a mixed password wherever the sentence puts it', () => {
  const sentence = fc.constantFrom(
    'my password is %',
    'pwd=% for email',
    'note that the wifi password is %, ok?',
  );
  fc.assert(
    fc.property(sentence, fc.stringMatching(/^[A-Z][a-z]{3,8}[-_!@#]?\d{2,4}[!?]?$/), (text, password) => {
      expect(maskSecrets(text.replace('%', password))).toBe(text.replace('%', '[hidden]'));
    }),
    { seed: 7 },
  );
});
