import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ActionButton } from '../../../components/ActionButton';
import { BrandMark } from '../../../components/BrandMark';
import { SurfaceCard } from '../../../components/SurfaceCard';
import { ThemedText } from '../../../components/ThemedText';
import { showToast } from '../../../components/ToastHost';
import { formatEntitlementStatus } from '../../../domain/subscription/entitlement';
import { useServices } from '../../../hooks/useServices';
import { useSubscription } from '../../../hooks/useSubscription';
import { useToday } from '../../../hooks/useToday';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { radii, spacing } from '../../../theme/dimensions';
import { useLayoutConstraints } from '../../../theme/useLayoutConstraints';
import { useTheme } from '../../../theme/useTheme';

export function SubscriptionCard(): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { isCompact } = useLayoutConstraints();
  const navigation = useNavigation();
  const { systemLinks } = useServices().platform;
  const { entitlement, hasAccess } = useSubscription();
  // The count of remaining days changes at midnight.
  useToday();
  const planName =
    entitlement.plan === 'monthly' ? 'Monthly plan' : 'Yearly plan';
  return (
    <SurfaceCard tone="accent" style={styles.card}>
      <View style={styles.mark}>
        <BrandMark size={26} color={colors.onAccent} />
      </View>
      <View style={styles.texts}>
        <ThemedText weight="semibold">
          {hasAccess ? planName : 'Not subscribed'}
        </ThemedText>
        <ThemedText variant="secondary" color="mutedText">
          {formatEntitlementStatus(entitlement, new Date())}
        </ThemedText>
      </View>
      <ActionButton
        label={hasAccess ? 'Manage' : 'See plans'}
        variant="secondary"
        isCompact
        style={[styles.button, isCompact && styles.fullWidthButton]}
        onPress={() =>
          hasAccess
            ? systemLinks
                .openSubscriptions()
                .catch(() =>
                  showToast('Couldn’t open the store. Please try again.'),
                )
            : navigation.navigate('Tabs', { screen: 'Scan' })
        }
      />
    </SurfaceCard>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
  },
  mark: {
    padding: 7,
    borderRadius: radii.tile,
    backgroundColor: colors.accent,
  },
  texts: { flex: 1 },
  button: { paddingHorizontal: 14 },
  fullWidthButton: { width: '100%' },
}));
