import { createContext, useContext, useMemo, useState } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { Dialog } from './Dialog.jsx';
import { MenuSheet } from './MenuSheet.jsx';

const OverlaysContext = createContext(null);

/** `ask(props)` opens a Dialog, `menu(props)` a MenuSheet; `close()` either. */
export const useOverlays = () => useContext(OverlaysContext);

/**
 * Shows one dialog or menu at a time, in a window of the system's, which keeps
 * the D-pad and screen reader inside it and closes on Back. They share the one
 * window because iOS cannot open a second while the first is closing. `above`
 * stays in sight over either.
 */
export const Overlays = ({ above, children }) => {
  const [shown, setShown] = useState(null);
  const overlays = useMemo(
    () => ({
      ask: props => setShown({ Kind: Dialog, props }),
      menu: props => setShown({ Kind: MenuSheet, props }),
      close: () => setShown(null)
    }),
    []
  );
  const { close } = overlays;

  return (
    <OverlaysContext value={overlays}>
      {children}
      {shown && (
        <Modal
          transparent
          statusBarTranslucent
          navigationBarTranslucent
          supportedOrientations={['portrait', 'landscape']}
          aria-label={shown.props.title}
          onRequestClose={close}
        >
          <GestureHandlerRootView onAccessibilityEscape={close}>
            <shown.Kind {...shown.props} onClose={close} />
            {above}
          </GestureHandlerRootView>
        </Modal>
      )}
    </OverlaysContext>
  );
};
