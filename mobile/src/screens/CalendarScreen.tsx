import { useState } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';
import { useMonth, useWholeDay } from '../api/calendar';
import { MonthCard } from '../components/calendar/MonthCard';
import { EntryRow } from '../components/EntryRow';
import {
  Button,
  EmptyState,
  LargeHeader,
  Notice,
  QueryView,
  Skeleton,
  StaleNotice,
  Text,
} from '../components/ui';
import { useDateStyle } from '../hooks/useDateStyle';
import { formatLongDay, monthOf } from '../lib/month';
import { countOf, type LocalDate } from '../lib/shared';
import { themedStyles } from '../theme';

/** Below this width, seven days of 44 points leave no room for the usual margins. */
const NARROW = 344;

export function CalendarScreen() {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const { today } = useDateStyle();
  // Until a day is picked, the selection follows today past midnight.
  const [picked, setPicked] = useState<LocalDate | null>(null);
  const selected = picked ?? today;
  const month = useMonth(monthOf(selected), today);
  const day = useWholeDay(selected, month.data?.[selected]);

  const top = (
    <View style={styles.top}>
      <MonthCard selected={selected} today={today} days={month.data} onSelect={setPicked} />
      <StaleNotice query={month} />
      <View style={styles.dayHeading}>
        <Text role="heading" variant="subheading" style={styles.dayName}>
          {selected === today ? 'Today' : formatLongDay(selected)}
        </Text>
        {day.entries.length > 0 && !day.more && (
          <Text variant="caption" color="supporting">
            {countOf(day.entries.length, 'plan')}
          </Text>
        )}
      </View>
    </View>
  );
  const nothing = (
    <QueryView query={month} skeletonRows={2}>
      {() => (
        <EmptyState
          icon="chatbubble-ellipses-outline"
          title="Nothing scheduled — tell the assistant in Chat."
        />
      )}
    </QueryView>
  );
  const rest = day.loading ? (
    <Skeleton rows={1} />
  ) : (
    <Notice tone="neutral" text={`This day holds more than the ${day.entries.length} plans shown.`} />
  );

  return (
    <View style={styles.screen} testID="calendar">
      <LargeHeader title="Calendar" subtitle={formatLongDay(today)}>
        <Button compact variant="onNavy" label="Today" onPress={() => setPicked(null)} />
      </LargeHeader>
      <FlatList
        data={day.entries}
        keyExtractor={(entry) => entry.itemId + entry.originalStart}
        renderItem={({ item }) => <EntryRow entry={item} />}
        // A change of day remounts every row in the window, which is 21 screens by default.
        windowSize={3}
        ListHeaderComponent={top}
        ListEmptyComponent={nothing}
        ListFooterComponent={day.more ? rest : null}
        contentContainerStyle={[styles.list, width < NARROW && styles.narrow]}
      />
    </View>
  );
}

const useStyles = themedStyles(({ colors, space }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  list: { alignSelf: 'center', width: '100%', maxWidth: 640, gap: space.sm, padding: space.lg },
  narrow: { paddingHorizontal: 5, paddingTop: space.sm },
  top: { gap: space.lg },
  dayHeading: { flexDirection: 'row', alignItems: 'baseline', gap: space.sm, paddingHorizontal: space.xs },
  dayName: { flex: 1 },
}));
