import { useDateStyle } from '../../hooks/useDateStyle';
import type { ItemEditor } from '../../hooks/useItemEditor';
import { otherClock } from '../../lib/entry';
import { restoreOccurrence, skipOccurrence } from '../../lib/item/calls';
import { formatDay, formatDayTime, formatTime, timeOf, type Entry, type ItemDetail } from '../../lib/shared';
import { Button, Row, Section, Text } from '../ui';

interface DateRowProps {
  entry: Entry;
  skipped?: boolean;
  /** Null for a guest. */
  editor: ItemEditor | null;
}

function DateActions({ entry, skipped, editor }: DateRowProps & { editor: ItemEditor }) {
  const when = formatDayTime(entry.local, useDateStyle());
  const action = (label: string, onPress: () => void) => (
    <Button
      compact
      variant="plain"
      label={label}
      aria-label={`${label} ${when}`}
      disabled={editor.saving}
      onPress={onPress}
    />
  );
  return (
    <>
      {skipped || entry.movedFrom
        ? action('Restore', () => editor.save([restoreOccurrence(entry)], 'Restored to its usual time.'))
        : action('Move', () => editor.open({ name: 'move', entry }))}
      {!skipped && action('Skip', () => editor.save([skipOccurrence(entry)], `Skipped ${when}.`))}
    </>
  );
}

function DateRow({ entry, skipped, editor }: DateRowProps) {
  const style = useDateStyle();
  const details = [
    formatTime(timeOf(entry.local), style.clock24),
    otherClock(entry, style),
    entry.movedFrom && 'Moved',
  ];
  return (
    <Row
      title={formatDay(entry.local, style.today)}
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={editor && <DateActions entry={entry} skipped={skipped} editor={editor} />}
      testID="occurrence"
    />
  );
}

/** A series' next five occurrences, and the skipped ones that can still be put back. */
export function Dates({ detail, editor }: { detail: ItemDetail; editor: ItemEditor | null }) {
  const { item, upcoming, skipped } = detail;
  if (!item.rrule) return null;
  return (
    <>
      <Section title="Coming up" icon="calendar-outline" testID="upcoming">
        {upcoming.map((entry) => (
          <DateRow key={entry.originalStart} entry={entry} editor={editor} />
        ))}
        {upcoming.length === 0 && <Text color="supporting">This series has no more dates.</Text>}
      </Section>
      {skipped.length > 0 && (
        <Section title="Skipped" icon="remove-circle-outline" testID="skipped">
          {skipped.map((entry) => (
            <DateRow key={entry.originalStart} entry={entry} editor={editor} skipped />
          ))}
        </Section>
      )}
    </>
  );
}
