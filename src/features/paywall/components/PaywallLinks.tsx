import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import Info from 'lucide-react-native/icons/info';
import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { ActionButton } from '../../../components/ActionButton';
import { NoticeBanner } from '../../../components/NoticeBanner';
import { showToast } from '../../../components/ToastHost';
import { useServices } from '../../../hooks/useServices';
import { saveEntitlement } from '../../../services/entitlementSync';
import { spacing } from '../../../theme/dimensions';
import { STORE_UNAVAILABLE_MESSAGE } from '../billingMessages';

interface RestoreNoticeProps {
  message: string;
  onLayout(): void;
}

/** A banner in the layout, because a toast would cover the purchase button. */
function RestoreNotice({
  message,
  onLayout,
}: RestoreNoticeProps): ReactElement {
  useEffect(
    () => AccessibilityInfo.announceForAccessibility(message),
    [message],
  );
  return (
    <View onLayout={onLayout} style={styles.notice}>
      <NoticeBanner icon={Info} message={message} />
    </View>
  );
}

interface PaywallLinksProps {
  onNoticeLayout(): void;
}

export function PaywallLinks({
  onNoticeLayout,
}: PaywallLinksProps): ReactElement {
  const navigation = useNavigation();
  const { platform, stores } = useServices();
  const restoration = useMutation({
    mutationFn: () => platform.billing.restore(),
    onSuccess(entitlement) {
      if (entitlement.active) {
        saveEntitlement(stores.subscription, entitlement);
        showToast('Your subscription is restored.');
      }
    },
  });
  return (
    <>
      {restoration.isError && (
        <RestoreNotice
          message={STORE_UNAVAILABLE_MESSAGE}
          onLayout={onNoticeLayout}
        />
      )}
      {restoration.data?.active === false && (
        <RestoreNotice
          message="No purchase to restore for this store account."
          onLayout={onNoticeLayout}
        />
      )}
      <View style={styles.links}>
        <ActionButton
          label="Restore purchases"
          variant="plain"
          isCompact
          isLoading={restoration.isPending}
          onPress={() => restoration.mutate()}
        />
        <ActionButton
          label="Privacy"
          variant="plain"
          isCompact
          onPress={() => navigation.navigate('Privacy')}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: spacing.sm },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.lg,
  },
});
