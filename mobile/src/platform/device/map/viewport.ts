import type { Point } from '@allone/domain/sites';

import type { SiteMapProps } from './types';

const METRES_PER_DEGREE = 111_195;
const MARGIN = 1.4;

/** What a map shows: at least `reachM` in each direction from its centre. */
export interface Viewport {
  centre: Point;
  reachM: number;
}

export interface Offset {
  east: number;
  north: number;
}

const metresPerLongitude = ({ lat }: Point) => METRES_PER_DEGREE * Math.cos((lat * Math.PI) / 180);
const wrapLongitude = (degrees: number) => ((degrees + 540) % 360) - 180;

/** Treats the earth as flat, which is exact enough to draw with. */
export function offsetOf(point: Point, origin: Point): Offset {
  return {
    east: wrapLongitude(point.lng - origin.lng) * metresPerLongitude(origin),
    north: (point.lat - origin.lat) * METRES_PER_DEGREE,
  };
}

export function pointAt(origin: Point, { east, north }: Offset): Point {
  return {
    lat: origin.lat + north / METRES_PER_DEGREE,
    lng: wrapLongitude(origin.lng + east / metresPerLongitude(origin)),
  };
}

/** Holds the whole circle and the position. */
export function viewportOf({ site, position }: Pick<SiteMapProps, 'site' | 'position'>) {
  if (!site) return position && { centre: position, reachM: 200 };

  const { radiusM } = site;
  const { east, north } = offsetOf(position ?? site, site);
  const [west, eastmost] = [Math.min(-radiusM, east), Math.max(radiusM, east)];
  const [south, northmost] = [Math.min(-radiusM, north), Math.max(radiusM, north)];
  return {
    centre: pointAt(site, { east: (west + eastmost) / 2, north: (south + northmost) / 2 }),
    reachM: (Math.max(eastmost - west, northmost - south) / 2) * MARGIN,
  } satisfies Viewport;
}

export function boundsOf({ centre, reachM }: Viewport) {
  const low = pointAt(centre, { east: -reachM, north: -reachM });
  const high = pointAt(centre, { east: reachM, north: reachM });
  return { south: low.lat, west: low.lng, north: high.lat, east: high.lng };
}
