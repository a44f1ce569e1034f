import { createContext, use } from 'react';

import { palettes, type Palette } from './palette';

export const PaletteContext = createContext<Palette | null>(null);

/** Raw colours, for what Tamagui does not style: SVG, maps and native controls. */
export function useColors(): Palette {
  return use(PaletteContext) ?? palettes.light;
}
