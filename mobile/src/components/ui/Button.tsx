import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { themedStyles, useTheme, type ColorName } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

type Variant = 'primary' | 'secondary' | 'danger' | 'plain' | 'onNavy';

const LOOKS: Record<Variant, { ink: ColorName; fill?: ColorName }> = {
  primary: { ink: 'onAction', fill: 'action' },
  secondary: { ink: 'accent', fill: 'tint' },
  danger: { ink: 'danger', fill: 'dangerFill' },
  plain: { ink: 'accent' },
  onNavy: { ink: 'onNavy', fill: 'navyButton' },
};

/** What an empty state or a notice offers to do. */
export interface Action {
  label: string;
  onPress: () => void;
}

interface Props extends Action {
  variant?: Variant;
  icon?: IconName;
  compact?: boolean;
  /** Shows a spinner and takes no more taps. */
  busy?: boolean;
  disabled?: boolean;
  /** For screen readers, where the label alone does not say what it acts on. */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Button({ label, variant = 'primary', icon, compact, busy, disabled, style, ...rest }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { ink, fill } = LOOKS[variant];
  return (
    <Tappable
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.button, compact && styles.compact, fill && { backgroundColor: colors[fill] }, style]}
      {...rest}
    >
      {busy && <ActivityIndicator aria-hidden size="small" color={colors[ink]} />}
      {icon && !busy && <Icon name={icon} size={18} color={ink} />}
      <Text variant={compact ? 'strong' : 'subheading'} color={ink} center style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

const useStyles = themedStyles(({ space, radius, touch }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: 52,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
    borderRadius: radius.lg,
  },
  compact: { minHeight: touch, paddingHorizontal: 14, gap: 6, borderRadius: radius.md },
  label: { flexShrink: 1 },
}));
