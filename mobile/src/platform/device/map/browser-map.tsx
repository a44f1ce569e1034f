import { APIProvider, Circle, Map, Marker, useMap } from '@vis.gl/react-google-maps';
import { useEffect, useState } from 'react';

import { buildSettings } from '../build-settings';
import { SitePlan } from './site-plan';
import type { SiteMapProps } from './types';
import { boundsOf, type Viewport } from './viewport';

export default function BrowserMap(props: SiteMapProps & { viewport: Viewport }) {
  const { site, position, colors, onPick, viewport } = props;
  const [failed, setFailed] = useState(false);
  if (failed) return <SitePlan {...props} />;

  return (
    <APIProvider apiKey={buildSettings.webMapsKey ?? ''} onError={() => setFailed(true)}>
      <Map
        defaultBounds={boundsOf(viewport)}
        disableDefaultUI
        clickableIcons={false}
        onClick={({ detail }) => detail.latLng && onPick?.(detail.latLng)}
      >
        <FollowViewport {...boundsOf(viewport)} />
        {site && (
          <Circle
            center={site}
            radius={site.radiusM}
            clickable={false}
            strokeColor={colors.site}
            fillColor={colors.site}
            fillOpacity={0.14}
          />
        )}
        {position && <Marker position={position} />}
      </Map>
    </APIProvider>
  );
}

function FollowViewport({ north, south, east, west }: ReturnType<typeof boundsOf>) {
  const map = useMap();
  useEffect(() => map?.fitBounds({ north, south, east, west }), [map, north, south, east, west]);
  return null;
}
