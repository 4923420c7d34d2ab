import { View } from 'react-native';
import { themedStyles } from '../../theme';
import { Text } from './Text';

function initialsOf(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  // Spreading keeps an emoji or a rare character whole.
  return words.map((word) => [...word][0]?.toUpperCase()).join('');
}

export function Avatar({ name, size = 44 }: { name: string; size?: number }) {
  const styles = useStyles();
  const lettering = { fontSize: size * 0.38, lineHeight: size * 0.5 };
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size }]}>
      <Text variant="subheading" color="accent" allowFontScaling={false} style={lettering}>
        {initialsOf(name)}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius }) => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.tint,
  },
}));
