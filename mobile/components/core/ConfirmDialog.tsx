import { createContext, type ReactElement, useContext, useLayoutEffect } from 'react';
import { Keyboard, Modal } from 'react-native';

import { BounceShield } from './BounceShield';
import { type Confirmation, ConfirmCard } from './ConfirmCard';

/**
 * A sheet draws the dialogs inside it in its own window. Confirming often closes both at once, and
 * iOS, told to dismiss a modal that has another on top, dismisses only the upper one.
 */
export const DialogHost = createContext<((dialog?: Confirmation) => void) | undefined>(undefined);

/** Asks before something that cannot be undone. Mount it to show it. */
export function ConfirmDialog(props: Confirmation): ReactElement | null {
  const host = useContext(DialogHost);
  useLayoutEffect(() => Keyboard.dismiss(), []);
  useLayoutEffect(() => {
    host?.(props);
    return () => host?.(undefined);
  }, [host, props]);
  return host ? null : (
    <Modal
      transparent
      statusBarTranslucent
      aria-label={props.title}
      onRequestClose={props.onCancel}
    >
      <ConfirmCard {...props} />
      <BounceShield />
    </Modal>
  );
}
