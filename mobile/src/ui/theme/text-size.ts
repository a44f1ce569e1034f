import { browserTextScale } from './browser-text-scale';
import { typeScale } from './metrics';

/** A size of the type scale, which in a browser follows the person's setting up to `maxScale`. */
export function textSize(variant: keyof typeof typeScale, maxScale = Infinity) {
  const style = typeScale[variant];
  const scale = Math.min(browserTextScale, maxScale);
  return { ...style, fontSize: style.fontSize * scale, lineHeight: style.lineHeight * scale };
}
