import { lazy, Suspense } from 'react';

import { buildSettings } from '../build-settings';
import { SitePlan } from './site-plan';
import type { SiteMapProps } from './types';
import type { Viewport } from './viewport';

export const hasMapsKey = Boolean(buildSettings.webMapsKey);

const BrowserMap = lazy(() => import('./browser-map'));

export function GoogleMap(props: SiteMapProps & { viewport: Viewport }) {
  return (
    <Suspense fallback={<SitePlan {...props} />}>
      <BrowserMap {...props} />
    </Suspense>
  );
}
