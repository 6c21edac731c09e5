import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { durationsMs } from '../theme/dimensions';
import { toneColorNames } from '../theme/palette';
import { useTheme } from '../theme/useTheme';
import { formatScoreLabel, getScoreAppearance } from './scoreAppearance';
import { ThemedText } from './ThemedText';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const MIN_SIZE_WITH_CAPTION = 96;

interface ScoreRingProps {
  /** Null for an unrated product. */
  score: number | null;
  size: number;
}

export function ScoreRing({ score, size }: ScoreRingProps): ReactElement {
  const { colors } = useTheme();
  const { graphic } = toneColorNames[getScoreAppearance(score).tone];
  const strokeWidth = Math.round(size / 10);
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const fontSize = Math.round(size * 0.35);
  const circleProps = {
    cx: size / 2,
    cy: size / 2,
    r: radius,
    fill: 'none',
    stroke: colors[graphic],
    strokeWidth,
  };

  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(
      withTiming((score ?? 0) / 100, { duration: durationsMs.ring }),
    );
  }, [progress, score]);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - progress.get()),
  }));

  return (
    <View
      accessible
      role="img"
      aria-label={formatScoreLabel(score)}
      style={[styles.container, { width: size, height: size }]}
    >
      <Svg width={size} height={size} style={styles.ring}>
        <Circle {...circleProps} strokeOpacity={score === null ? 0.5 : 0.16} />
        <AnimatedCircle
          {...circleProps}
          strokeLinecap="round"
          strokeDasharray={circumference}
          animatedProps={animatedProps}
        />
      </Svg>
      <ThemedText
        variant="title"
        color={score === null ? 'mutedText' : 'text'}
        maxFontSizeMultiplier={1}
        style={{ fontSize, lineHeight: Math.round(fontSize * 1.15) }}
      >
        {score ?? '?'}
      </ThemedText>
      {score !== null && size >= MIN_SIZE_WITH_CAPTION && (
        <ThemedText
          variant="caption"
          color="mutedText"
          maxFontSizeMultiplier={1}
        >
          out of 100
        </ThemedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
