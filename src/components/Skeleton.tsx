import { type ReactElement, useEffect } from 'react';
import { type DimensionValue, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radii, sizes, spacing } from '../theme/dimensions';
import { useLayoutConstraints } from '../theme/useLayoutConstraints';
import { RowGroup } from './RowGroup';

const PULSE_DURATION_MS = 700;

interface SkeletonBlockProps {
  width: DimensionValue;
  height: number;
}

export function SkeletonBlock({
  width,
  height,
}: SkeletonBlockProps): ReactElement {
  const styles = useStyles();
  // Under Reduce Motion a repeating animation stays at its initial value.
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true),
    );
  }, [opacity]);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View style={[styles.block, { width, height }, animatedStyle]} />
  );
}

interface SkeletonRowsProps {
  /** Tells screen readers what is loading. */
  label: string;
  rowCount: number;
}

export function SkeletonRows({
  label,
  rowCount,
}: SkeletonRowsProps): ReactElement {
  const styles = useStyles();
  const { isCompact } = useLayoutConstraints();
  return (
    <View accessible role="progressbar" aria-label={label}>
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            {!isCompact && (
              <SkeletonBlock width={sizes.iconTile} height={sizes.iconTile} />
            )}
            <View style={styles.texts}>
              <SkeletonBlock width={index % 2 ? '60%' : '80%'} height={14} />
              <SkeletonBlock width="40%" height={11} />
            </View>
            <SkeletonBlock width={44} height={28} />
          </View>
        ))}
      </RowGroup>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  block: { borderRadius: radii.tile, backgroundColor: colors.fill },
  row: {
    minHeight: 62,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 11,
  },
  texts: { flex: 1, gap: spacing.sm },
}));
