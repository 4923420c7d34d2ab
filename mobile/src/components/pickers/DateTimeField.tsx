import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform, View } from 'react-native';
import { useDateStyle } from '../../hooks/useDateStyle';
import { dateOf, formatDay, formatTime, localOf, timeOf, wallOf } from '../../lib/shared';
import { themedStyles, useTheme } from '../../theme';
import { Icon, Labelled, Tappable, Text } from '../ui';
import { useFieldStyles } from '../ui/Field';
import type { DateTimeFieldProps } from './types';

/** The phone's own picker: a compact control on iOS, a dialog on Android. */
export function DateTimeField({ mode, label, value, onChange, error }: DateTimeFieldProps) {
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const { colors } = useTheme();
  const { clock24, today } = useDateStyle();
  const isDate = mode === 'date';
  const shown = isDate ? formatDay(value, today) : formatTime(value, clock24);

  // The value is a wall-clock time. In UTC, neither the phone's zone nor a clock change can shift it.
  const picker = {
    mode,
    timeZoneName: 'UTC',
    value: new Date(wallOf(isDate ? `${value}T12:00` : `${today}T${value}`)),
    onValueChange: (_event: unknown, picked: Date) => {
      const local = localOf(picked.getTime());
      onChange(isDate ? dateOf(local) : timeOf(local));
    },
  };

  return (
    <Labelled label={label} error={error}>
      {Platform.OS === 'android' ? (
        <Tappable
          aria-label={label}
          aria-valuetext={shown}
          onPress={() => DateTimePickerAndroid.open({ ...picker, is24Hour: clock24, firstDayOfWeek: 1 })}
          style={[fieldStyles.box, styles.line]}
        >
          <Icon name={isDate ? 'calendar-outline' : 'time-outline'} size={18} />
          <Text style={styles.shown}>{shown}</Text>
        </Tappable>
      ) : (
        <View style={styles.line}>
          <DateTimePicker
            {...picker}
            display="compact"
            accentColor={colors.accent}
            accessibilityLabel={label}
          />
        </View>
      )}
    </Labelled>
  );
}

const useStyles = themedStyles(({ space }) => ({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm, minHeight: 48 },
  shown: { flex: 1 },
}));
