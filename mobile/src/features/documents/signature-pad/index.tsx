import { useRef } from 'react';
import SignatureCanvas, { type SignatureViewRef } from 'react-native-signature-canvas';

import { INK, type SignaturePadProps } from './types';

const BARE_PAD = `
  body, html, .m-signature-pad { height: 100%; margin: 0; border: 0; box-shadow: none; }
  .m-signature-pad--body { inset: 0; border: 0; }
  .m-signature-pad--footer { display: none; }`;

export function SignaturePad({ onDraw }: SignaturePadProps) {
  const pad = useRef<SignatureViewRef>(null);
  return (
    <SignatureCanvas
      ref={pad}
      penColor={INK}
      webStyle={BARE_PAD}
      onEnd={() => pad.current?.readSignature()}
      onOK={onDraw}
    />
  );
}
