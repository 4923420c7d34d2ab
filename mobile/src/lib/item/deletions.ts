import { formatDayTime, type DateStyle, type EditCall, type ItemDetail } from '../shared';
import { deleteWholeItem, endSeriesAt, skipOccurrence } from './calls';

interface Deletion {
  label: string;
  effect: string;
  calls: EditCall[];
}

/** The ways to delete an item, the mildest first. */
export function deletionsOf(detail: ItemDetail, style: DateStyle): [Deletion, ...Deletion[]] {
  const { item, selected, related } = detail;
  const running = related.filter((part) => !part.ended);
  const withOthers = running.length > 0 ? ', with the other parts of this plan' : '';
  const everything = {
    label: 'All',
    effect: `Every date, past ones too${withOthers}. This can’t be undone.`,
    calls: [item.id, ...related.map((part) => part.itemId)].map(deleteWholeItem),
  };
  if (!selected) return [everything];

  const when = formatDayTime(selected.local, style);
  if (!item.rrule) {
    const single = {
      label: 'This one',
      effect: `${when}. This can’t be undone.`,
      calls: [deleteWholeItem(item.id)],
    };
    return related.length > 0 ? [single, everything] : [single];
  }

  const one = { label: 'This one', effect: `Only ${when}.`, calls: [skipOccurrence(selected)] };
  const following = {
    label: 'From here on',
    effect: `${when} and every date after it${withOthers}.`,
    calls: [item.id, ...running.map((part) => part.itemId)].map((id) =>
      endSeriesAt(id, selected.originalStart),
    ),
  };
  const pattern = {
    label: 'This part of the plan',
    effect: `${detail.scheduleText}.`,
    calls: [deleteWholeItem(item.id)],
  };
  return running.length > 0 ? [one, pattern, following, everything] : [one, following, everything];
}
