import Barcode from 'lucide-react-native/icons/barcode';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../../components/ActionButton';
import { IconTile } from '../../../components/IconTile';
import { SurfaceCard } from '../../../components/SurfaceCard';
import { ThemedText } from '../../../components/ThemedText';
import { spacing } from '../../../theme/dimensions';
import { useLayoutConstraints } from '../../../theme/useLayoutConstraints';

interface PhotographPromptProps {
  /** A scanned barcode that the catalogue does not have. */
  barcode?: string;
  onPress(): void;
}

export function PhotographPrompt({
  barcode,
  onPress,
}: PhotographPromptProps): ReactElement {
  const { isCompact, isLargeText } = useLayoutConstraints();
  const button = (
    <ActionButton
      label="Photograph the ingredients"
      variant={barcode ? 'primary' : 'secondary'}
      icon={isCompact ? undefined : Camera}
      onPress={onPress}
    />
  );
  if (!barcode) {
    return button;
  }
  return (
    <SurfaceCard tone="accent" style={styles.card}>
      <View style={styles.header}>
        {!isLargeText && <IconTile icon={Barcode} tone="accent" />}
        <View style={styles.titles}>
          <ThemedText role="heading" variant="section">
            This one’s new to us
          </ThemedText>
          <ThemedText variant="secondary" color="mutedText" isNumeric>
            Barcode {barcode}
          </ThemedText>
        </View>
      </View>
      <ThemedText variant="secondary">
        Add it once, and the next scan of this barcode will open it.
      </ThemedText>
      {button}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
});
