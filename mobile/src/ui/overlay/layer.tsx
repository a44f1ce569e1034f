import type { ReactNode } from 'react';
import { Modal } from 'react-native';

import { useBrowserBack } from '../browser-back';
import { ToastInLayer } from './toast-host';

export interface LayerProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** Draws above the whole app and holds the focus. Back and Escape close it. */
export function Layer({ label, onClose, children }: LayerProps) {
  useBrowserBack('layer', () => onClose());
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      {children}
      <ToastInLayer />
    </Modal>
  );
}
