import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { ActionButton } from '../../../components/ActionButton';
import { failureContent } from '../failureContent';
import type { ScanFailure } from '../scanMachine';
import { StatusCard } from './StatusCard';
import { StatusLayout } from './StatusLayout';
import { StatusPicture } from './StatusPicture';

interface FailureViewProps {
  failure: ScanFailure;
  photoUri?: string;
  hasCamera: boolean;
  onRetry(): void;
  onDismiss(): void;
  onChoosePhoto(): void;
  onTypeIngredients(): void;
}

export function FailureView({
  failure,
  photoUri,
  hasCamera,
  onRetry,
  onDismiss,
  onChoosePhoto,
  onTypeIngredients,
}: FailureViewProps): ReactElement {
  const { icon, title, message, recovery } = failureContent[failure];
  const recoveryButtons = {
    resend: { icon: RotateCw, label: 'Try again', onPress: onRetry },
    retake: { icon: Camera, label: 'Retake', onPress: onDismiss },
    reselect: {
      icon: ImageIcon,
      label: 'Choose another photo',
      onPress: onChoosePhoto,
    },
  };
  return (
    <StatusLayout onBack={onDismiss}>
      <StatusPicture photoUri={photoUri} icon={icon} />
      <StatusCard title={title} message={message}>
        <ActionButton
          {...recoveryButtons[
            recovery === 'retake' && !hasCamera ? 'reselect' : recovery
          ]}
        />
        <ActionButton
          label="Type ingredients"
          variant="secondary"
          onPress={onTypeIngredients}
        />
      </StatusCard>
    </StatusLayout>
  );
}
