import { memo } from 'react';
import { View } from 'react-native';
import { dayNumber, formatLongDay } from '../../lib/month';
import type { CalendarDay, LocalDate } from '../../lib/shared';
import { themedStyles, type ColorName } from '../../theme';
import { Tappable, Text } from '../ui';
import { DAY_MARK_LABELS, DAY_MARKS, MarkIcon } from './MarkIcon';

interface Props {
  date: LocalDate;
  marks: CalendarDay['marks'] | undefined;
  inMonth: boolean;
  isToday: boolean;
  selected: boolean;
  onSelect: (date: LocalDate) => void;
}

function inkOf({ selected, isToday, inMonth }: Props): ColorName {
  if (selected) return 'onAccent';
  if (isToday) return 'accent';
  return inMonth ? 'text' : 'faint';
}

export const DayCell = memo(function DayCell(props: Props) {
  const { date, marks, inMonth, isToday, selected, onSelect } = props;
  const styles = useStyles();
  const shown = DAY_MARKS.filter((mark) => marks?.[mark]);
  const spoken = [
    formatLongDay(date),
    isToday && 'today',
    selected && 'selected',
    ...shown.map((mark) => DAY_MARK_LABELS[mark]),
  ];
  return (
    <Tappable
      aria-label={spoken.filter(Boolean).join(', ')}
      onPress={() => onSelect(date)}
      style={styles.cell}
      testID={`day-${date}`}
    >
      <View style={[styles.disc, isToday && styles.today, selected && styles.selected]}>
        <Text variant={inMonth ? 'strong' : 'caption'} color={inkOf(props)} maxFontSizeMultiplier={1.4}>
          {dayNumber(date)}
        </Text>
      </View>
      <View style={[styles.marks, !inMonth && styles.outside]}>
        {shown.map((mark) => (
          <MarkIcon key={mark} mark={mark} size={6} testID={`dot-${mark}`} />
        ))}
      </View>
    </Tappable>
  );
});

const useStyles = themedStyles(({ colors }) => ({
  cell: { flex: 1, alignItems: 'center', paddingTop: 4, paddingBottom: 4 },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 30,
    height: 30,
    borderRadius: 15,
    backgroundColor: colors.card,
  },
  today: { backgroundColor: colors.tint },
  selected: { backgroundColor: colors.accent },
  marks: { flexDirection: 'row', alignItems: 'center', gap: 2, height: 12 },
  outside: { opacity: 0.5 },
}));
