import { type ReactElement, useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { createThemedStyles } from '../../../theme/createThemedStyles';

const SWEEP_DURATION_MS = 1400;

/** A line that sweeps over its parent. Reanimated stops it under Reduce Motion. */
export function ScanBeam(): ReactElement {
  const styles = useStyles();
  const topPercent = useSharedValue(8);
  useEffect(() => {
    topPercent.set(
      withRepeat(withTiming(92, { duration: SWEEP_DURATION_MS }), -1, true),
    );
  }, [topPercent]);
  const animatedStyle = useAnimatedStyle(() => ({
    top: `${topPercent.get()}%` as const,
  }));
  return <Animated.View style={[styles.beam, animatedStyle]} />;
}

const useStyles = createThemedStyles(colors => ({
  beam: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 3,
    backgroundColor: colors.accent,
    boxShadow: `0 0 24px 4px ${colors.accent}`,
  },
}));
