import type { ReactNode } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const TURN_DISTANCE = 60;
/** A flick counts for as far as it would travel in this time. */
const FLICK_SECONDS = 0.1;
const DRAG_SHARE = 0.25;

/** Turns a page on a sideways swipe, and leaves vertical drags to the list around it. */
export function Swipe({ onTurn, children }: { onTurn: (step: 1 | -1) => void; children: ReactNode }) {
  const offset = useSharedValue(0);
  const pan = Gesture.Pan()
    .activeOffsetX([-14, 14])
    .failOffsetY([-14, 14])
    .onUpdate((event) => offset.set(event.translationX * DRAG_SHARE))
    .onEnd((event, finished) => {
      const reach = event.translationX + event.velocityX * FLICK_SECONDS;
      if (finished && Math.abs(reach) > TURN_DISTANCE) {
        scheduleOnRN(onTurn, reach < 0 ? 1 : -1);
        // The new page comes in from the other side.
        offset.set(-offset.get());
      }
      offset.set(withTiming(0, { duration: 180 }));
    });
  const motion = useAnimatedStyle(() => ({
    opacity: 1 - Math.min(Math.abs(offset.get()) / 100, 0.6),
    transform: [{ translateX: offset.get() }],
  }));

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <Animated.View style={motion}>{children}</Animated.View>
    </GestureDetector>
  );
}
