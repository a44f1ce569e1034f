import { z } from 'zod';
import { person } from '../../staff/contract';
import { date, id, instant, listOf, pageQuery, queryFlag, text, type RouteTable } from '../../wire';
import { registrationStatuses } from '../booking';
import {
  bulkOutcome,
  capacity,
  obstacle,
  REASON_LENGTH,
  removalFields,
  shiftView,
  spanOfAtMost,
} from './common';

export const shiftSlot = shiftView
  .omit({ source: true, slotId: true })
  .extend({ id, capacity: z.number(), approvedCount: z.number() });
export type ShiftSlot = z.infer<typeof shiftSlot>;

export const shiftRegistration = z.object({
  id,
  slotId: id,
  userId: id,
  status: z.enum(registrationStatuses),
  decidedBy: id.nullable(),
  /** Why it was rejected, or why the person was taken off. */
  reason: z.string().nullable(),
  selfApproved: z.boolean(),
  createdAt: instant,
});
export type ShiftRegistration = z.infer<typeof shiftRegistration>;

export const calendarSlot = shiftSlot.extend({
  /** The caller's latest registration. */
  mine: shiftRegistration.nullable(),
  /** The caller's button, and why it is off. */
  action: z.enum(['register', 'cancel']),
  obstacle: obstacle.nullable(),
});
export type CalendarSlot = z.infer<typeof calendarSlot>;

export const slotDetail = calendarSlot.extend({
  /** Everyone approved, and those pending whom the caller may decide for. */
  people: z.array(
    z.object({
      registrationId: id,
      person,
      status: z.enum(['pending', 'approved']),
      canArrange: z.boolean(),
    }),
  ),
  /** Open requests for cover: the caller's own, and those of people whom they decide for. */
  covers: z.array(z.object({ id, askedBy: person, askedCount: z.number() })),
  canOffer: z.boolean(),
});
export type SlotDetail = z.infer<typeof slotDetail>;

export const publishFields = z
  .object({
    templateIds: z.array(id).min(1, 'Choose a shift').max(50, 'Choose at most 50 shifts'),
    from: date,
    to: date,
    /** 1 for Monday to 7 for Sunday. */
    weekdays: z.array(z.int().min(1).max(7)).min(1, 'Choose a day').max(7),
  })
  .superRefine(spanOfAtMost(93));

export const capacityFields = z.object({ capacity });

const optionalReason = z.object({ reason: text(REASON_LENGTH).optional() }).nullish();

export const slotRoutes = {
  'GET /shifts/slots': {
    summary: 'List slots by their start. Without dates, those of the week of `from` or of today',
    query: pageQuery
      .extend({
        from: date.optional(),
        to: date.optional(),
        siteId: id.optional(),
        /** Only slots with a place left. */
        withGaps: queryFlag.optional(),
      })
      .superRefine(spanOfAtMost(93)),
    reply: listOf(calendarSlot),
  },
  'GET /shifts/slots/:id': { summary: 'One slot, with who is on it', reply: slotDetail },
  'POST /shifts/slots': {
    summary: 'Publish a slot from a template',
    access: 'administer',
    body: z.object({ id: id.optional(), templateId: id, date, capacity: capacity.optional() }),
    reply: shiftSlot,
  },
  'POST /shifts/slots/publish': {
    summary: 'Publish slots on some weekdays of a range. Those that exist are skipped',
    access: 'administer',
    body: publishFields,
    reply: z.object({ created: z.number(), skipped: z.number() }),
  },
  'PATCH /shifts/slots/:id': {
    summary: "Change a slot's capacity",
    access: 'administer',
    body: capacityFields,
    reply: shiftSlot,
  },
  'DELETE /shifts/slots/:id': {
    summary: 'Call off a slot, and tell everyone on it',
    access: 'administer',
  },
  'POST /shifts/slots/:id/register': { summary: 'Ask for a place', reply: shiftRegistration },
  'POST /shifts/slots/:id/assign': {
    summary: 'Put people on a slot, approved at once',
    access: 'leadTeam',
    body: z.object({ userIds: z.array(id).min(1).max(500) }),
    reply: bulkOutcome,
  },
  'POST /shifts/registrations/:id/approve': {
    summary: 'Approve a registration. A second approval changes nothing',
    access: 'leadTeam',
    reply: shiftRegistration,
  },
  'POST /shifts/registrations/:id/reject': {
    summary: 'Reject a pending registration',
    access: 'leadTeam',
    body: optionalReason,
    reply: shiftRegistration,
  },
  'POST /shifts/registrations/:id/cancel': {
    summary: "Cancel one's own registration, until 12 hours before the start",
    reply: shiftRegistration,
  },
  'POST /shifts/registrations/:id/remove': {
    summary: 'Take a person off a slot, and perhaps put another in their place',
    access: 'leadTeam',
    body: removalFields,
    reply: shiftRegistration,
  },
} satisfies RouteTable;
