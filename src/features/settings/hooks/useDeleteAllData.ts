import { useNavigation } from '@react-navigation/native';
import { showToast } from '../../../components/ToastHost';
import { useServices } from '../../../hooks/useServices';
import { trySave } from '../../../services/trySave';
import { deleteLocalData } from '../../../services/userDataDeletion';

/** Returns a function that asks for confirmation, then deletes the user's data. */
export function useDeleteAllData(): () => Promise<void> {
  const navigation = useNavigation();
  const { platform, stores, queryClient, onlineStatus } = useServices();
  return async () => {
    const answer = await platform.dialogs.showDialog({
      title: 'Delete all your data?',
      message:
        'This erases your log, Skin Checks and products from this phone, and your edits from our server. It can’t be undone, and it doesn’t cancel your subscription.',
      choices: [
        { label: 'Delete everything', value: 'delete', isDestructive: true },
      ],
      cancelLabel: 'Cancel',
    });
    if (
      answer === null ||
      !trySave(() => deleteLocalData(platform.storage, stores))
    ) {
      return;
    }
    queryClient.clear();
    // New routes discard what the other tabs hold, such as typed search text.
    navigation
      .getParent()
      ?.reset({ routes: [{ name: 'Tabs', params: { screen: 'Settings' } }] });
    showToast(
      onlineStatus.getState()
        ? 'Your data is deleted.'
        : 'Deleted from this phone. We’ll clear our server when you’re back online.',
    );
    await Promise.allSettled([
      platform.reminders.cancel(),
      platform.fileSharing.deleteSharedFiles(),
    ]);
  };
}
