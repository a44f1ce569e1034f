import { GoogleMap, hasMapsKey } from './google-map';
import { SitePlan } from './site-plan';
import type { SiteMapProps } from './types';
import { viewportOf } from './viewport';

export type { SiteMapProps };

/** Fills its parent with Google's map where a key was built in, and otherwise with a plan. */
export function DeviceMap(props: SiteMapProps) {
  const viewport = hasMapsKey && viewportOf(props);
  return viewport ? <GoogleMap {...props} viewport={viewport} /> : <SitePlan {...props} />;
}
