import { z } from 'zod';
import { id, instant, requiredText, type RouteTable } from '../wire';

export const company = z.object({
  id,
  name: z.string(),
  code: z.string(),
  contractStatus: z.enum(['active', 'suspended']),
  timezone: z.string(),
  /** The zone's offsets from five years ago to two years ahead. */
  zoneOffsets: z.array(z.object({ from: instant, minutes: z.number() })),
  /** A browser cannot detect a mock location, so checking in from one is off by default. */
  browserCheckIn: z.boolean(),
});
export type Company = z.infer<typeof company>;

export const companyCode = z
  .string()
  .trim()
  .regex(/^[A-Za-z0-9-]{2,20}$/, 'Use 2 to 20 letters, digits or hyphens')
  .toUpperCase();

export const companySettings = z.object({ name: requiredText(100), browserCheckIn: z.boolean() });

export const companyRoutes = {
  'GET /company': { summary: "The caller's company", reply: company },
  'PATCH /company': {
    summary: "Change the company's settings",
    access: 'administer',
    body: companySettings.partial(),
    reply: company,
  },
} satisfies RouteTable;
