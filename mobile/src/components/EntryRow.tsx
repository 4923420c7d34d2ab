import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useDateStyle } from '../hooks/useDateStyle';
import { MARK_LABELS, markOf, otherClock } from '../lib/entry';
import { formatDay, formatMinutes, formatTime, timeOf, type Entry } from '../lib/shared';
import { themedStyles, useTheme } from '../theme';
import { Icon, Tappable, Text } from './ui';

interface Props {
  entry: Entry;
  /** For a list that spans several days. */
  withDay?: boolean;
}

/** One occurrence. Tapping it opens Item detail. */
export function EntryRow({ entry, withDay }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const style = useDateStyle();

  const mark = markOf(entry);
  const time = formatTime(timeOf(entry.local), style.clock24);
  const details = [
    withDay && formatDay(entry.local, style.today),
    otherClock(entry, style),
    entry.durationMin && formatMinutes(entry.durationMin),
    entry.locationText,
  ].filter(Boolean);
  const flags = [entry.repeats && 'repeats', entry.hasCondition && 'weather check'].filter(Boolean);

  return (
    <Tappable
      aria-label={[entry.title, time, ...details, MARK_LABELS[mark], ...flags].join(', ')}
      onPress={() =>
        navigation.navigate('ItemDetail', { itemId: entry.itemId, originalStart: entry.originalStart })
      }
      style={styles.row}
      testID="entry"
    >
      <Text variant="captionStrong" color="supporting" style={[styles.time, !style.clock24 && styles.wide]}>
        {time}
      </Text>
      <View style={[styles.rail, { backgroundColor: colors[mark] }]} testID={`entry-${mark}`} />
      <View style={styles.words}>
        <Text variant="strong" numberOfLines={2}>
          {entry.title}
        </Text>
        <Text variant="caption" color="supporting" numberOfLines={2}>
          {details.join(' · ') || MARK_LABELS[mark]}
        </Text>
      </View>
      <View style={styles.flags}>
        {entry.shared && <Icon name="people" size={14} color="shared" />}
        {entry.hasCondition && <Icon name="cloud" size={14} color="faint" />}
        {entry.repeats && <Icon name="repeat" size={14} color="faint" />}
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles(({ colors, space, radius }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: space.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  time: { minWidth: 38, textAlign: 'right', fontVariant: ['tabular-nums'] },
  wide: { minWidth: 60 },
  rail: { alignSelf: 'stretch', width: 4, borderRadius: radius.pill },
  words: { flex: 1, gap: 1 },
  flags: { gap: 1 },
}));
