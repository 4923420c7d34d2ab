import { hasSense } from '../lexicon.ts';
import { AND, clause, joined, listOf, phrase, same, WEAK } from '../rule.ts';
import { after, not, wordBefore } from '../site.ts';

const followsDay = after('this', 'today', 'tomorrow', 'every', 'the');

export const DAY_PART_RULES = [
  phrase('dayPart', 'early|late|mid -? <dayPart>', same),
  // Elsewhere it is a name.
  phrase('dayPart', 'eve', () => 'evening')
    .as(WEAK)
    .where((site) => followsDay(site) || hasSense(wordBefore(site), 'weekday')),
  phrase('dayPart', 'lunch time', () => 'lunchtime').as(WEAK),
  phrase('dayPart', 'dinner|tea time', () => 'evening').as(WEAK),
  phrase('dayParts', '<dayPart>', listOf),
  phrase('dayParts', 'morning ,? noon|midday|lunch ,? and <dayPart>', (last) => [
    'morning',
    'lunchtime',
    last,
  ]),
  phrase('dayParts', '<pluralDayPart>', listOf),
  phrase('dayParts', `<dayParts> ${AND}|,|/ in_the|at? <dayParts>`, joined),

  clause('dayPart', '<dayParts>', (dayParts) => ({ dayParts })),
  clause(
    'dayPart',
    'sometime|early|late|later|first_thing? in_the|during_the|for_the|at|around|by! <dayParts>',
    (dayParts) => ({ dayParts }),
  ),
  clause('dayPart', 'in_the!? am', () => ({ dayParts: ['am'] })).as(WEAK),
  clause('dayPart', 'in_the!? pm', () => ({ dayParts: ['pm'] })).as(WEAK),
  clause('dayPart', 'for? later on?', () => ({ dayParts: ['later'] })),
  clause('dayPart', 'in a little? bit|while', () => ({ dayParts: ['later'] })),
  clause('dayPart', 'first thing', () => ({ dayParts: ['morning'] })).where(not(after('the', 'my'))),
  clause('dayPart', 'before lunch|work|school', () => ({ dayParts: ['morning'] })).as(WEAK),
  clause('dayPart', 'after lunch|school', () => ({ dayParts: ['afternoon'] })).as(WEAK),
  clause('dayPart', 'after work|dinner', () => ({ dayParts: ['evening'] })).as(WEAK),
  clause(
    'dayPart',
    'at|by|before? the? end_of_the_day|end_of_day|eod|close_of_business|close_of_play',
    () => ({ dayParts: ['pm'] }),
  ),
];
