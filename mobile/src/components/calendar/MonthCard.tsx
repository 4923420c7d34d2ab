import { View } from 'react-native';
import { addMonths, firstDayOf, formatMonth, gridWeeks, monthOf } from '../../lib/month';
import { WEEKDAYS, type CalendarDay, type LocalDate } from '../../lib/shared';
import { themedStyles } from '../../theme';
import { Card, IconButton, Text } from '../ui';
import { DayCell } from './DayCell';
import { DAY_MARK_LABELS, DAY_MARKS, MarkIcon } from './MarkIcon';
import { Swipe } from './Swipe';

interface Props {
  /** The card shows this day's month. */
  selected: LocalDate;
  today: LocalDate;
  days: Record<LocalDate, CalendarDay> | undefined;
  onSelect: (date: LocalDate) => void;
}

export function MonthCard({ selected, today, days, onSelect }: Props) {
  const styles = useStyles();
  const month = monthOf(selected);

  const turn = (step: number) => {
    const next = addMonths(month, step);
    onSelect(next === monthOf(today) ? today : firstDayOf(next));
  };

  return (
    <Card style={styles.card} testID="month">
      <View style={styles.heading}>
        <Text role="heading" aria-live="polite" variant="heading" style={styles.grow}>
          {formatMonth(month)}
        </Text>
        <IconButton icon="chevron-back" label="Previous month" onPress={() => turn(-1)} />
        <IconButton icon="chevron-forward" label="Next month" onPress={() => turn(1)} />
      </View>
      <View aria-hidden style={styles.week}>
        {WEEKDAYS.map((name) => (
          <Text
            key={name}
            variant="tiny"
            color="faint"
            center
            maxFontSizeMultiplier={1.3}
            style={styles.weekday}
          >
            {name.slice(0, 3)}
          </Text>
        ))}
      </View>
      <Swipe onTurn={turn}>
        {/* Each month has its own cells, so that the end of a swipe cannot land on one as a tap. */}
        {gridWeeks(month).map((week, row) => (
          <View key={month + row} style={styles.week}>
            {week.map((date) => (
              <DayCell
                key={date}
                date={date}
                marks={days?.[date]?.marks}
                inMonth={monthOf(date) === month}
                isToday={date === today}
                selected={date === selected}
                onSelect={onSelect}
              />
            ))}
          </View>
        ))}
      </Swipe>
      <View style={styles.legend}>
        {DAY_MARKS.map((mark) => (
          <View key={mark} style={styles.key}>
            <MarkIcon mark={mark} size={8} />
            <Text variant="tiny" color="supporting">
              {DAY_MARK_LABELS[mark]}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = themedStyles(({ colors, space, radius }) => ({
  card: { gap: 0, padding: 0, borderRadius: radius.xl, overflow: 'hidden' },
  heading: { flexDirection: 'row', alignItems: 'center', padding: space.xs, paddingLeft: space.lg },
  grow: { flex: 1 },
  week: { flexDirection: 'row' },
  weekday: { flex: 1, paddingBottom: space.xs, fontWeight: '700', textTransform: 'uppercase' },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    columnGap: space.xs,
    marginTop: space.xs,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
  key: { flexDirection: 'row', alignItems: 'center', gap: 5 },
}));
