// Tells what a turn did to one plan. Every word comes from the rows that are about to be saved.
import { describeChanges } from '../planning/change-words.ts';
import { toEntry } from '../planning/entry.ts';
import { isOpen } from '../planning/guests.ts';
import type { Done, ItemChange } from '../planning/outcome.ts';
import { scheduleWords, type Reader } from '../planning/words.ts';
import { nextOccurrences } from '../recurrence/expand.ts';
import { earliestAcross } from '../recurrence/merge.ts';
import { schedulesIn } from '../recurrence/rota.ts';
import type { Item } from '../schemas/item.ts';
import type { PlanSummary } from '../schemas/message.ts';
import type { ModelContext } from '../schemas/model.ts';
import { capitalised, formatDayTime, formatMinutes, formatTime, joinWords } from '../time/format.ts';
import { dateOf, timeOf } from '../time/local.ts';
import { dateStyleOf, toLocal } from '../time/zone.ts';
import { describeCondition } from '../weather/describe.ts';
import type { Forecaster } from '../weather/forecaster.ts';
import { conditionOutlook } from '../weather/outlook.ts';
import { clashNotes } from './clashes.ts';
import { firstFew, quoted } from './wording.ts';

const FIRST_DATES = 3;
const NO_FORECAST =
  "No forecast service is set up, so I can't check the weather. You'll still get the alert.";

/** The outcomes of a turn's calls on one plan, and the items that carry them. */
export interface PlanEffect {
  /** The item that the card opens. */
  lead: Item;
  changes: ItemChange[];
  outcomes: Done[];
}

export interface PlanReport {
  row: PlanSummary;
  /** Each follows "I have". */
  deeds: string[];
  /** Whole sentences for the reply. */
  remarks: string[];
}

const distinct = (lines: string[]): string[] => [...new Set(lines)];

function scheduleLine(parts: [Item, ...Item[]], context: ModelContext): string {
  const { user, now } = context;
  const [item] = parts;
  const style = dateStyleOf(user, now);
  let line = scheduleWords(parts, context);

  const [next] = nextOccurrences(item, now, 1);
  const entry = next && toEntry(item, next, user);
  if (entry?.elsewhere) {
    const sameDay = dateOf(entry.local) === dateOf(entry.elsewhere.local);
    const here = sameDay ? formatTime(timeOf(entry.local), style.clock24) : formatDayTime(entry.local, style);
    line += ` (${here} your time)`;
  }
  return item.durationMin ? `${line}, for ${formatMinutes(item.durationMin)}` : line;
}

function actionOf({ lead, outcomes }: PlanEffect): PlanSummary['action'] {
  if (lead.status === 'cancelled') return 'deleted';
  if (outcomes.some(({ kind }) => kind === 'created')) return 'created';
  return outcomes.every(({ kind }) => kind === 'invited') ? 'invited' : 'changed';
}

function deedsOf(outcomes: Done[], { action, kind, title, schedule }: PlanSummary, reader: Reader): string[] {
  const name = quoted(title);
  const inSentence = (line: string) =>
    line.replace(/^(?:Every|The|First|Second|Third|Fourth|Fifth|Last)\b/, (word) => word.toLowerCase());
  const when = firstFew(schedule.map(inSentence));
  const changes = describeChanges(outcomes, reader);
  const guests = joinWords(distinct(outcomes.flatMap(({ guest }) => guest?.displayName ?? [])));

  const deeds = {
    created: `${kind === 'reminder' ? 'set the reminder' : 'added'} ${name}, ${when}`,
    changed: `updated ${name}: ${firstFew(changes) || when}`,
    deleted: `deleted ${name}, ${when}`,
    invited: `invited ${guests} to ${name}, ${when}`,
  };
  return guests && action !== 'invited' ? [deeds[action], `invited ${guests}`] : [deeds[action]];
}

/** Where the times that this turn set begin. Null when it set none, as in a rename or a skip. */
function retimedFrom({ before, after }: ItemChange, now: number): number | null {
  const timing = ['startAt', 'rrule', 'timeZone', 'durationMin'] as const;
  if (after.status === 'cancelled') return null;
  if (!before || timing.some((field) => before[field] !== after[field])) return now;
  const known = new Set(before.exceptions.map(({ newStart }) => newStart));
  const movedTo = after.exceptions.find(({ newStart }) => newStart && !known.has(newStart))?.newStart;
  return movedTo ? Date.parse(movedTo) : null;
}

export async function reportPlan(
  effect: PlanEffect,
  context: ModelContext,
  forecaster: Forecaster | null,
): Promise<PlanReport> {
  const { lead, changes, outcomes } = effect;
  const { user, now } = context;
  const action = actionOf(effect);
  const items = changes.map(({ after }) => after).filter(({ status }) => status === lead.status);
  const repeats = items.some(({ rrule }) => rrule);
  if (!repeats) items.sort((one, other) => Date.parse(one.startAt) - Date.parse(other.startAt));
  const standing = action === 'deleted' ? [] : items;
  const upcoming = earliestAcross(standing, now, Infinity, FIRST_DATES);
  const soonest = upcoming[0]?.item ?? lead;

  const weather = await Promise.all(
    (action === 'deleted' ? [] : soonest.conditions).map(async (condition) => {
      const { outlook } = await conditionOutlook({ item: soonest, condition, viewer: user, now, forecaster });
      return [describeCondition(condition, user.units), outlook].filter(Boolean).join('. ') + '.';
    }),
  );
  const retimed = changes.flatMap((change) => retimedFrom(change, now) ?? []);
  const clashes = retimed.length > 0 ? clashNotes(standing, Math.min(...retimed), context) : [];
  const notes = distinct([...outcomes.flatMap((outcome) => outcome.notes), ...clashes]);
  // The card's weather lines already say what a new check does.
  const edits = describeChanges(
    outcomes.filter(({ checkRule }) => !checkRule),
    context,
  );
  const guests = standing.flatMap(({ invites }) => invites).filter(isOpen);

  const row: PlanSummary = {
    action,
    itemId: soonest.id,
    kind: lead.kind,
    title: lead.title,
    schedule: schedulesIn(items).map((parts) => scheduleLine(parts, context)),
    firstDates: repeats ? upcoming.map(({ start }) => toLocal(start, user.timeZone)) : [],
    locationText: lead.locationText,
    weather,
    guests: distinct(guests.map(({ displayName }) => displayName)),
    notes: [...edits.map((edit) => `${capitalised(edit)}.`), ...notes],
  };
  const addsBlindCheck = !forecaster && outcomes.some(({ checkRule }) => checkRule);
  return {
    row,
    deeds: deedsOf(outcomes, row, context),
    remarks: addsBlindCheck ? [...notes, NO_FORECAST] : notes,
  };
}
