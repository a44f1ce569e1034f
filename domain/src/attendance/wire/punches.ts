import { z } from 'zod';
import { date, id, instant, latitude, longitude, text, type RouteTable } from '../../wire';
import { attendanceRecord, namedShift } from './days';

export const punchRequest = z
  .object({
    lat: latitude.nullish(),
    lng: longitude.nullish(),
    accuracyM: z.number().min(0).max(40_000_000).nullish(),
    wifiName: text(64).nullish(),
    /** The access point. */
    bssid: text(40).nullish(),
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

/** It holds the times at which it changes, so that a saved copy stays right as the clock moves. */
export const attendanceStatus = z.object({
  /** Today in the company's zone. */
  date,
  openRecord: attendanceRecord.nullable(),
  /** When the open record closes by itself, with no check-out. */
  closesAt: instant.nullable(),
  /** From then on, a check-in for another shift takes the place of the open record. */
  replaceableFrom: instant.nullable(),
  /** Today's records, oldest first. */
  records: z.array(attendanceRecord),
  /** The shifts that have not ended, up to tomorrow's. */
  shifts: z.array(namedShift.extend({ siteId: id, attended: z.boolean() })),
  /** False in a browser, unless the company allows checking in from one. */
  deviceAllowed: z.boolean(),
});
export type AttendanceStatus = z.infer<typeof attendanceStatus>;

export const punchRoutes = {
  'GET /attendance/status': {
    summary: 'Whether the caller is checked in, their records of today and their next shifts',
    reply: attendanceStatus,
  },
  'POST /attendance/check-in': { summary: 'Check in', body: punchRequest, reply: attendanceRecord },
  'POST /attendance/check-out': {
    summary: 'Check out',
    body: punchRequest,
    reply: attendanceRecord,
  },
} satisfies RouteTable;
