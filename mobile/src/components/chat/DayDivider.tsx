import { format } from 'date-fns/format';
import { View } from 'react-native';
import { addDays, formatDay, type LocalDate } from '../../lib/shared';
import { useDevice } from '../../stores/device';
import { themedStyles } from '../../theme';
import { Text } from '../ui';

/** Like the times on messages, it follows the phone's zone. */
export function DayDivider({ date }: { date: LocalDate }) {
  const styles = useStyles();
  const today = useDevice(({ minute }) => format(minute, 'yyyy-MM-dd'));
  const names = { [today]: 'Today', [addDays(today, -1)]: 'Yesterday' };
  return (
    <View style={styles.pill}>
      <Text variant="captionStrong" color="supporting">
        {names[date] ?? formatDay(date, today)}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ colors, space, radius }) => ({
  pill: {
    alignSelf: 'center',
    marginVertical: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
  },
}));
