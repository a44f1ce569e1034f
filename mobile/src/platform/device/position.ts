import type { Point } from '@allone/domain/sites';
import * as Location from 'expo-location';

import { serverNow } from '../time/clock';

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

const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.High,
  // Android otherwise reports only every 50 m.
  distanceInterval: 0,
  timeInterval: 2000,
  // GPS works without Google's Location Accuracy. Android's offer of it would end the search if
  // declined, and come again at once, since closing it brings the app to the foreground.
  mayShowUserSettingsDialog: false,
};

let hasAsked = false;

/** Asks for permission if need be, then reports fixes until the returned function is called. */
export function watchPosition({ onSearch, onFix, onProblem }: PositionListener): () => void {
  let stopped = false;

  async function start() {
    const obstacle = await findObstacle();
    if (stopped) return;
    if (obstacle) return void onProblem(obstacle);
    onSearch();
    return Location.watchPositionAsync(WATCH_OPTIONS, (location) => {
      if (!stopped && isFresh(location)) onFix(toFix(location));
    });
  }

  const subscription = start().catch(() => void (stopped || onProblem('off')));
  return () => {
    stopped = true;
    void subscription.then((started) => started?.remove());
  };
}

async function findObstacle(): Promise<PositionProblem | null> {
  if (!(await Location.hasServicesEnabledAsync())) return 'off';

  const permission = await permissionAfterAsking();
  if (!permission.granted) return 'denied';

  const { android, ios } = permission;
  return android?.accuracy === 'coarse' || ios?.accuracy === 'reduced' ? 'approximate' : null;
}

/** Android reports a lapsed "Only this time" as a refusal, so each run of the app may ask once. */
async function permissionAfterAsking() {
  const known = await Location.getForegroundPermissionsAsync();
  const isUndecided = known.status === Location.PermissionStatus.UNDETERMINED;
  if (known.granted || !(isUndecided || (known.canAskAgain && !hasAsked))) return known;
  hasAsked = true;
  return Location.requestForegroundPermissionsAsync();
}

/** A fix bears the phone's time or the satellites', which differ where the phone's clock is wrong. */
function isFresh({ timestamp }: Location.LocationObject) {
  return Math.min(Date.now(), serverNow()) - timestamp <= MAX_FIX_AGE;
}

function toFix({ coords, mocked }: Location.LocationObject): Fix {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy !== null && coords.accuracy > 0 ? coords.accuracy : null,
    mocked: mocked ?? null,
  };
}
