import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing } from '../theme/dimensions';
import { type Tone, toneColorNames } from '../theme/palette';
import { useTheme } from '../theme/useTheme';
import { ThemedText } from './ThemedText';
import { TouchTarget } from './TouchTarget';

interface NoticeBannerProps {
  icon: LucideIcon;
  message: string;
  tone?: Tone;
  /** Replaces the chevron of a pressable banner. */
  actionLabel?: string;
  onPress?(): void;
}

export function NoticeBanner({
  icon: Icon,
  message,
  tone = 'neutral',
  actionLabel,
  onPress,
}: NoticeBannerProps): ReactElement {
  const { colors } = useTheme();
  const { text, tint } = toneColorNames[tone];
  const bannerStyle = [styles.banner, { backgroundColor: colors[tint] }];
  const content = (
    <>
      <Icon size={18} color={colors[text]} />
      <ThemedText
        variant="secondary"
        weight="medium"
        color={text}
        maxFontSizeMultiplier={1.5}
        style={styles.message}
      >
        {message}
      </ThemedText>
    </>
  );
  if (!onPress) {
    return (
      <View accessible role="alert" aria-live="polite" style={bannerStyle}>
        {content}
      </View>
    );
  }
  return (
    <TouchTarget
      label={actionLabel ? `${message} ${actionLabel}` : message}
      onPress={onPress}
      style={[bannerStyle, styles.pressable]}
    >
      {content}
      {actionLabel ? (
        <ThemedText
          variant="secondary"
          weight="semibold"
          color="accent"
          maxFontSizeMultiplier={1.5}
        >
          {actionLabel}
        </ThemedText>
      ) : (
        <ChevronRight size={16} color={colors[text]} />
      )}
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  pressable: { minHeight: sizes.touchTarget },
  message: { flex: 1 },
});
