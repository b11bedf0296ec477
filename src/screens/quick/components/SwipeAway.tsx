import type { PropsWithChildren, ReactElement } from 'react';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useReducedMotion, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const SLOP = 12;
const FAR_ENOUGH = 72;
const FAST_ENOUGH = 700;

/** Follows a sideways drag, and calls `onSwipe` after a long or quick one. Scrolling up and down passes through. */
export function SwipeAway({ onSwipe, children }: PropsWithChildren<{ onSwipe: () => void }>): ReactElement {
  const offset = useSharedValue(0);
  const isStill = useReducedMotion();
  const pan = usePanGesture({
    activeOffsetX: [-SLOP, SLOP],
    failOffsetY: [-SLOP * 2, SLOP * 2],
    onUpdate: ({ translationX }) => {
      'worklet';
      if (!isStill) offset.set(translationX);
    },
    onDeactivate: ({ translationX, velocityX, canceled }) => {
      'worklet';
      offset.set(withTiming(0, { duration: 150 }));
      if (!canceled && (Math.abs(translationX) > FAR_ENOUGH || Math.abs(velocityX) > FAST_ENOUGH))
        scheduleOnRN(onSwipe);
    },
  });
  const style = useAnimatedStyle(() => ({ flex: 1, transform: [{ translateX: offset.get() }] }));
  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <Animated.View style={style}>{children}</Animated.View>
    </GestureDetector>
  );
}
