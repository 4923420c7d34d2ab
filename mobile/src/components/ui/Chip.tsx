import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  label: string;
  onPress: () => void;
  /** Makes the chip one of several choices. Without it the chip is an action, such as a quick reply. */
  selected?: boolean;
  /** Where several can be selected at once. */
  role?: 'checkbox';
  /** The whole word, where the label is shortened. */
  'aria-label'?: string;
  icon?: IconName;
  disabled?: boolean;
  testID?: string;
}

export function Chip({ label, selected, icon, ...rest }: Props) {
  const styles = useStyles();
  const resting = selected === false;
  const ink = resting ? 'supporting' : 'accent';
  return (
    <Tappable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      style={[styles.chip, resting && styles.resting]}
      {...rest}
    >
      {icon && <Icon name={icon} size={16} color={ink} />}
      <Text variant="captionStrong" color={ink} style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

/** Wraps chips onto as many lines as they need. `label` names a group of choices. */
export function ChipGroup({ label, children }: { label?: string; children: ReactNode }) {
  const styles = useStyles();
  return (
    <View role={label ? 'radiogroup' : undefined} aria-label={label} style={styles.group}>
      {children}
    </View>
  );
}

const useStyles = themedStyles(({ colors, space, radius, touch }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: touch,
    maxWidth: '100%',
    paddingHorizontal: 11,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    borderWidth: 1.5,
    borderColor: colors.accent,
    backgroundColor: colors.tint,
  },
  resting: { borderColor: colors.outline, backgroundColor: colors.inset },
  label: { flexShrink: 1 },
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
}));
