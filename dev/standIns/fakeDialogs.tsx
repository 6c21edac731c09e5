import type { ComponentType } from 'react';
import { Modal, View } from 'react-native';
import { create } from 'zustand';
import { ActionButton } from '../../src/components/ActionButton';
import { SurfaceCard } from '../../src/components/SurfaceCard';
import { ThemedText } from '../../src/components/ThemedText';
import type { DialogRequest, Dialogs } from '../../src/platform/dialogs';
import { createThemedStyles } from '../../src/theme/createThemedStyles';
import { spacing } from '../../src/theme/dimensions';

interface OpenDialog extends DialogRequest<string> {
  close(value: string | null): void;
}

export interface FakeDialogs extends Dialogs {
  /** Draws the open dialog. Render it beside AppRoot. */
  Host: ComponentType;
}

export function createFakeDialogs(): FakeDialogs {
  const useOpenDialog = create<OpenDialog | null>(() => null);

  function Host() {
    const styles = useStyles();
    const dialog = useOpenDialog();
    if (!dialog) {
      return null;
    }
    return (
      <Modal transparent onRequestClose={() => dialog.close(null)}>
        <View style={styles.scrim}>
          <SurfaceCard
            role="alertdialog"
            aria-label={dialog.title}
            style={styles.card}
          >
            <ThemedText variant="section" isCentered>
              {dialog.title}
            </ThemedText>
            <ThemedText
              variant="secondary"
              color="mutedText"
              isCentered
              maxFontSizeMultiplier={1.2}
            >
              {dialog.message}
            </ThemedText>
            {dialog.choices.map(({ label, value, isDestructive }) => (
              <ActionButton
                key={value}
                label={label}
                variant={isDestructive ? 'destructive' : 'secondary'}
                isCompact
                onPress={() => dialog.close(value)}
              />
            ))}
            <ActionButton
              label={dialog.cancelLabel}
              variant="plain"
              isCompact
              onPress={() => dialog.close(null)}
            />
          </SurfaceCard>
        </View>
      </Modal>
    );
  }

  return {
    Host,
    showDialog: request =>
      new Promise(resolve => {
        function close(value: string | null) {
          useOpenDialog.setState(null, true);
          resolve(
            request.choices.find(choice => choice.value === value)?.value ??
              null,
          );
        }
        useOpenDialog.setState({ ...request, close }, true);
      }),
  };
}

const useStyles = createThemedStyles(colors => ({
  scrim: {
    flex: 1,
    justifyContent: 'center',
    padding: spacing.xxl,
    backgroundColor: colors.scrim,
  },
  card: { gap: spacing.sm },
}));
