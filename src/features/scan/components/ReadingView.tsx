import { type ReactElement, useEffect, useState } from 'react';
import { ActionButton } from '../../../components/ActionButton';
import { ScanBeam } from './ScanBeam';
import { StatusCard } from './StatusCard';
import { StatusLayout } from './StatusLayout';
import { StatusPicture } from './StatusPicture';

export const SLOW_READING_MS = 8000;

interface ReadingViewProps {
  photoUri: string;
  onCancel(): void;
}

export function ReadingView({
  photoUri,
  onCancel,
}: ReadingViewProps): ReactElement {
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), SLOW_READING_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <StatusLayout>
      <StatusPicture photoUri={photoUri}>
        <ScanBeam />
      </StatusPicture>
      <StatusCard
        title="Reading ingredients…"
        message={
          isSlow
            ? 'This is taking longer than usual. We’re still on it.'
            : 'Your photo is discarded as soon as it’s read.'
        }
      >
        <ActionButton label="Cancel" variant="secondary" onPress={onCancel} />
      </StatusCard>
    </StatusLayout>
  );
}
