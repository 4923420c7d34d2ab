import { View } from 'react-native';
import { themedStyles } from '../../theme';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Two to four short choices side by side. More, or longer ones, go in a ChipGroup. */
export function Segmented<Value>({ label, options, value, onChange }: Props<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Tappable
            key={option.label}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, chosen && styles.chosen]}
          >
            <Text variant="captionStrong" color={chosen ? 'accent' : 'supporting'} center>
              {option.label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ colors, space, radius }) => ({
  track: {
    flexDirection: 'row',
    padding: 2,
    borderRadius: radius.md + 2,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.inset,
  },
  segment: {
    flex: 1,
    justifyContent: 'center',
    minWidth: 52,
    padding: space.xs,
    borderRadius: radius.md - 1,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.tint },
}));
