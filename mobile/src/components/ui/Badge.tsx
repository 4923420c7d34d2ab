import { View } from 'react-native';
import { themedStyles, TONES, useTheme, type Tone } from '../../theme';
import { Text } from './Text';

export function Badge({ label, tone = 'neutral' }: { label: string; tone?: Tone }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { ink, fill } = TONES[tone];
  return (
    <View style={styles.hug}>
      <View style={[styles.badge, { backgroundColor: colors[fill] }]}>
        <Text variant="tiny" color={ink} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ space, radius }) => ({
  // Keeps the badge as wide as its text inside a column too.
  hug: { flexDirection: 'row' },
  badge: { paddingHorizontal: space.sm, paddingVertical: 3, borderRadius: radius.sm },
  label: { fontWeight: '800', letterSpacing: 0.4, textTransform: 'uppercase' },
}));
