import { themedStyles, useTheme, type ColorName } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

type Variant = 'plain' | 'primary' | 'danger' | 'onNavy';

const LOOKS: Record<Variant, { ink: ColorName; fill?: ColorName }> = {
  plain: { ink: 'supporting' },
  primary: { ink: 'onAction', fill: 'action' },
  danger: { ink: 'danger' },
  onNavy: { ink: 'onNavy', fill: 'navyButton' },
};

interface Props {
  icon: IconName;
  /** What screen readers say. */
  label: string;
  onPress: () => void;
  variant?: Variant;
  disabled?: boolean;
  testID?: string;
}

export function IconButton({ icon, label, variant = 'plain', ...rest }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { ink, fill } = LOOKS[variant];
  return (
    <Tappable aria-label={label} style={[styles.disc, fill && { backgroundColor: colors[fill] }]} {...rest}>
      <Icon name={icon} size={22} color={ink} />
    </Tappable>
  );
}

const useStyles = themedStyles(({ radius, touch }) => ({
  disc: {
    width: touch,
    height: touch,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
