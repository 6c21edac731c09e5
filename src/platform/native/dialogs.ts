import { Alert, type AlertButton } from 'react-native';
import type { Dialogs } from '../dialogs';

export const dialogs: Dialogs = {
  showDialog: ({ title, message, choices, cancelLabel }) =>
    new Promise(resolve => {
      const cancel = () => resolve(null);
      const choiceButtons = choices.map<AlertButton>(choice => ({
        text: choice.label,
        style: choice.isDestructive ? 'destructive' : 'default',
        onPress: () => resolve(choice.value),
      }));
      Alert.alert(
        title,
        message,
        [
          { text: cancelLabel, style: 'cancel', onPress: cancel },
          ...choiceButtons,
        ],
        {
          cancelable: true,
          onDismiss: cancel,
        },
      );
    }),
};
