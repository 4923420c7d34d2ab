// A conversation to replay: the account that it begins with, and what the user types.
import { z } from 'zod';
import { toSeries } from '../../supabase/functions/_shared/recurrence/series.ts';
import { units, type Fact } from '../../supabase/functions/_shared/schemas/account.ts';
import { category, itemKind, weatherRule, type Item } from '../../supabase/functions/_shared/schemas/item.ts';
import { localDateTime, timeZone } from '../../supabase/functions/_shared/schemas/time.ts';
import { isoOf, toInstant } from '../../supabase/functions/_shared/time/zone.ts';

const givenCondition = z.object({
  rule: weatherRule,
  offsetMin: z.int(),
  threshold: z.number().nullable().default(null),
  alwaysAlert: z.boolean().default(true),
});

const givenItem = z.object({
  kind: itemKind,
  category: category.default('other'),
  title: z.string(),
  start: localDateTime,
  rrule: z.string().nullish(),
  durationMin: z.int().nullish(),
  location: z.string().nullish(),
  conditions: z.array(givenCondition).default([]),
});

export const conversation = z.object({
  id: z.string(),
  /** Like every time here, on the clock of `timeZone`. */
  now: localDateTime,
  timeZone,
  given: z
    .object({
      home: z.boolean().default(true),
      units: units.default('C'),
      friends: z.array(z.string()).default([]),
      facts: z.array(z.string()).default([]),
      items: z.array(givenItem).default([]),
    })
    .prefault({}),
  turns: z.array(z.string()),
});
export type Conversation = z.infer<typeof conversation>;

export const givenItems = ({ given, timeZone: zone }: Conversation, ownerId: string): Item[] =>
  given.items.map(({ start, rrule, durationMin, location, conditions, ...named }) => ({
    ...named,
    ...toSeries({ start, rrule: rrule ?? undefined }, zone),
    id: crypto.randomUUID(),
    planId: crypto.randomUUID(),
    ownerId,
    durationMin: (named.kind === 'event' && durationMin) || null,
    locationText: location ?? null,
    city: null,
    lat: null,
    lon: null,
    status: 'active',
    version: 1,
    anchor: null,
    conditions: conditions.map((condition) => ({
      ...condition,
      id: crypto.randomUUID(),
      lastRunAt: null,
      lastResult: null,
    })),
    invites: [],
  }));

export const givenFacts = ({ given, now, timeZone: zone }: Conversation): Fact[] =>
  given.facts.map((text) => ({
    id: crypto.randomUUID(),
    text,
    source: 'chat',
    createdAt: isoOf(toInstant(now, zone)),
  }));
