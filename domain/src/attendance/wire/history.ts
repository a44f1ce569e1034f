import { z } from 'zod';
import { person } from '../../staff/contract';
import { date, id, instant, listOf, month, pageQuery, type RouteTable } from '../../wire';
import { excuses } from '../day';
import { punchMethods, refusalReasons } from '../eligibility';
import { exceptionFlags, recordFlags } from '../record';
import { attendanceRequest } from './corrections';
import { attendanceDay, attendanceRecord, figures } from './days';

/** A check-in or check-out as it happened, or an attempt that was refused. It never changes. */
export const punch = z.object({
  direction: z.enum(['in', 'out']),
  at: instant,
  recordId: id.nullable(),
  refusal: z.enum(refusalReasons).nullable(),
  method: z.enum(punchMethods).nullable(),
  siteName: z.string().nullable(),
  distanceM: z.number().nullable(),
  accuracyM: z.number().nullable(),
  flags: z.array(z.enum(recordFlags)),
  /** For the person themselves and HR only. */
  details: z
    .object({
      lat: z.number().nullable(),
      lng: z.number().nullable(),
      wifiName: z.string().nullable(),
      deviceId: z.string().nullable(),
      /** Somebody else who punched from this device. */
      sharedWith: person.nullable(),
      /** This and `address` are for HR only, as the site's own lists are. */
      bssid: z.string().nullable(),
      address: z.string().nullable(),
    })
    .nullable(),
});
export type Punch = z.infer<typeof punch>;

export const dayStory = attendanceDay.extend({
  person,
  /** Why the person cannot be late or absent on this day. */
  excused: z.enum(excuses).nullable(),
  punches: z.array(punch),
  requests: z.array(attendanceRequest),
  reviews: z.array(
    z.object({
      /** Null where it is about a blocked mock location. */
      recordId: id.nullable(),
      flags: z.array(z.enum(exceptionFlags)),
      by: person,
      at: instant,
      note: z.string().nullable(),
    }),
  ),
  /** The records that are still on HR's list of exceptions. */
  exceptionIds: z.array(id),
  /** In a locked period, a change is paid as an adjustment in the next. */
  locked: z.boolean(),
  /** `request`: a correction of one's own. `enter`: times for somebody else. */
  actions: z.array(z.enum(['request', 'enter', 'clear'])),
});
export type DayStory = z.infer<typeof dayStory>;

export const attendanceMonth = z.object({ person, days: z.array(attendanceDay), totals: figures });
export type AttendanceMonth = z.infer<typeof attendanceMonth>;

export const historyRoutes = {
  'GET /attendance/records': {
    summary: "The caller's records of one month (by default this one), oldest first",
    query: z.object({ month: month.optional() }),
    reply: listOf(attendanceRecord),
  },
  'GET /attendance/month': {
    summary: "Each day of a person's month (by default the caller's), with its totals",
    query: z.object({ month, userId: id.optional() }),
    reply: attendanceMonth,
  },
  'GET /attendance/day': {
    summary: "A person's day (by default the caller's), with all that led to its figures",
    query: z.object({ date, userId: id.optional() }),
    reply: dayStory,
  },
  'GET /attendance/team': {
    summary: 'One day of everyone else whose attendance the caller may see, by name',
    access: 'leadTeam',
    query: pageQuery.extend({ date }),
    reply: listOf(attendanceDay.extend({ person })),
  },
} satisfies RouteTable;
