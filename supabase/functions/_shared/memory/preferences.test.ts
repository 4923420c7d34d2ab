import { expect, test } from 'vitest';
import { suggestTimes, timeScorer } from './preferences.ts';

test.each([
  [[], 'Errand', ['10:00', '14:00', '18:00']],
  [['I keep bees', 'My son was born at 3pm'], 'Errand', ['10:00', '14:00', '18:00']],
  [['I prefer mornings'], 'Errand', ['09:00', '10:00', '11:00']],
  [['I’m a night owl'], 'Errand', ['18:00', '19:00', '20:00']],
  [['I prefer evenings to mornings'], 'Errand', ['18:00', '19:00', '20:00']],
  [['I hate mornings but love afternoons'], 'Errand', ['13:00', '14:00', '15:00']],
  [['I hate mornings, prefer afternoons'], 'Errand', ['13:00', '14:00', '15:00']],
  [["I'm not a morning person"], 'Errand', ['14:00', '15:00', '18:00']],
  [['No meetings before 11am'], 'Budget call', ['14:00', '15:00', '18:00']],
  [['I work 9 to 5'], 'Errand', ['17:00', '18:00', '19:00']],
  [['I prefer mornings'], 'Dinner with Ola', ['18:00', '19:00', '20:00']],
  [['I prefer mornings', 'Afternoons suit me for appointments'], 'Optician', ['13:00', '14:00', '15:00']],
  [['I prefer mornings', 'Afternoons suit me for appointments'], 'Swim', ['09:00', '10:00', '11:00']],
])('with %j, “%s” is offered %j', (facts, subject, times) => {
  expect(suggestTimes({ facts, subject }).slice(0, 3).sort()).toEqual(times);
});

test('stays inside the part of the day that was asked for', () => {
  const times = suggestTimes({
    facts: ['I prefer mornings'],
    subject: '',
    within: { from: '21:00', to: '00:00' },
  });
  expect(times).toEqual(['21:00', '22:00', '23:00']);
});

test('a preference about some days leaves the others alone', () => {
  const score = timeScorer({ facts: ["I'm busy on Monday mornings"], subject: '' });
  expect(score(600, 0)).toBeLessThan(score(600, 1));
  expect(score(900, 0)).toBe(score(900, 1));
});
