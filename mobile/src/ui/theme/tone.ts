import { solids, type ColorName } from './palette';

export type Tone = 'neutral' | 'brand' | 'danger' | 'warning' | 'info';

/** For each tone: its text colour, the tint behind that text, and a ground for white glyphs. */
export const tones = {
  neutral: { ink: 'secondary', soft: 'fill', solid: solids.slate },
  brand: { ink: 'brand', soft: 'brandSoft', solid: solids.green },
  danger: { ink: 'danger', soft: 'dangerSoft', solid: solids.red },
  warning: { ink: 'warning', soft: 'warningSoft', solid: solids.amber },
  info: { ink: 'info', soft: 'infoSoft', solid: solids.blue },
} as const satisfies Record<Tone, { ink: ColorName; soft: ColorName; solid: string }>;
