import { z } from 'zod';
import {
  date,
  id,
  instant,
  latitude,
  listOf,
  longitude,
  month,
  text,
  type RouteTable,
} from '../wire';
import { punchMethods } from './eligibility';

export const recordFlag = z.enum([
  'gps_disagrees',
  'wifi_name_only',
  'browser',
  'missing_check_out',
]);
export type RecordFlag = z.infer<typeof recordFlag>;

export const attendanceRecord = z.object({
  id,
  userId: id,
  date,
  checkInAt: instant,
  checkOutAt: instant.nullable(),
  siteId: id,
  siteName: z.string(),
  method: z.enum(punchMethods),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  accuracyM: z.number().nullable(),
  late: z.boolean(),
  minutesWorked: z.number().nullable(),
  flags: z.array(recordFlag),
});
export type AttendanceRecord = z.infer<typeof attendanceRecord>;

export const punchRequest = z
  .object({
    lat: latitude.nullish(),
    lng: longitude.nullish(),
    accuracyM: z.number().min(0).max(40_000_000).nullish(),
    wifiName: text(64).nullish(),
    /** The site that the app expects. The server works the site out again. */
    siteId: id.nullish(),
    /** A mock location or a simulator. Null where the device cannot tell. */
    mock: z.boolean().nullish(),
  })
  .refine(({ lat, lng }) => (typeof lat === 'number') === (typeof lng === 'number'), {
    path: ['lng'],
    message: 'Send lat and lng together',
  });
export type PunchRequest = z.infer<typeof punchRequest>;

export const attendanceStatus = z.object({
  /** Today in the company's zone. */
  date,
  openRecord: attendanceRecord.nullable(),
  /** Today's records, oldest first. */
  records: z.array(attendanceRecord),
  /** False in a browser, unless the company allows checking in from one. */
  deviceAllowed: z.boolean(),
});
export type AttendanceStatus = z.infer<typeof attendanceStatus>;

export const attendanceRoutes = {
  'GET /attendance/status': {
    summary: 'Whether the caller is checked in, and their records of today',
    reply: attendanceStatus,
  },
  'POST /attendance/check-in': { summary: 'Check in', body: punchRequest, reply: attendanceRecord },
  'POST /attendance/check-out': {
    summary: 'Check out',
    body: punchRequest,
    reply: attendanceRecord,
  },
  'GET /attendance/records': {
    summary: "The caller's records of one month (by default this one), oldest first",
    query: z.object({ month: month.optional() }),
    reply: listOf(attendanceRecord),
  },
} satisfies RouteTable;
