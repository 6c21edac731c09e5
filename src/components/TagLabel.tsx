import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../theme/dimensions';
import { type Tone, toneColorNames } from '../theme/palette';
import { useTheme } from '../theme/useTheme';
import { ThemedText } from './ThemedText';

export function TagLabel({
  label,
  tone = 'neutral',
}: {
  label: string;
  tone?: Tone;
}): ReactElement {
  const { colors } = useTheme();
  const { text, tint } = toneColorNames[tone];
  return (
    <View style={[styles.tag, { backgroundColor: colors[tint] }]}>
      <ThemedText variant="tag" color={text} maxFontSizeMultiplier={1.5}>
        {label}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    paddingHorizontal: 6,
    paddingVertical: spacing.xxs,
    borderRadius: radii.tag,
    flexShrink: 1,
  },
});
