import { Text as NativeText, type TextProps } from 'react-native';
import { useTheme, type ColorName, type TextVariant } from '../../theme';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  center?: boolean;
}

export function Text({ variant = 'body', color = 'text', center, style, ...rest }: Props) {
  const { type, colors } = useTheme();
  return (
    <NativeText
      style={[type[variant], { color: colors[color] }, center && { textAlign: 'center' }, style]}
      {...rest}
    />
  );
}
