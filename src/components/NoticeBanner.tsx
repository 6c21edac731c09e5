import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing } from '../theme/dimensions';
import { type Tone, toneColorNames } from '../theme/palette';
import { useLayoutConstraints } from '../theme/useLayoutConstraints';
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
  const { isCompact } = useLayoutConstraints();
  const content = (
    <>
      <Icon size={18} color={colors[text]} />
      <View style={[styles.texts, !isCompact && styles.inlineTexts]}>
        <ThemedText
          variant="secondary"
          weight="medium"
          color={text}
          maxFontSizeMultiplier={1.5}
          style={!isCompact && styles.inlineMessage}
        >
          {message}
        </ThemedText>
        {onPress && actionLabel ? (
          <ThemedText
            variant="secondary"
            weight="semibold"
            color="accent"
            maxFontSizeMultiplier={1.5}
          >
            {actionLabel}
          </ThemedText>
        ) : null}
      </View>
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
      {!actionLabel && <ChevronRight size={16} color={colors[text]} />}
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
  texts: { flex: 1, rowGap: spacing.xxs, columnGap: 10 },
  inlineTexts: { flexDirection: 'row', alignItems: 'center' },
  inlineMessage: { flex: 1 },
});
