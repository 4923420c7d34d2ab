import { expect, test } from 'vitest';
import { planWith } from '../../../../test/support/planning.ts';

const friends = ['Sam', 'Sam Lee', 'Zoë O’Neil', 'Benjamin Ito'];

test.each(['zoe', 'ZOË', "zoe o'neil", '@Friend2', 'friend2'])('"%s" is Zoë', (friend) => {
  expect(planWith({ friends }).invite({ friend })).toMatchObject({
    kind: 'invited',
    guest: { username: 'friend2' },
  });
});

test('several matches bring chips that each name one friend', () => {
  const { invite, planner, item } = planWith({ friends });
  const { chips, waiting } = invite({ friend: 'sam' });
  expect(chips).toEqual(['Sam (@friend0)', 'Sam Lee']);
  expect(waiting).toMatchObject({ field: 'friend', calls: [{ args: { itemId: item.id } }] });
  for (const friend of chips) invite({ friend });
  expect(planner.items[0].invites.map(({ displayName }) => displayName)).toEqual(['Sam', 'Sam Lee']);
});

test('a stranger is not invited, and the start of a name is only offered', () => {
  const { invite, planner } = planWith({ friends });
  expect(invite({ friend: 'Sam Jones' }).reason).toContain('Sam Jones is not in your friends list');
  expect(invite({ friend: 'Ben' }).chips).toEqual(['Benjamin Ito']);
  expect(planner.changes()).toEqual([]);
});

test('a second invite says "already invited"', () => {
  const { invite } = planWith({ friends });
  invite({ friend: 'Lee' });
  expect(invite({ friend: 'Sam Lee' }).reason).toBe('Sam Lee is already invited to “Guitar”.');
});

test('only coming events have guests', () => {
  const friend = 'Lee';
  expect(planWith({ friends, fields: { kind: 'reminder' } }).invite({ friend }).reason).toContain(
    'only events',
  );
  expect(planWith({ friends, schedule: { start: '2027-01-11T09:00' } }).invite({ friend }).reason).toContain(
    'past',
  );

  const { invite, update } = planWith({ friends });
  invite({ friend });
  expect(() => update({ kind: 'reminder' })).toThrow('has guests');
});
