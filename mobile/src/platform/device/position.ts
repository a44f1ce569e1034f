import type { Point } from '@allone/domain/sites';
import * as Location from 'expo-location';

export interface Fix extends Point {
  accuracyM: number | null;
  /** Null where the device cannot tell, which is everywhere but Android. */
  mocked: boolean | null;
}

export type PositionProblem = 'denied' | 'approximate' | 'off' | 'timeout';

export interface PositionListener {
  /** Nothing stands in the way, and the device has begun to look. */
  onSearch: () => void;
  onFix: (fix: Fix) => void;
  onProblem: (problem: PositionProblem) => void;
}

const MAX_FIX_AGE = 60_000;

/** Asks for permission the first time, then reports fixes until the returned function is called. */
export function watchPosition({ onSearch, onFix, onProblem }: PositionListener): () => void {
  let stopped = false;

  async function start() {
    const obstacle = await findObstacle();
    if (stopped) return;
    if (obstacle) return onProblem(obstacle);
    onSearch();
    return Location.watchPositionAsync(
      // Android otherwise reports only every 50 m.
      { accuracy: Location.Accuracy.High, distanceInterval: 0, timeInterval: 2000 },
      (location) => {
        if (!stopped && Date.now() - location.timestamp <= MAX_FIX_AGE) onFix(toFix(location));
      },
    );
  }

  const subscription = start().catch(() => (stopped ? undefined : onProblem('off')));
  return () => {
    stopped = true;
    void subscription.then((started) => started?.remove());
  };
}

async function findObstacle(): Promise<PositionProblem | null> {
  if (!(await Location.hasServicesEnabledAsync())) return 'off';

  const known = await Location.getForegroundPermissionsAsync();
  const isFirstTime = known.status === Location.PermissionStatus.UNDETERMINED;
  const permission = isFirstTime ? await Location.requestForegroundPermissionsAsync() : known;
  if (!permission.granted) return 'denied';

  const { android, ios } = permission;
  return android?.accuracy === 'coarse' || ios?.accuracy === 'reduced' ? 'approximate' : null;
}

function toFix({ coords, mocked }: Location.LocationObject): Fix {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy !== null && coords.accuracy > 0 ? coords.accuracy : null,
    mocked: mocked ?? null,
  };
}
