export interface SignaturePadProps {
  /** Gets the drawing as a PNG data URL after each stroke. */
  onDraw: (image: string) => void;
}

/** Dark ink on white in both themes, as on paper. */
export const INK = '#111111';
