import './setUpPlatform';
import { createRoot } from 'react-dom/client';
import appConfig from '../../app.json';
import { AppRoot } from '../../src/app/AppRoot';
import type { AppDependencies } from '../../src/platform/dependencies';
import { applyScenarios } from '../devControls';
import { createFakeBilling } from '../fakeBilling';
import { createDeviceConditions } from '../standIns/deviceConditions';
import { createFakeCamera } from '../standIns/fakeCamera';
import { createFakeDialogs } from '../standIns/fakeDialogs';
import { createFakeNetwork } from '../standIns/fakeNetwork';
import { createFakeReminders } from '../standIns/fakeReminders';
import {
  browserFileSharing,
  browserSystemLinks,
  BrowserTimePicker,
  createBrowserStorage,
} from './browserStandIns';
import {
  browserPhotoLibrary,
  createSampleSelector,
} from './camera/browserPhotos';
import { conditionScenarios } from './conditionScenarios';
import { simulateFontScale } from './simulateFontScale';

const BILLING_LATENCY_MS = 300;

const storage = createBrowserStorage('app');
const billing = createFakeBilling(
  createBrowserStorage('appStore'),
  BILLING_LATENCY_MS,
);
const conditions = createDeviceConditions();
const dialogs = createFakeDialogs();
const reminders = createFakeReminders(conditions);
const { camera } = createFakeCamera(conditions);
const pointCameraAt = createSampleSelector(camera);
window.previewDevice = { billing, conditions, reminders, pointCameraAt };
void pointCameraAt('Skincare label');

const url = new URL(location.href);
const scenarioNames = url.searchParams.get('scenario')?.split(',');
if (scenarioNames) {
  scenarioNames.forEach(name =>
    conditions.setState(conditionScenarios[name] ?? {}),
  );
  applyScenarios(
    scenarioNames.filter(name => !(name in conditionScenarios)),
    storage,
    billing,
  );
  // Without the parameter, a reload is a restart that keeps the stored data.
  url.searchParams.delete('scenario');
  history.replaceState(null, '', url);
}

const fontScale = Number(url.searchParams.get('fontScale') ?? 1);
if (fontScale !== 1) {
  simulateFontScale(fontScale);
}

const dependencies: AppDependencies = {
  apiBaseUrl: `${location.origin}/api`,
  appVersion: appConfig.version,
  billing,
  camera,
  dialogs,
  fileSharing: browserFileSharing,
  photoLibrary: browserPhotoLibrary,
  reminders,
  storage,
  systemLinks: browserSystemLinks,
  TimePicker: BrowserTimePicker,
  createDeviceId: () => crypto.randomUUID(),
  hideSplashScreen: () => {},
  ...createFakeNetwork(conditions, request => fetch(request)),
};

createRoot(document.getElementById('root')!).render(
  <>
    <AppRoot dependencies={dependencies} />
    <dialogs.Host />
  </>,
);
