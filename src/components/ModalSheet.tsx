import { type ReactElement, useEffect } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';
import { hideToast } from './ToastHost';

/** A bottom sheet that is open while it is mounted. Android back closes it. */
export function ModalSheet(props: SheetPanelProps): ReactElement {
  useEffect(hideToast, []);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={props.title}
      onRequestClose={props.onClose}
    >
      {/* On Android a modal is a separate window that needs its own root. */}
      <GestureHandlerRootView>
        <SheetPanel {...props} />
      </GestureHandlerRootView>
    </Modal>
  );
}
