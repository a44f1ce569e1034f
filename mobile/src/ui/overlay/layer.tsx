import { useEffect, useId, type ReactNode } from 'react';
import { Modal } from 'react-native';
import { create } from 'zustand';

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
  const isCovered = useIsCovered();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      aria-hidden={isCovered}
      onRequestClose={onClose}
    >
      {children}
      <ToastInLayer />
    </Modal>
  );
}

/** The ids of the open layers, the newest last. */
const useLayers = create<string[]>(() => []);

/** A browser's modal loses its role under another, but would still claim to be the modal one. */
function useIsCovered() {
  const id = useId();
  useEffect(() => {
    useLayers.setState((ids) => [...ids, id], true);
    return () => useLayers.setState((ids) => ids.filter((other) => other !== id), true);
  }, [id]);
  return useLayers((ids) => ids.slice(0, -1).includes(id));
}
