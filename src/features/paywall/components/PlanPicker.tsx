import { useNavigation } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../../components/ActionButton';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { SkeletonBlock, SkeletonRows } from '../../../components/Skeleton';
import { SurfaceCard } from '../../../components/SurfaceCard';
import { ThemedText } from '../../../components/ThemedText';
import {
  type PlanId,
  TRIAL_DAY_COUNT,
} from '../../../domain/subscription/entitlement';
import { useServices } from '../../../hooks/useServices';
import { saveEntitlement } from '../../../services/entitlementSync';
import { sizes, spacing } from '../../../theme/dimensions';
import { formatPurchaseError } from '../../../services/billingMessages';
import { formatPlanTerms } from '../formatPlan';
import { PlanOption } from './PlanOption';

const PLAN_ORDER: PlanId[] = ['yearly', 'monthly'];

interface PlanPickerProps {
  /** Receives null when a purchase starts, and a message when it fails. */
  onNoticeChange(message: string | null): void;
}

export function PlanPicker({ onNoticeChange }: PlanPickerProps): ReactElement {
  const navigation = useNavigation();
  const { platform, stores } = useServices();
  const [selectedId, setSelectedId] = useState<PlanId>('yearly');
  // Trial eligibility changes with every purchase, so plans are never cached.
  const plansQuery = useQuery({
    queryKey: ['plans'],
    queryFn: () => platform.billing.getPlans(),
    gcTime: 0,
    staleTime: 0,
  });
  const purchase = useMutation({
    async mutationFn(planId: PlanId) {
      const entitlement = await platform.billing.purchase(planId);
      // Leaving Welcome opens Scan by itself; a locked screen has to navigate.
      if (entitlement.active && stores.subscription.getState().hasSubscribed) {
        navigation.navigate('Tabs', { screen: 'Scan' }, { pop: true });
      }
      saveEntitlement(stores.subscription, entitlement);
    },
    onMutate: () => onNoticeChange(null),
    onError: error => onNoticeChange(formatPurchaseError(error)),
  });

  if (plansQuery.isPending) {
    return (
      <View style={styles.picker}>
        <SkeletonRows label="Loading plans" rowCount={2} />
        <SkeletonBlock width="100%" height={sizes.button} />
        <SkeletonBlock width="100%" height={spacing.lg} />
      </View>
    );
  }

  const plans = PLAN_ORDER.flatMap(
    id => plansQuery.data?.find(plan => plan.id === id) ?? [],
  );
  const selectedPlan = plans.find(plan => plan.id === selectedId) ?? plans[0];
  if (!selectedPlan) {
    return (
      <View style={styles.picker}>
        <SurfaceCard role="alert" isPadded={false}>
          <ListRow
            title="The store isn’t available"
            subtitle="We couldn’t load the plans. Check your connection and try again."
            decoration={<IconTile icon={CloudAlert} />}
          />
        </SurfaceCard>
        <ActionButton
          label="Try again"
          isLoading={plansQuery.isFetching}
          onPress={() => {
            void plansQuery.refetch();
          }}
        />
      </View>
    );
  }

  const purchaseLabel = selectedPlan.isTrialEligible
    ? `Start ${TRIAL_DAY_COUNT}-day free trial`
    : 'Subscribe';
  return (
    <View style={styles.picker}>
      <View role="radiogroup" aria-label="Plan" style={styles.plans}>
        {plans.map(plan => (
          <PlanOption
            key={plan.id}
            plan={plan}
            isSelected={plan === selectedPlan}
            onSelect={() => setSelectedId(plan.id)}
          />
        ))}
      </View>
      <ActionButton
        label={purchase.isPending ? 'Waiting for the store…' : purchaseLabel}
        isLoading={purchase.isPending}
        onPress={() => purchase.mutate(selectedPlan.id)}
      />
      <ThemedText variant="caption" color="mutedText" isCentered>
        {formatPlanTerms(selectedPlan)}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.md },
  plans: { gap: spacing.sm },
});
