import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radii, spacing } from '../theme/dimensions';
import { useLayoutConstraints } from '../theme/useLayoutConstraints';
import { useTheme } from '../theme/useTheme';
import { SurfaceCard } from './SurfaceCard';
import { ThemedText } from './ThemedText';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  /** The next step, usually one or two buttons. */
  children?: ReactNode;
}

export function EmptyState({
  icon: Icon,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { isShort } = useLayoutConstraints();
  return (
    <SurfaceCard style={[styles.card, isShort && styles.shortCard]}>
      {!isShort && (
        <View style={styles.circle} aria-hidden>
          <View style={styles.tile}>
            <Icon size={32} color={colors.accent} />
          </View>
        </View>
      )}
      <ThemedText role="heading" variant="heading" isCentered>
        {title}
      </ThemedText>
      <ThemedText variant="secondary" color="mutedText" isCentered>
        {message}
      </ThemedText>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </SurfaceCard>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { padding: spacing.xl, paddingTop: spacing.xxl, gap: spacing.sm },
  shortCard: { padding: spacing.lg, paddingTop: spacing.xl },
  circle: {
    width: 108,
    height: 108,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.accentTint,
  },
  tile: {
    padding: 18,
    borderRadius: radii.card,
    backgroundColor: colors.raisedSurface,
    boxShadow: `0 6px 16px ${colors.shadow}`,
  },
  actions: { marginTop: spacing.md, gap: spacing.sm },
}));
