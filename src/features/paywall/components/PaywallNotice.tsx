import Info from 'lucide-react-native/icons/info';
import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { NoticeBanner } from '../../../components/NoticeBanner';
import { spacing } from '../../../theme/dimensions';

interface PaywallNoticeProps {
  message: string;
  onLayout(): void;
}

/** A banner in the layout, because a toast would cover the purchase button. */
export function PaywallNotice({
  message,
  onLayout,
}: PaywallNoticeProps): ReactElement {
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

const styles = StyleSheet.create({
  notice: { marginTop: spacing.sm },
});
