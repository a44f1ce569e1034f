import { leaveTypes, type LeaveType } from '../shifts';

const countedFigures = [
  'scheduled',
  /** Always `payable` + `unpaidBreak` + `extraApproved` + `extraUnapproved`. */
  'worked',
  'payable',
  'unpaidBreak',
  'extraApproved',
  'extraUnapproved',
  /** This and `holiday` are tags on payable and extra minutes, not more minutes. */
  'night',
  'holiday',
  'late',
  'early',
  'absent',
  'leave',
  // The rest are counts, not minutes.
  'daysPresent',
  'timesLate',
  'timesEarly',
  'shiftsMissed',
  'unresolved',
] as const;

export const leaveFigures = leaveTypes.map((type: LeaveType) => `leave_${type}` as const);

export const figureNames = [...countedFigures, ...leaveFigures] as const;
export type FigureName = (typeof figureNames)[number];

/** What a timesheet holds for a day, a person or a department. */
export type Figures = Record<FigureName, number>;

const zeros = Object.fromEntries(figureNames.map((name) => [name, 0])) as Figures;

export function noFigures(): Figures {
  return { ...zeros };
}

export function sumFigures(all: Iterable<Figures>): Figures {
  const sum = noFigures();
  for (const figures of all) {
    // Most figures are zero, and `in` reads them several times faster than a list of names does.
    let name: FigureName;
    for (name in figures) if (figures[name] !== 0) sum[name] += figures[name];
  }
  return sum;
}

export function figuresBetween(before: Figures, after: Figures): Figures {
  const difference = noFigures();
  for (const name of figureNames) difference[name] = after[name] - before[name];
  return difference;
}

export function isBlank(figures: Figures): boolean {
  let name: FigureName;
  for (name in figures) if (figures[name] !== 0) return false;
  return true;
}

/** For somebody who may know that a person is on leave, but not of which type. */
export function withoutLeaveTypes(figures: Figures): Figures {
  const hidden = { ...figures };
  for (const name of leaveFigures) hidden[name] = 0;
  return hidden;
}
