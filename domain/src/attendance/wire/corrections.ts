import { z } from 'zod';
import { person } from '../../staff/contract';
import {
  date,
  id,
  instant,
  instantInput,
  listOf,
  pageQuery,
  requiredText,
  text,
  type RouteTable,
} from '../../wire';
import { requestKinds, requestStatuses } from '../extra-time';
import { MAX_CLEARED_AT_ONCE } from '../periods';
import { exceptionFlags, MOCK_BLOCKED } from '../record';

/** A correction, an entry by hand or extra time, and what was decided. */
export const attendanceRequest = z.object({
  id,
  kind: z.enum(requestKinds),
  status: z.enum(requestStatuses),
  date,
  recordId: id.nullable(),
  /** The times asked for. An end that is null stays as it was. */
  checkInAt: instant.nullable(),
  checkOutAt: instant.nullable(),
  /** The times that these replace. */
  previousInAt: instant.nullable(),
  previousOutAt: instant.nullable(),
  /** Of extra time. */
  minutes: z.int().nullable(),
  reason: z.string().nullable(),
  /** The time is that of an attempt that never reached the server. */
  unverified: z.boolean(),
  /** Null for extra time, which is listed by itself. */
  requestedBy: person.nullable(),
  createdAt: instant,
  decidedBy: person.nullable(),
  decidedAt: instant.nullable(),
  selfApproved: z.boolean(),
  note: z.string().nullable(),
  actions: z.array(z.enum(['withdraw', 'decide'])),
});
export type AttendanceRequest = z.infer<typeof attendanceRequest>;

export const correctionFields = z.object({
  id: id.optional(),
  /** By default the caller. */
  userId: id.optional(),
  /** Left out, the times are those of a record that is missing. */
  recordId: id.optional(),
  checkInAt: instantInput.optional(),
  checkOutAt: instantInput.optional(),
  reason: requiredText(500),
  unverified: z.boolean().optional(),
});

export const attendanceException = z.object({
  /** The record's, unless it is about a mock location. */
  id,
  person,
  date,
  /** For a mock location, the time of the first attempt. */
  checkInAt: instant,
  checkOutAt: instant.nullable(),
  flags: z.array(z.enum([...exceptionFlags, MOCK_BLOCKED])),
  /** What a missing check-out can be set to. */
  shiftEndsAt: instant.nullable(),
});
export type AttendanceException = z.infer<typeof attendanceException>;

export const correctionRoutes = {
  'POST /attendance/corrections': {
    summary: "Ask for other times or a missing record. HR's entry for somebody else counts at once",
    body: correctionFields,
    reply: attendanceRequest,
  },
  'POST /attendance/corrections/:id/withdraw': {
    summary: "Take back one's own request while it waits",
    reply: attendanceRequest,
  },
  'GET /attendance/exceptions': {
    summary: 'Records and blocked mock locations that HR should look at, newest first',
    access: 'overseeCompany',
    query: pageQuery,
    reply: listOf(attendanceException),
  },
  'POST /attendance/exceptions/clear': {
    summary: 'Take exceptions off the list. Each succeeds or fails by itself',
    access: 'administer',
    body: z.object({
      recordIds: z.array(id).min(1).max(MAX_CLEARED_AT_ONCE),
      /** `shift_end` enters the shift's end as a missing check-out. `as_is` changes no time. */
      how: z.enum(['as_is', 'shift_end']),
      note: text(500).optional(),
    }),
    reply: z.object({
      done: z.int(),
      failed: z.array(z.object({ id, code: z.string(), message: z.string() })),
    }),
  },
} satisfies RouteTable;
