import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../../components/ActionButton';
import { useRestorePurchases } from '../../../hooks/useRestorePurchases';
import { spacing } from '../../../theme/dimensions';

interface PaywallLinksProps {
  /** Receives null when a restore starts, and a message when it fails. */
  onNoticeChange(message: string | null): void;
}

export function PaywallLinks({
  onNoticeChange,
}: PaywallLinksProps): ReactElement {
  const navigation = useNavigation();
  const { restorePurchases, isRestoring } = useRestorePurchases(onNoticeChange);
  return (
    <View style={styles.links}>
      <ActionButton
        label="Restore purchases"
        variant="plain"
        isCompact
        isLoading={isRestoring}
        onPress={() => {
          onNoticeChange(null);
          restorePurchases();
        }}
      />
      <ActionButton
        label="Privacy"
        variant="plain"
        isCompact
        onPress={() => navigation.navigate('Privacy')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.lg,
  },
});
