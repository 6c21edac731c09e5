import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import { type ReactElement, useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { ActionButton } from '../../../components/ActionButton';
import { NoticeBanner } from '../../../components/NoticeBanner';
import { useRestorePurchases } from '../../../hooks/useRestorePurchases';
import { spacing } from '../../../theme/dimensions';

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
  const [failureMessage, setFailureMessage] = useState<string | null>(null);
  const { restorePurchases, isRestoring } =
    useRestorePurchases(setFailureMessage);
  return (
    <>
      {failureMessage && !isRestoring && (
        <RestoreNotice message={failureMessage} onLayout={onNoticeLayout} />
      )}
      <View style={styles.links}>
        <ActionButton
          label="Restore purchases"
          variant="plain"
          isCompact
          isLoading={isRestoring}
          onPress={restorePurchases}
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
