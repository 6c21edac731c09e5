import Camera from 'lucide-react-native/icons/camera';
import Search from 'lucide-react-native/icons/search';
import Server from 'lucide-react-native/icons/server';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { EmptyState } from '../../../components/EmptyState';
import { ScreenLayout } from '../../../components/ScreenLayout';
import type { RootScreenProps } from '../../../navigation/routes';
import { type Topic, TopicList } from '../components/TopicList';

const topics: Topic[] = [
  {
    icon: Smartphone,
    label: 'Your log stays on this phone',
    text: 'Entries, Skin Checks and notes are never uploaded or backed up to the cloud. Export them if you want a copy.',
  },
  {
    icon: Camera,
    label: 'Photos are read, then discarded',
    text: 'A label photo goes to our server without its location or other details. It is read in memory and never saved.',
  },
  {
    icon: Search,
    label: 'Searches aren’t recorded',
    text: 'We keep no record of what you search for or scan, or of your internet address.',
  },
  {
    icon: Server,
    label: 'What our server keeps',
    text: 'A random code for this phone, and the products that you type in or change. A scanned label stays on your phone unless you change it.',
  },
  {
    icon: Trash,
    label: 'Delete it whenever you like',
    text: '“Delete all my data” in Settings erases this phone’s data and everything that our server keeps for it.',
  },
];

export function PrivacyScreen({
  navigation,
}: RootScreenProps<'Privacy'>): ReactElement {
  return (
    <ScreenLayout title="Privacy" onBack={navigation.goBack}>
      <EmptyState
        icon={ShieldCheck}
        title="We don’t know who you are"
        message="No name, no email and no adverts or trackers. Nothing in Porelight is linked to your identity."
      />
      <TopicList topics={topics} />
    </ScreenLayout>
  );
}
