import { endOfDay, toIso } from '@allone/domain/calendar';
import type { Dashboard } from '@allone/domain/dashboard';
import { attendanceFigures } from './people';
import { signatureFigures } from './signatures';
import { shiftFigures } from './slots';
import { taskFigures } from './tasks';
import type { View } from './view';
import { waitingFigures } from './waiting';

/** The figures, and the moment until which only a write can change them. */
export async function computeDashboard(view: View) {
  const { company, now, date, today, filter } = view;
  const parts = await Promise.all([
    attendanceFigures(view),
    taskFigures(view),
    signatureFigures(view),
    shiftFigures(view),
    waitingFigures(view),
  ]);
  const [people, tasks, signatures, shifts, waiting] = parts;

  const figures: Dashboard = {
    date,
    asOf: toIso(now),
    filter,
    ...people.value,
    tasks: tasks.value,
    signatures: signatures.value,
    shifts: shifts.value,
    waitingForHr: waiting.value,
  };
  const midnight = endOfDay(company.zone, today);
  return { figures, until: Math.min(midnight, ...parts.map(({ until }) => until ?? Infinity)) };
}
