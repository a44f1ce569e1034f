import type { PersonDay, Standing, WorkRecord } from '../attendance';
import type { Instant } from '../calendar';
import type { Interval } from '../shifts';

/** What the dashboard keeps of a person's day. It copies that day's verdicts and makes none. */
export interface Mark {
  standing: Standing;
  late: boolean;
  /** Where they first checked in, or else where they were expected. */
  siteId: string | null;
  arrivedAt: Instant | null;
  lateMinutes: number;
  /** The shift that explains the standing. */
  shift: Interval | null;
}

type Day = PersonDay<WorkRecord & { siteId: string | null }>;
type DayShift = Day['shifts'][number];

export function markOfDay({ standing, late, shifts, records, leave }: Day): Mark {
  const telling = shifts.find(({ lateMinutes }) => lateMinutes > 0) ?? shifts[0];
  const shift = telling?.shift ?? leave.flatMap((taken) => taken.shifts)[0];
  return { standing, late, ...detailsOf(shift, records[0]?.record, telling) };
}

/** The mark of the day's shift that runs past its end, which the next day shows as last night. */
export function markOfNight({ shifts, records }: Day, dayEnd: Instant): Mark | null {
  const night = shifts.find(({ shift }) => shift.endsAt > dayEnd);
  if (!night) return null;
  const { shift, outcome, lateMinutes } = night;
  const first = records.find(({ attended }) => attended.some(({ endsAt }) => endsAt > dayEnd));
  return {
    standing: outcome === 'attended' ? 'present' : outcome,
    late: lateMinutes > 0,
    ...detailsOf(shift, first?.record, night),
  };
}

function detailsOf(
  shift: DayShift['shift'] | undefined,
  record: Day['records'][number]['record'] | undefined,
  judged: DayShift | undefined,
) {
  return {
    siteId: record?.siteId ?? shift?.siteId ?? null,
    arrivedAt: record?.checkInAt ?? null,
    lateMinutes: judged?.lateMinutes ?? 0,
    shift: shift ?? null,
  };
}
