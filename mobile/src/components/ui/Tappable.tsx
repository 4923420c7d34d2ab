import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../../theme';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: high enough for a thumb, and dimmed while pressed or disabled. */
export function Tappable({ role = 'button', style, ...rest }: Props) {
  const theme = useTheme();
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [
        { minHeight: theme.touch },
        style,
        pressed && theme.pressed,
        rest.disabled && theme.disabled,
      ]}
      {...rest}
    />
  );
}
