import { randomUUID } from 'node:crypto';
import { TextInput } from 'react-native';
import { createStores } from '../../src/store/createStores';
import { createVersionedStorage } from '../../src/store/versionedStorage';
import { createFakeBilling } from '../fakeBilling';
import { createDeviceConditions } from '../standIns/deviceConditions';
import { createFakeCamera } from '../standIns/fakeCamera';
import { createFakeDialogs } from '../standIns/fakeDialogs';
import { createFakeNetwork } from '../standIns/fakeNetwork';
import { createFakeReminders } from '../standIns/fakeReminders';
import { createMemoryStorage } from '../standIns/memoryStorage';
import { createFakeServer } from './fakeServer';

function TestTimePicker({ accessibilityLabel, value, onChange }) {
  return (
    <TextInput
      aria-label={accessibilityLabel}
      value={value}
      onChangeText={onChange}
    />
  );
}

/** Opens `storage` as a newly launched app would. */
export function openStores(storage = createMemoryStorage()) {
  return createStores(createVersionedStorage(storage, () => {}));
}

export function createTestDependencies({
  handlers,
  conditions: conditionOverrides,
} = {}) {
  const server = createFakeServer(handlers);
  const conditions = createDeviceConditions(conditionOverrides);
  const dependencies = {
    apiBaseUrl: 'http://127.0.0.1',
    appVersion: '1.0.0',
    billing: createFakeBilling(createMemoryStorage()),
    dialogs: createFakeDialogs(),
    fileSharing: {
      shareFile: jest.fn(async () => {}),
      deleteSharedFiles: jest.fn(async () => {}),
    },
    reminders: createFakeReminders(conditions),
    storage: createMemoryStorage(),
    systemLinks: {
      openAppSettings: jest.fn(async () => {}),
      openSubscriptions: jest.fn(async () => {}),
      openUrl: jest.fn(async () => {}),
    },
    TimePicker: TestTimePicker,
    createDeviceId: randomUUID,
    hideSplashScreen: () => {},
    ...createFakeCamera(conditions),
    ...createFakeNetwork(conditions, server.fetch),
  };
  return { dependencies, server, conditions };
}
