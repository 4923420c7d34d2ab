import Ionicons from '@expo/vector-icons/Ionicons';
import { useTheme, type ColorName } from '../../theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decoration: the text or label beside it carries the meaning. */
export function Icon({ name, size = 20, color = 'supporting' }: Props) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
