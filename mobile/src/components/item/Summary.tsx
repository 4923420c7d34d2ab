import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useDateStyle } from '../../hooks/useDateStyle';
import { MARK_LABELS, markOf, otherClock } from '../../lib/entry';
import { formatDayTime, formatMinutes, zoneName, type ItemDetail } from '../../lib/shared';
import { themedStyles } from '../../theme';
import { MarkIcon } from '../calendar/MarkIcon';
import { Card, Icon, Text, type IconName } from '../ui';

interface LineProps {
  icon: IconName;
  text: string | null;
  notes?: (string | null | undefined)[];
}

function Line({ icon, text, notes = [] }: LineProps) {
  const styles = useStyles();
  if (!text) return null;
  const note = notes.filter(Boolean).join('\n');
  return (
    <View style={styles.line}>
      <Icon name={icon} color="faint" />
      <View style={styles.words}>
        <Text selectable>{text}</Text>
        {note ? (
          <Text variant="caption" color="supporting">
            {note}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

/** What, when and where. The children are the buttons beneath. */
export function Summary({ detail, children }: { detail: ItemDetail; children: ReactNode }) {
  const styles = useStyles();
  const style = useDateStyle();
  const { item, selected } = detail;
  const mark = markOf(selected ?? { kind: item.kind, shared: detail.readOnly });
  const otherParts = detail.related.filter((part) => !part.ended).map((part) => part.scheduleText);

  return (
    <Card testID="summary">
      <View style={styles.heading}>
        <View style={styles.kind}>
          <MarkIcon mark={mark} size={10} />
          <Text variant="label" color="supporting">
            {MARK_LABELS[mark]}
          </Text>
        </View>
        <Text role="heading" variant="title" selectable>
          {item.title}
        </Text>
        {selected && (
          <Text variant="subheading" color="accent">
            {formatDayTime(selected.local, style)}
          </Text>
        )}
        {selected?.movedFrom && (
          <Text variant="caption" color="supporting">
            Moved from {formatDayTime(selected.movedFrom, style)}
          </Text>
        )}
      </View>
      <Line icon="hourglass-outline" text={item.durationMin ? formatMinutes(item.durationMin) : null} />
      <Line icon="repeat" text={item.rrule ? detail.scheduleText : 'Does not repeat'} notes={detail.notes} />
      {otherParts.length > 0 && <Line icon="layers-outline" text="Also in this plan" notes={otherParts} />}
      <Line icon="location-outline" text={item.locationText ?? item.city} />
      <Line
        icon="globe-outline"
        text={`${zoneName(item.timeZone)} time`}
        notes={[selected && otherClock(selected, style)]}
      />
      <View style={styles.buttons}>{children}</View>
    </Card>
  );
}

const useStyles = themedStyles(({ colors, space }) => ({
  heading: {
    gap: space.xs,
    paddingBottom: space.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  kind: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  line: { flexDirection: 'row', gap: space.md },
  words: { flex: 1 },
  buttons: { marginTop: space.xs },
}));
