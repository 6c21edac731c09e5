import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../theme/dimensions';
import { IconButton } from './IconButton';
import { ThemedText } from './ThemedText';

export interface ScreenHeaderProps {
  title?: string;
  /** Selects the compact header of a pushed screen over a tab's large title. */
  onBack?(): void;
  headerActions?: ReactNode;
}

export function ScreenHeader({
  title,
  onBack,
  headerActions,
}: ScreenHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      {onBack && (
        <IconButton icon={ChevronLeft} label="Back" onPress={onBack} />
      )}
      <View style={styles.title}>
        {title ? (
          <ThemedText
            role="heading"
            variant={onBack ? 'section' : 'title'}
            isCentered={!!onBack}
            style={styles.titleText}
            maxFontSizeMultiplier={1.3}
            // A single word shrinks to fit and does not break across lines.
            numberOfLines={title.includes(' ') ? undefined : 1}
            adjustsFontSizeToFit={!title.includes(' ')}
          >
            {title}
          </ThemedText>
        ) : null}
      </View>
      <View style={styles.actions}>{headerActions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget + spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  title: { flex: 1 },
  titleText: { marginHorizontal: spacing.xs },
  actions: {
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
});
