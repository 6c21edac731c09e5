import { Linking, Platform } from 'react-native';
import { openSettings } from 'react-native-permissions';
import type { SystemLinks } from '../systemLinks';

const subscriptionsUrl =
  Platform.OS === 'ios'
    ? 'https://apps.apple.com/account/subscriptions'
    : 'https://play.google.com/store/account/subscriptions';

export const systemLinks: SystemLinks = {
  openAppSettings: () => openSettings('application'),
  openSubscriptions: () => Linking.openURL(subscriptionsUrl),
  openUrl: url => Linking.openURL(url),
};
