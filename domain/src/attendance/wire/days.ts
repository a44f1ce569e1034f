import { z } from 'zod';
import { leaveParts, leaveTypes } from '../../shifts';
import { date, id, instant } from '../../wire';
import { shiftOutcomes, standings } from '../day';
import { figureNames } from '../figures';
import { recordFlags, recordMethods } from '../record';

export const figures = z.record(z.enum(figureNames), z.int());

export const namedShift = z.object({ name: z.string(), startsAt: instant, endsAt: instant });
export type NamedShift = z.infer<typeof namedShift>;

/** A record without its coordinates, as anybody who may see the person's attendance gets it. */
export const recordSummary = z.object({
  id,
  userId: id,
  date,
  /** The times that count, with any approved correction. */
  checkInAt: instant,
  checkOutAt: instant.nullable(),
  /** Null for an entry by hand outside any shift. */
  siteId: id.nullable(),
  method: z.enum(recordMethods),
  /** Null when it is "Unscheduled". */
  shift: namedShift.nullable(),
  late: z.boolean(),
  early: z.boolean(),
  minutesWorked: z.number().nullable(),
  flags: z.array(z.enum(recordFlags)),
});
export type RecordSummary = z.infer<typeof recordSummary>;

export const attendanceRecord = recordSummary.extend({
  siteName: z.string().nullable(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  accuracyM: z.number().nullable(),
});
export type AttendanceRecord = z.infer<typeof attendanceRecord>;

export const attendanceDay = z.object({
  date,
  standing: z.enum(standings),
  holiday: z.string().nullable(),
  /** The type is null for somebody who may only know that it is leave. */
  leave: z.array(z.object({ type: z.enum(leaveTypes).nullable(), part: z.enum(leaveParts) })),
  shifts: z.array(
    namedShift.extend({
      breakStartsAt: instant.nullable(),
      breakEndsAt: instant.nullable(),
      outcome: z.enum(shiftOutcomes),
      lateMinutes: z.int(),
      earlyMinutes: z.int(),
    }),
  ),
  records: z.array(recordSummary),
  figures,
});
export type AttendanceDay = z.infer<typeof attendanceDay>;
