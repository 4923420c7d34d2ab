// The eight tools. The descriptions are what a configured model reads.
import { z } from 'zod';
import { factText } from './account.ts';
import {
  category,
  durationMin,
  itemKind,
  leadMin,
  locationText,
  thresholdC,
  title,
  weatherRule,
} from './item.ts';
import { LIMITS } from './limits.ts';
import { dateRange, localDate, localTime, moment, timeZone } from './time.ts';

/** Stands for every item made by the latest create_item of the same turn. */
export const NEW_ITEM = 'new';

const itemId = z.guid();
const itemRef = z
  .union([itemId, z.literal(NEW_ITEM)])
  .describe(`An item's id, or "${NEW_ITEM}" for what the latest create_item of this turn made.`);
const dayOrMoment = z.union([localDate, moment]);
const shiftMin = z.int().min(-527_040).max(527_040);
const name = z.string().trim().min(1).max(120);

const schedule = z.object({
  start: moment.describe("The first occurrence, on the clock of the item's zone: 2027-01-12T17:00."),
  rrule: z
    .string()
    .max(500)
    .optional()
    .describe('An RFC 5545 rule such as FREQ=WEEKLY;BYDAY=TU. Omit it for a one-time item.'),
  until: dayOrMoment.optional().describe('The last day or time, included.'),
  durationMin: durationMin.optional(),
  skip: z.array(dateRange).max(60).optional().describe('Days that are left out.'),
});
const schedules = z
  .array(schedule)
  .min(1)
  .max(LIMITS.itemsPerMessage)
  .describe('One entry, or several when one rule cannot hold the pattern.');

export const toolArguments = {
  create_item: z
    .object({
      kind: itemKind,
      category,
      title,
      schedules,
      timeZone: timeZone.optional().describe("Only when the user names a zone other than the account's."),
      location: locationText.optional(),
      before: z
        .object({ itemId: itemRef, leadMin: shiftMin, time: localTime.optional() })
        .optional()
        .describe(
          'Makes a reminder follow the item that it is set before. "The day before at 6pm" is 1440 and 18:00.',
        ),
    })
    .describe('Create an event or a reminder.'),

  update_item: z
    .object({
      itemId,
      scope: z.enum(['one', 'following', 'all']).describe('Use "all" for a one-time item.'),
      occurrence: dayOrMoment
        .optional()
        .describe(
          'For "one": its original start, or its day. For "following": where to begin, by default now.',
        ),
      title: title.optional(),
      kind: itemKind.optional(),
      category: category.optional(),
      location: locationText.nullable().optional(),
      durationMin: durationMin.nullable().optional(),
      timeZone: timeZone.optional().describe('Keeps the wall-clock time, in this zone.'),
      date: localDate.optional().describe('The new day of one occurrence or of a one-time item.'),
      time: localTime.optional().describe("The new time of day, in the item's zone."),
      shiftMin: shiftMin.optional().describe('Move later, or earlier if negative.'),
      schedules: schedules.optional().describe('Replaces the pattern. Its end and length stay unless given.'),
      until: dayOrMoment.nullable().optional().describe('The new last day of a series; null for no end.'),
      restore: z.boolean().optional().describe('With "one": put a skipped or moved occurrence back.'),
    })
    .describe('Change an item, one of its occurrences, or a series from some point on.'),

  delete_item: z
    .object({
      itemId,
      scope: z.enum(['one', 'range', 'following', 'all']).describe('Use "all" for a one-time item.'),
      occurrence: dayOrMoment.optional().describe('As in update_item.'),
      range: dateRange.optional().describe('For "range": the days to skip, in the account\'s zone.'),
    })
    .describe('Delete an item, skip some of its occurrences, or end a series.'),

  list_upcoming: z
    .object({
      itemIds: z.array(itemId).max(LIMITS.activeItems).optional().describe('Only these items.'),
      about: name
        .optional()
        .describe("The user's words for what they seek. Without itemIds, it filters titles."),
      kind: itemKind.optional(),
      category: category.optional(),
      from: moment.optional().describe("In the account's zone. By default, now."),
      to: moment.optional().describe('The end of the period, excluded.'),
      days: z
        .array(localDate)
        .max(LIMITS.occurrencesAhead)
        .optional()
        .describe('Only these days of the period.'),
      hours: z.object({ from: localTime, to: localTime }).optional().describe('Only this part of each day.'),
      limit: z.int().min(1).max(LIMITS.occurrencesAhead).optional().describe('1 for "next" and "when is".'),
      focus: z
        .enum(['when', 'where', 'who', 'length', 'countdown', 'count', 'availability', 'weather'])
        .optional()
        .describe('What was asked. "availability" also finds events that began earlier and still run.'),
      freeSlotMin: durationMin.optional().describe('Offer three free slots of this length instead.'),
    })
    .describe('Answer any question about the schedule from the database.'),

  add_condition: z
    .object({
      itemId: itemRef,
      rule: weatherRule,
      threshold: thresholdC.optional().describe('In °C. The two temperature rules need it.'),
      offsetMin: leadMin
        .optional()
        .describe("Minutes before the start. By default the present or the user's lead."),
      alwaysAlert: z.boolean().optional().describe('True for "check…"; false for "warn me if…".'),
      city: name.optional().describe('Where this item takes place, when the user says so.'),
      homeCity: name.optional().describe('The answer to "Which city are you in?".'),
      remove: z.boolean().optional().describe("Remove the item's check with this rule."),
    })
    .describe('Add a weather check to an item, replace the one with the same rule, or remove it.'),

  invite_friend: z
    .object({ itemId: itemRef, friend: name.describe('A name as the user gave it, or @username.') })
    .describe('Invite one friend to an event.'),

  save_memory: z
    .object({
      action: z.enum(['save', 'forget', 'recall']),
      text: factText.optional().describe('For "save": the fact, in the user\'s words.'),
      factIds: z
        .array(z.guid())
        .max(LIMITS.facts)
        .optional()
        .describe('The facts to replace, forget or recall. "recall" without it lists the newest.'),
    })
    .describe('Remember, correct, forget or recall a lasting fact. Never passwords, card or health numbers.'),

  ask_clarification: z
    .object({
      question: z.string().trim().min(1).max(1000),
      chips: z.array(z.string().trim().min(1).max(200)).max(12).optional().describe('Answers to tap.'),
    })
    .describe('Ask when a date, time, item or friend is missing or ambiguous. Never guess.'),
};

export type Schedule = z.infer<typeof schedule>;
export type ToolName = keyof typeof toolArguments;
export type ToolArguments<Name extends ToolName> = z.infer<(typeof toolArguments)[Name]>;

const callOf = <Name extends ToolName>(tool: Name) =>
  z.object({ name: z.literal(tool), args: toolArguments[tool] });

/** The calls that change a saved item. Item detail sends these too. */
export const editCall = z.discriminatedUnion('name', [
  callOf('update_item'),
  callOf('delete_item'),
  callOf('add_condition'),
  callOf('invite_friend'),
]);

export const toolCall = z.discriminatedUnion('name', [
  callOf('create_item'),
  ...editCall.options,
  callOf('list_upcoming'),
  callOf('save_memory'),
  callOf('ask_clarification'),
]);

export type EditCall = z.infer<typeof editCall>;
export type ToolCall = z.infer<typeof toolCall>;
