import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii } from '../../../theme/dimensions';
import { type Tone, toneColorNames } from '../../../theme/palette';
import { useTheme } from '../../../theme/useTheme';

/** A null `tone` keeps the dot's space empty. */
export function DayDot({ tone }: { tone: Tone | null }): ReactElement {
  const { colors } = useTheme();
  const colorName = tone ? toneColorNames[tone].graphic : 'transparent';
  return <View style={[styles.dot, { backgroundColor: colors[colorName] }]} />;
}

const styles = StyleSheet.create({
  dot: { width: 6, height: 6, borderRadius: radii.round },
});
