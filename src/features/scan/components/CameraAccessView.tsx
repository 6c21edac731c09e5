import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactElement } from 'react';
import { ActionButton } from '../../../components/ActionButton';
import { useServices } from '../../../hooks/useServices';
import type { CameraPermission } from '../../../platform/camera';
import { StatusCard } from './StatusCard';
import { StatusLayout } from './StatusLayout';
import { StatusPicture } from './StatusPicture';

const contentByStatus = {
  undetermined: {
    icon: Camera,
    title: 'Scan any product',
    message:
      'Use your camera on a barcode or an ingredient label. Photos are read, then discarded.',
    actionLabel: 'Continue',
  },
  denied: {
    icon: CameraOff,
    title: 'Camera access is off',
    message:
      'Porelight needs the camera to scan barcodes and read labels. You can turn it on in Settings.',
    actionLabel: 'Open Settings',
  },
  unavailable: {
    icon: CameraOff,
    title: 'No camera available',
    message:
      'We couldn’t start a camera on this device. You can still use a photo of the label.',
    actionLabel: 'Try again',
  },
};

interface CameraAccessViewProps {
  status: Exclude<CameraPermission, 'granted'>;
  isImporting: boolean;
  onRequestAccess(): void;
  onChoosePhoto(): void;
  onBack?(): void;
}

export function CameraAccessView({
  status,
  isImporting,
  onRequestAccess,
  onChoosePhoto,
  onBack,
}: CameraAccessViewProps): ReactElement {
  const { systemLinks } = useServices().platform;
  const { icon, title, message, actionLabel } = contentByStatus[status];
  return (
    <StatusLayout onBack={onBack}>
      <StatusPicture icon={icon} />
      <StatusCard title={title} message={message}>
        <ActionButton
          label={actionLabel}
          onPress={
            status === 'denied'
              ? () => systemLinks.openAppSettings()
              : onRequestAccess
          }
        />
        <ActionButton
          label="Choose a photo"
          icon={ImageIcon}
          variant="secondary"
          isLoading={isImporting}
          onPress={onChoosePhoto}
        />
      </StatusCard>
    </StatusLayout>
  );
}
