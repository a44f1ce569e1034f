import type { Point } from '@allone/domain/sites';

export interface SiteMapProps {
  /** What the picture shows, for screen readers. */
  label: string;
  site: (Point & { radiusM: number }) | null;
  position: (Point & { accuracyM: number | null }) | null;
  colors: Record<'site' | 'position' | 'ground' | 'grid' | 'text', string>;
  /** Called with the point that was tapped. */
  onPick?: (point: Point) => void;
}
