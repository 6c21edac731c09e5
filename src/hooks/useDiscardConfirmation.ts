import {
  useIsFocused,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { useRef } from 'react';
import { useServices } from './useServices';

/** Returns a function that runs `onDiscard`, asking first when `isDirty`. */
export function useDiscardConfirmation(
  isDirty: boolean,
): (onDiscard: () => void) => Promise<void> {
  const { dialogs } = useServices().platform;
  return async onDiscard => {
    const isConfirmed =
      !isDirty ||
      (await dialogs.showDialog({
        title: 'Discard your changes?',
        message: 'They haven’t been saved yet.',
        choices: [{ label: 'Discard', value: 'discard', isDestructive: true }],
        cancelLabel: 'Keep editing',
      })) === 'discard';
    if (isConfirmed) {
      onDiscard();
    }
  };
}

/**
 * Asks before the user leaves the focused screen while `isDirty`. Call the
 * returned function after saving, to leave without the question.
 */
export function useUnsavedChangesGuard(isDirty: boolean): () => void {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation(isDirty);
  const isGuardDisabledRef = useRef(false);
  // A screen above this one that finishes the task removes both.
  const isFocused = useIsFocused();
  usePreventRemove(isDirty && isFocused, ({ data }) => {
    const leaveScreen = () => navigation.dispatch(data.action);
    if (isGuardDisabledRef.current) {
      leaveScreen();
    } else {
      void confirmDiscard(leaveScreen);
    }
  });
  return () => {
    isGuardDisabledRef.current = true;
  };
}
