import type { ReactElement } from 'react';
import { DevSettings, Modal, ScrollView } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { ActionButton } from '../../src/components/ActionButton';
import { ScreenHeader } from '../../src/components/ScreenHeader';
import { ThemedText } from '../../src/components/ThemedText';
import type { KeyValueStorage } from '../../src/platform/storage';
import { createThemedStyles } from '../../src/theme/createThemedStyles';
import { spacing } from '../../src/theme/dimensions';
import { applyScenarios, billingActions } from '../devControls';
import type { FakeBilling } from '../fakeBilling';
import { scenarios } from '../scenarios/scenarios';

interface DevControlsModalProps {
  billing: FakeBilling;
  storage: KeyValueStorage;
  onClose(): void;
}

/** Applies an action, then reloads the app so that it reads the new state. */
function renderAction(label: string, applyAction: () => void): ReactElement {
  return (
    <ActionButton
      key={label}
      label={label}
      variant="secondary"
      isCompact
      onPress={() => {
        applyAction();
        DevSettings.reload();
      }}
    />
  );
}

export function DevControlsModal({
  billing,
  storage,
  onClose,
}: DevControlsModalProps): ReactElement {
  const styles = useStyles();
  return (
    <Modal animationType="slide" onRequestClose={onClose}>
      <SafeAreaProvider>
        <SafeAreaView style={styles.screen}>
          <ScreenHeader title="Billing and scenarios" onBack={onClose} />
          <ScrollView contentContainerStyle={styles.content}>
            <ThemedText variant="section">Billing</ThemedText>
            {Object.entries(billingActions).map(([label, applyAction]) =>
              renderAction(label, () => applyAction(billing)),
            )}
            <ThemedText variant="section">
              Scenarios (each replaces the stored data)
            </ThemedText>
            {Object.keys(scenarios).map(name =>
              renderAction(name, () =>
                applyScenarios([name], storage, billing),
              ),
            )}
          </ScrollView>
        </SafeAreaView>
      </SafeAreaProvider>
    </Modal>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { padding: spacing.lg, gap: spacing.sm },
}));
