// The edit form's rules: what it starts from, what it accepts, and the call that saves it.
import { z } from 'zod';
import { ownClock } from '../entry';
import {
  dateOf,
  durationMin,
  localDate,
  localTime,
  locationText,
  timeOf,
  title,
  type EditCall,
  type Entry,
  type ItemDetail,
  type LocalDate,
  type ToolArguments,
} from '../shared';
import { hasInterval, repeatOf, ruleOf, type Repeat } from './repeat';

type Update = ToolArguments<'update_item'>;
type Changes = Omit<Update, 'itemId' | 'scope' | 'occurrence'>;
export type Scope = Update['scope'];

/** What an edit applies to. A one-time item's scope is "all". */
export interface EditTarget {
  detail: ItemDetail;
  entry: Entry | null;
  scope: Scope;
}

const fields = z.object({
  title,
  /** The day of the occurrence in hand. */
  date: z.string(),
  /** The first day of the whole series. Apart from `date`, so that switching scope cannot cut off the past. */
  firstDate: z.string(),
  time: z.string().refine((time) => localTime.safeParse(time).success, 'Choose a time.'),
  durationMin: durationMin.nullable(),
  place: z.string().trim(),
  frequency: z.custom<Repeat['frequency']>(),
  interval: z.string().trim(),
  weekdays: z.string().nullable(),
  monthlyOn: z.custom<Repeat['monthlyOn']>(),
  lastDay: z.string().nullable(),
});
export type EditValues = z.infer<typeof fields>;

/** Which of the two dates the form shows and saves. */
export function dateFieldOf({ detail, scope }: EditTarget, frequency: Repeat['frequency']) {
  return scope === 'all' && detail.item.rrule && frequency !== 'never' ? 'firstDate' : 'date';
}

/** Checks only the fields that this target shows, so that no error is out of sight. */
export const editSchema = (target: EditTarget) =>
  fields.superRefine((values, context) => {
    const refuse = (field: keyof EditValues, message: string) =>
      context.addIssue({ code: 'custom', path: [field], message });
    // A year that was typed short, such as 27, arrives as 0027.
    const isDay = (text: string) => localDate.safeParse(text).success && text >= '1900';

    const placeFault = values.place && locationText.safeParse(values.place).error?.issues[0];
    if (placeFault) refuse('place', placeFault.message);
    const dateField = dateFieldOf(target, values.frequency);
    if (!isDay(values[dateField])) refuse(dateField, 'Choose a date.');
    if (target.scope === 'one' || values.frequency === 'never') return;

    const isCount = /^\d{1,3}$/.test(values.interval) && Number(values.interval) > 0;
    if (hasInterval(values.frequency) && !isCount) refuse('interval', 'Use a whole number from 1 to 999.');
    if (values.frequency === 'WEEKLY' && values.weekdays === '')
      refuse('weekdays', 'Choose at least one day.');
    if (values.lastDay === null) return;
    if (!isDay(values.lastDay)) refuse('lastDay', 'Choose a date.');
    else if (values.lastDay < values[dateField]) refuse('lastDay', 'It can’t end before it starts.');
  });

export function savedValues({ detail, entry, scope }: EditTarget): EditValues {
  const { item, span } = detail;
  const actual = entry ? ownClock(entry) : span.first;
  // A series follows its pattern, whatever became of one occurrence.
  const start = { one: actual, following: entry?.movedFrom ?? actual, all: span.first }[scope];
  return {
    title: item.title,
    date: dateOf(scope === 'all' ? actual : start),
    firstDate: dateOf(span.first),
    time: timeOf(start),
    durationMin: item.durationMin,
    place: item.locationText ?? '',
    lastDay: item.rrule ? span.lastDay : null,
    ...repeatOf(item.rrule, dateOf(start)),
  };
}

function detailChanges(saved: EditValues, values: EditValues): Changes {
  const changes: Changes = {};
  if (values.title !== saved.title) changes.title = values.title;
  if (values.place !== saved.place) changes.location = values.place || null;
  if (values.durationMin !== saved.durationMin) changes.durationMin = values.durationMin;
  return changes;
}

function moveChanges(saved: EditValues, values: EditValues): Changes {
  const moved = values.date !== saved.date || values.time !== saved.time;
  return moved ? { date: values.date, time: values.time } : {};
}

function seriesChanges(target: EditTarget, saved: EditValues, values: EditValues): Changes {
  const dayOf = (form: EditValues): LocalDate => form[dateFieldOf(target, form.frequency)];
  const ruleFor = (form: EditValues) => ruleOf(form, dayOf(form), target.detail.item.rrule);
  const rrule = ruleFor(values);

  const changes: Changes = {};
  if (rrule !== ruleFor(saved) || dayOf(values) !== dayOf(saved)) {
    changes.schedules = [{ start: `${dayOf(values)}T${values.time}`, rrule: rrule ?? undefined }];
  } else if (values.time !== saved.time) {
    changes.time = values.time;
  }
  if (rrule && values.lastDay !== saved.lastDay) changes.until = values.lastDay;
  return changes;
}

/** The other parts of a plan keep their own times, and share its title and place. */
function relatedCalls({ detail, scope }: EditTarget, { title, location }: Changes): EditCall[] {
  if (scope !== 'all' || !detail.item.rrule || (title === undefined && location === undefined)) return [];
  return detail.related.map(({ itemId }) => ({
    name: 'update_item',
    args: { itemId, scope, title, location },
  }));
}

/** Names only what changed, and is empty when nothing did. */
export function editCalls(target: EditTarget, values: EditValues): EditCall[] {
  const { detail, entry, scope } = target;
  const saved = savedValues(target);
  const single = scope === 'one' || (!detail.item.rrule && values.frequency === 'never');
  const changes = {
    ...detailChanges(saved, values),
    ...(single ? moveChanges(saved, values) : seriesChanges(target, saved, values)),
  };
  if (Object.keys(changes).length === 0) return [];
  const occurrence = scope === 'all' ? undefined : entry?.originalStart;
  return [
    { name: 'update_item', args: { itemId: detail.item.id, scope, occurrence, ...changes } },
    ...relatedCalls(target, changes),
  ];
}
