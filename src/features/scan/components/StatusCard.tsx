import { type ReactElement, type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { SurfaceCard } from '../../../components/SurfaceCard';
import { ThemedText } from '../../../components/ThemedText';
import { spacing } from '../../../theme/dimensions';

interface StatusCardProps {
  title: string;
  message: string;
  /** The card's buttons. */
  children: ReactNode;
}

export function StatusCard({
  title,
  message,
  children,
}: StatusCardProps): ReactElement {
  useEffect(
    () => AccessibilityInfo.announceForAccessibility(`${title} ${message}`),
    [title, message],
  );
  return (
    <SurfaceCard style={styles.card}>
      <View style={styles.texts}>
        <ThemedText role="heading" variant="heading" isCentered>
          {title}
        </ThemedText>
        <ThemedText variant="secondary" color="mutedText" isCentered>
          {message}
        </ThemedText>
      </View>
      {children}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  texts: { gap: spacing.xs, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
