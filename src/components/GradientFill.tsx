import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

interface GradientFillProps {
  color: string;
  direction: 'diagonal' | 'vertical';
}

/** Fills its parent with `color`, fading to transparent from the top left. */
export function GradientFill({
  color,
  direction,
}: GradientFillProps): ReactElement {
  const gradientId = useId();
  const isDiagonal = direction === 'diagonal';
  return (
    <View style={styles.fill} aria-hidden>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient
            id={gradientId}
            x1={0}
            y1={0}
            x2={isDiagonal ? 0.7 : 0}
            y2={isDiagonal ? 0.5 : 0.6}
          >
            <Stop offset={0} stopColor={color} stopOpacity={1} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
