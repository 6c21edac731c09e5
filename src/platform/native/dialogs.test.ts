import { Alert } from 'react-native';
import { dialogs } from './dialogs';

function showDeleteDialog() {
  const alert = jest.spyOn(Alert, 'alert');
  const result = dialogs.showDialog({
    title: 'Delete?',
    message: 'This cannot be undone.',
    choices: [{ label: 'Delete', value: 'delete', isDestructive: true }],
    cancelLabel: 'Keep',
  });
  const [, , buttons, options] = alert.mock.lastCall!;
  return {
    result,
    options,
    getButton: (text: string) => buttons?.find(button => button.text === text),
  };
}

describe('showDialog', () => {
  it('resolves with the value of the pressed choice', async () => {
    const { result, getButton } = showDeleteDialog();
    getButton('Delete')?.onPress?.();
    await expect(result).resolves.toBe('delete');
  });

  it('resolves with null when the cancel button is pressed', async () => {
    const { result, getButton } = showDeleteDialog();
    getButton('Keep')?.onPress?.();
    await expect(result).resolves.toBeNull();
  });

  it('resolves with null when the Android back button dismisses it', async () => {
    const { result, options } = showDeleteDialog();
    options?.onDismiss?.();
    await expect(result).resolves.toBeNull();
  });
});
