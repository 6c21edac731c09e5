import type { ReactElement, ReactNode } from 'react';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';
import { spacing } from '../theme/dimensions';
import { useLayoutConstraints } from '../theme/useLayoutConstraints';
import { ThemedText } from './ThemedText';
import { TouchTarget } from './TouchTarget';

export interface ListRowProps extends Pick<
  AccessibilityProps,
  'accessibilityActions' | 'onAccessibilityAction'
> {
  title: string;
  /** Replaces the plain title, for example to highlight words. */
  titleContent?: ReactNode;
  subtitle?: string;
  /** Shown beside the title, or under it when the title is long. */
  tag?: ReactNode;
  leading?: ReactNode;
  /** Like `leading`, but hidden when the text needs its width. */
  decoration?: ReactNode;
  trailing?: ReactNode;
  /** Read after the title and subtitle, for what `tag` and `trailing` show. */
  accessibilityDetail?: string;
  onPress?(): void;
}

export function ListRow({
  title,
  titleContent,
  subtitle,
  tag,
  leading,
  decoration,
  trailing,
  accessibilityDetail,
  onPress,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const { isCompact } = useLayoutConstraints();
  const content = (
    <>
      {leading}
      {!isCompact && decoration}
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <View style={styles.title}>
            {titleContent ?? <ThemedText weight="semibold">{title}</ThemedText>}
          </View>
          {tag}
        </View>
        {subtitle ? (
          <ThemedText variant="secondary" color="mutedText">
            {subtitle}
          </ThemedText>
        ) : null}
      </View>
      {trailing}
    </>
  );
  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <TouchTarget
      label={[title, subtitle, accessibilityDetail].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
      {...accessibilityProps}
    >
      {content}
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 11,
  },
  texts: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
  },
  title: { flexShrink: 1, maxWidth: '100%' },
});
