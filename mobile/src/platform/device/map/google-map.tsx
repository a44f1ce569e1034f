import { Platform } from 'react-native';
import MapView, { Circle, Marker, PROVIDER_GOOGLE } from 'react-native-maps';
import type { Point } from '@allone/domain/sites';

import { buildSettings } from '../build-settings';
import type { SiteMapProps } from './types';
import { boundsOf, type Viewport } from './viewport';

/** Android crashes when a map is mounted without a key. */
export const hasMapsKey = Boolean(buildSettings.hasMapsKey?.[Platform.OS]);

const coordinateOf = ({ lat, lng }: Point) => ({ latitude: lat, longitude: lng });

export function GoogleMap(props: SiteMapProps & { viewport: Viewport }) {
  const { label, site, position, colors, onPick, viewport } = props;
  const { north, south } = boundsOf(viewport);
  const span = north - south;

  return (
    <MapView
      aria-label={label}
      provider={PROVIDER_GOOGLE}
      style={{ flex: 1 }}
      region={{ ...coordinateOf(viewport.centre), latitudeDelta: span, longitudeDelta: span }}
      toolbarEnabled={false}
      onPress={({ nativeEvent: { coordinate } }) =>
        onPick?.({ lat: coordinate.latitude, lng: coordinate.longitude })
      }
    >
      {site && (
        <Circle
          center={coordinateOf(site)}
          radius={site.radiusM}
          strokeColor={colors.site}
          fillColor={`${colors.site}24`}
        />
      )}
      {site && <Marker coordinate={coordinateOf(site)} pinColor={colors.site} />}
      {position && <Marker coordinate={coordinateOf(position)} pinColor={colors.position} />}
    </MapView>
  );
}
