import { type ReactElement, useRef, useState } from 'react';
import { createRoot } from 'react-dom/client';
import { billingActions } from '../devControls';
import { scenarios } from '../scenarios/scenarios';
import { type CameraSampleName, cameraSamples } from './camera/samples';
import { conditionScenarios } from './conditionScenarios';
import { ControlGroup } from './ControlGroup';

const PHONE_SIZES = {
  small: { width: 320, height: 568 },
  regular: { width: 390, height: 844 },
};

function PreviewFrame(): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [size, setSize] = useState(PHONE_SIZES.regular);
  const getAppWindow = () => frameRef.current!.contentWindow!;
  const getDevice = () => getAppWindow().previewDevice;
  const restartApp = () => getAppWindow().location.reload();

  const cameraControls = Object.keys(cameraSamples).map(name => [
    name,
    () => getDevice().pointCameraAt(name as CameraSampleName),
  ]);
  const billingControls = Object.entries(billingActions).map(
    ([label, applyAction]) => [
      label,
      () => {
        applyAction(getDevice().billing);
        restartApp();
      },
    ],
  );

  return (
    <>
      <iframe
        ref={frameRef}
        title="Porelight"
        src={`app.html${location.search}`}
        {...size}
      />
      <aside>
        <h1>Porelight preview</h1>
        <ControlGroup
          title="Phone"
          actions={{
            'Restart app': restartApp,
            'Go offline': () =>
              getDevice().conditions.setState({ isOnline: false }),
            'Go online': () =>
              getDevice().conditions.setState({ isOnline: true }),
            'Tap the reminder': () => getDevice().reminders.pressReminder(),
            '320 × 568': () => setSize(PHONE_SIZES.small),
            '390 × 844': () => setSize(PHONE_SIZES.regular),
            'Large text': () =>
              getAppWindow().location.assign('app.html?fontScale=2'),
            'Default text': () => getAppWindow().location.assign('app.html'),
          }}
        />
        <ControlGroup
          title="Point the camera at"
          actions={Object.fromEntries(cameraControls)}
        />
        <ControlGroup
          title="Billing"
          actions={Object.fromEntries(billingControls)}
        />
        <fieldset>
          <legend>Scenarios (each replaces the stored data)</legend>
          {Object.keys({ ...scenarios, ...conditionScenarios }).map(name => (
            <a key={name} href={`?scenario=${name}`}>
              {name}
            </a>
          ))}
        </fieldset>
      </aside>
    </>
  );
}

createRoot(document.getElementById('root')!).render(<PreviewFrame />);
