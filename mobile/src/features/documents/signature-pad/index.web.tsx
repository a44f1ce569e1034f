import { useEffect, useEffectEvent, useRef } from 'react';
import Pad from 'signature_pad';

import { t } from '@/text';

import { INK, type SignaturePadProps } from './types';

const SHARPNESS = 2;

export function SignaturePad({ onDraw }: SignaturePadProps) {
  const canvas = useRef<HTMLCanvasElement>(null);
  const drawn = useEffectEvent(onDraw);

  useEffect(() => {
    const element = canvas.current;
    if (!element) return;
    element.width = element.offsetWidth * SHARPNESS;
    element.height = element.offsetHeight * SHARPNESS;
    // A fixed size keeps the ink under the pointer if the window is resized meanwhile.
    element.style.width = `${element.offsetWidth}px`;
    element.getContext('2d')?.scale(SHARPNESS, SHARPNESS);

    const pad = new Pad(element, { penColor: INK });
    pad.addEventListener('endStroke', () => drawn(pad.toDataURL()));
    return () => pad.off();
  }, []);

  return (
    <canvas
      ref={canvas}
      role="img"
      aria-label={t('documents.pad')}
      style={{ position: 'absolute', width: '100%', height: '100%', cursor: 'crosshair' }}
    />
  );
}
