import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles, useTheme } from '../../theme';
import { Text } from './Text';

interface Props {
  title: string;
  subtitle?: string;
  /** Buttons of the "onNavy" variant. */
  children?: ReactNode;
}

/** The top of a tab's screen. It reaches under the status bar. */
export function LargeHeader({ title, subtitle, children }: Props) {
  const styles = useStyles();
  const { colors, space } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <LinearGradient
      colors={[colors.gradientStart, colors.gradientEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.header, { paddingTop: insets.top + space.md }]}
    >
      <View style={styles.words}>
        <Text role="heading" variant="title" color="onNavy">
          {title}
        </Text>
        {subtitle ? (
          <Text variant="captionStrong" color="onNavySoft" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {children}
    </LinearGradient>
  );
}

const useStyles = themedStyles(({ space }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingBottom: 14,
  },
  words: { flex: 1, justifyContent: 'center', minHeight: 48 },
}));
