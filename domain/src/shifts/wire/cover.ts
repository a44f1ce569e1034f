import { z } from 'zod';
import { person } from '../../staff/contract';
import { id, listOf, type RouteTable } from '../../wire';
import { MAX_ASKED } from '../booking';
import { capacity, obstacle } from './common';
import { shiftRegistration, shiftSlot } from './slots';

export const freePerson = z.object({
  person,
  /** The time between this shift and their nearest, where that is under 11 hours. */
  shortRestMinutes: z.number().nullable(),
  /** What they already work in the slot's week. */
  weekMinutes: z.number(),
  /** They have had a place on this template within four weeks. */
  isRegular: z.boolean(),
});
export type FreePerson = z.infer<typeof freePerson>;

export const coverInvitation = z.object({
  id,
  slot: shiftSlot,
  askedBy: person,
  /** A colleague offers their own place. Otherwise a manager is filling a gap. */
  isOffer: z.boolean(),
  obstacle: obstacle.nullable(),
});
export type CoverInvitation = z.infer<typeof coverInvitation>;

const asked = z.object({ id, askedCount: z.number() });

export const coverRoutes = {
  'GET /shifts/slots/:id/free': {
    summary: `Up to ${MAX_ASKED} of the caller's people who are free for a slot, the rested first`,
    access: 'leadTeam',
    reply: listOf(freePerson),
  },
  'POST /shifts/slots/:id/cover': {
    summary: 'Ask free people to fill a gap. Without `userIds`, those who are free and rested',
    access: 'leadTeam',
    body: z.object({
      userIds: z.array(id).min(1).max(MAX_ASKED).optional(),
      places: capacity.default(1),
    }),
    reply: asked,
  },
  'POST /shifts/registrations/:id/offer': {
    summary: "Offer one's place to free colleagues. It stays one's own until somebody accepts",
    reply: asked,
  },
  'GET /shifts/covers': {
    summary: 'The open requests for cover that the caller was sent',
    reply: listOf(coverInvitation),
  },
  'POST /shifts/covers/:id/accept': { summary: 'Take the shift', reply: shiftRegistration },
  'POST /shifts/covers/:id/decline': { summary: 'Turn a request for cover down' },
  'DELETE /shifts/covers/:id': { summary: 'Withdraw an offer or a request for cover' },
} satisfies RouteTable;
