import { View, type ViewProps } from 'react-native';
import { themedStyles } from '../../theme';
import { Tappable } from './Tappable';

interface Props extends ViewProps {
  onPress?: () => void;
  /** With onPress, makes the card one of several choices. */
  selected?: boolean;
}

export function Card({ onPress, selected, style, ...rest }: Props) {
  const styles = useStyles();
  const look = [styles.card, selected && styles.selected, style];
  if (!onPress) return <View style={look} {...rest} />;
  return (
    <Tappable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      onPress={onPress}
      style={look}
      {...rest}
    />
  );
}

const useStyles = themedStyles(({ colors, space, radius }) => ({
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.tint },
}));
