import { Text as NativeText, type TextProps } from 'react-native';
import { useTheme, type ColorName, type TextVariant } from '../../theme';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  center?: boolean;
}

export function Text({ variant = 'body', color = 'text', center, style, ...rest }: Props) {
  const { type, colors } = useTheme();
  // Without minWidth, a browser lets one long word push a row wider than the screen.
  return (
    <NativeText
      style={[type[variant], { color: colors[color], minWidth: 0 }, center && { textAlign: 'center' }, style]}
      {...rest}
    />
  );
}
