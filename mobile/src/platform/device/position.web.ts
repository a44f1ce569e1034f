import type { PositionListener } from './position';

// expo-location drops the browser's errors, and with them the reason why there is no position.
export function watchPosition({ onSearch, onFix, onProblem }: PositionListener): () => void {
  onSearch();
  const watch = navigator.geolocation.watchPosition(
    ({ coords }) =>
      onFix({
        lat: coords.latitude,
        lng: coords.longitude,
        accuracyM: coords.accuracy || null,
        mocked: null,
      }),
    (error) => onProblem(error.code === error.PERMISSION_DENIED ? 'denied' : 'timeout'),
    { enableHighAccuracy: true, maximumAge: 0 },
  );
  return () => navigator.geolocation.clearWatch(watch);
}
