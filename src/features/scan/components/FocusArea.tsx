import { type ReactElement, type ReactNode, useState } from 'react';
import {
  type GestureResponderEvent,
  Pressable,
  StyleSheet,
} from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import type { Point } from '../../../platform/camera';
import { radii } from '../../../theme/dimensions';
import { cameraColors } from '../cameraColors';

const RING_SIZE = 64;
const RING_DURATION_MS = 900;

interface FocusAreaProps {
  onFocusAt(point: Point): void;
  children: ReactNode;
}

/** Fills the window, and marks the point of each tap with a fading ring. */
export function FocusArea({
  onFocusAt,
  children,
}: FocusAreaProps): ReactElement {
  const [ringPosition, setRingPosition] = useState({ left: 0, top: 0 });
  const opacity = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  function handlePress({
    nativeEvent: { pageX, pageY },
  }: GestureResponderEvent) {
    onFocusAt({ x: pageX, y: pageY });
    setRingPosition({
      left: pageX - RING_SIZE / 2,
      top: pageY - RING_SIZE / 2,
    });
    opacity.set(
      withSequence(
        // A fade has no motion, and skipping it would hide the ring.
        ReduceMotion.Never,
        withTiming(1, { duration: 0 }),
        withTiming(0, { duration: RING_DURATION_MS }),
      ),
    );
  }

  return (
    <Pressable
      testID="camera-focus-area"
      accessible={false}
      tabIndex={-1}
      onPress={handlePress}
      style={StyleSheet.absoluteFill}
    >
      {children}
      <Animated.View style={[styles.ring, ringPosition, animatedStyle]} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  ring: {
    position: 'absolute',
    width: RING_SIZE,
    height: RING_SIZE,
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: cameraColors.content,
    boxShadow: `0 0 4px ${cameraColors.scrim}`,
    pointerEvents: 'none',
  },
});
