import { z } from 'zod';
import { id, latitude, listOf, longitude, requiredText, text, type RouteTable } from '../wire';
import { knownWifiName } from './wifi-name';

export const site = z.object({
  id,
  companyId: id,
  name: z.string(),
  lat: z.number(),
  lng: z.number(),
  radiusM: z.number(),
  wifiNames: z.array(z.string()),
});
export type Site = z.infer<typeof site>;

export const wifiName = text(64)
  .transform(knownWifiName)
  .pipe(z.string('Phones cannot report this Wi-Fi name'));

const radiusMessage = 'Use a whole number from 50 to 1,000';

export const siteFields = z.object({
  name: requiredText(80),
  lat: latitude,
  lng: longitude,
  radiusM: z.int(radiusMessage).min(50, radiusMessage).max(1000, radiusMessage),
  wifiNames: z.array(wifiName).max(20, 'List at most 20 networks').optional(),
});

export const siteRoutes = {
  'GET /sites': { summary: 'List the sites in use, by name', reply: listOf(site) },
  'GET /sites/:id': { summary: 'One site', reply: site },
  'POST /sites': {
    summary: 'Create a site',
    access: 'administer',
    body: siteFields.extend({ id: id.optional() }),
    reply: site,
  },
  'PATCH /sites/:id': {
    summary: 'Change a site',
    access: 'administer',
    body: siteFields.partial(),
    reply: site,
  },
  'DELETE /sites/:id': {
    summary: 'Stop using a site. Past records keep it',
    access: 'administer',
  },
} satisfies RouteTable;
