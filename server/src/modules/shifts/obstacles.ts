import type { Obstacle } from '@allone/domain/shifts';
import { conflict } from '#platform/errors';

export function refuseOn(obstacle: Obstacle | null) {
  if (obstacle) throw conflict(obstacle.code, obstacle.message);
}
