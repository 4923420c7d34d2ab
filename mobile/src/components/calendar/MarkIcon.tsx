import { View } from 'react-native';
import { MARK_LABELS } from '../../lib/entry';
import type { CalendarDay } from '../../lib/shared';
import { useTheme } from '../../theme';
import { Icon } from '../ui';

type DayMark = keyof CalendarDay['marks'];

export const DAY_MARK_LABELS: Record<DayMark, string> = { ...MARK_LABELS, condition: 'Weather' };
export const DAY_MARKS = Object.keys(DAY_MARK_LABELS) as DayMark[];

interface Props {
  mark: DayMark;
  size: number;
  testID?: string;
}

/** A coloured dot, or the cloud of a weather check. */
export function MarkIcon({ mark, size, testID }: Props) {
  const { colors } = useTheme();
  if (mark === 'condition') {
    return (
      <View testID={testID}>
        <Icon name="cloud" size={size + 5} color="faint" />
      </View>
    );
  }
  return (
    <View
      testID={testID}
      style={{ width: size, height: size, borderRadius: size, backgroundColor: colors[mark] }}
    />
  );
}
