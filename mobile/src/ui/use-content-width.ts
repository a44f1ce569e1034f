import { contentWidths } from './theme/metrics';
import { useTextScale } from './use-text-scale';

export type ContentWidth = keyof typeof contentWidths;

/** A column widens with the text, so that its lines hold as many words as at the usual size. */
export function useContentWidth(name: ContentWidth): number | undefined {
  const scale = Math.max(useTextScale(), 1);
  const width = contentWidths[name];
  return width && width * scale;
}
