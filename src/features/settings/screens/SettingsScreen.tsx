import BookOpen from 'lucide-react-native/icons/book-open';
import Database from 'lucide-react-native/icons/database';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { ActionRow } from '../../../components/ActionRow';
import { RowGroup } from '../../../components/RowGroup';
import { ScreenLayout } from '../../../components/ScreenLayout';
import { SectionHeader } from '../../../components/SectionHeader';
import { ThemedText } from '../../../components/ThemedText';
import { showToast } from '../../../components/ToastHost';
import { useRestorePurchases } from '../../../hooks/useRestorePurchases';
import { useServices } from '../../../hooks/useServices';
import type { TabScreenProps } from '../../../navigation/routes';
import { ReminderSection } from '../components/ReminderSection';
import { SubscriptionCard } from '../components/SubscriptionCard';
import { useDeleteAllData } from '../hooks/useDeleteAllData';
import { useExportDiary } from '../hooks/useExportDiary';

export function SettingsScreen({
  navigation,
}: TabScreenProps<'Settings'>): ReactElement {
  const { appVersion } = useServices().platform;
  const { restorePurchases, isRestoring } = useRestorePurchases(showToast);
  const { exportDiary, isExporting } = useExportDiary();
  const deleteAllData = useDeleteAllData();
  return (
    <ScreenLayout title="Settings">
      <SubscriptionCard />
      <RowGroup>
        <ActionRow
          icon={RotateCcw}
          title="Restore purchases"
          isLoading={isRestoring}
          onPress={restorePurchases}
        />
      </RowGroup>
      <ReminderSection />
      <SectionHeader title="Your data" />
      <RowGroup>
        <ActionRow
          icon={Share}
          title="Export log as CSV"
          isLoading={isExporting}
          onPress={exportDiary}
        />
        <ActionRow
          icon={ShieldCheck}
          title="Privacy"
          onPress={() => navigation.navigate('Privacy')}
        />
        <ActionRow
          icon={Trash}
          title="Delete all my data"
          isDestructive
          onPress={() => {
            void deleteAllData();
          }}
        />
      </RowGroup>
      <SectionHeader title="About" />
      <RowGroup>
        <ActionRow
          icon={BookOpen}
          title="How scores work"
          onPress={() => navigation.navigate('HowScoresWork')}
        />
        <ActionRow
          icon={Database}
          title="Data credits"
          onPress={() => navigation.navigate('DataCredits')}
        />
      </RowGroup>
      <ThemedText variant="caption" color="mutedText" isCentered>
        Porelight {appVersion}
      </ThemedText>
    </ScreenLayout>
  );
}
