import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { themedStyles } from '../../theme';
import { useBubbleStyles } from './Bubble';

const BEAT = { duration: 300 };

function Dot({ delay }: { delay: number }) {
  const styles = useStyles();
  const lift = useSharedValue(0);
  useEffect(() => {
    const hop = withSequence(withTiming(1, BEAT), withTiming(0, BEAT), withTiming(0, { duration: 600 }));
    lift.set(withDelay(delay, withRepeat(hop, -1)));
  }, [delay, lift]);
  const motion = useAnimatedStyle(() => ({
    opacity: 0.4 + 0.6 * lift.get(),
    transform: [{ translateY: -4 * lift.get() }],
  }));
  return <Animated.View style={[styles.dot, motion]} />;
}

export function TypingDots() {
  const styles = useStyles();
  const { bubble, reply } = useBubbleStyles();
  return (
    <View accessible role="status" aria-label="Brolly is typing" style={[bubble, reply, styles.dots]}>
      {[0, 200, 400].map((delay) => (
        <Dot key={delay} delay={delay} />
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors, space, radius }) => ({
  dots: { columnGap: space.xs, paddingHorizontal: space.lg, paddingVertical: space.lg },
  dot: { width: 7, height: 7, borderRadius: radius.pill, backgroundColor: colors.supporting },
}));
