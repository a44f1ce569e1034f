import { z } from 'zod';
import { id, latitude, listOf, longitude, requiredText, text, type RouteTable } from '../wire';
import { knownAccessPoint } from './access-point';
import { knownWifiName } from './wifi-name';

export const site = z.object({
  id,
  companyId: id,
  name: z.string(),
  lat: z.number(),
  lng: z.number(),
  radiusM: z.number(),
  wifiNames: z.array(z.string()),
  /** A punch must come through the access points and addresses that the site lists. */
  requireNetwork: z.boolean(),
  /** For HR only. */
  accessPoints: z.array(z.string()).optional(),
  /** For HR only. */
  addressRanges: z.array(z.string()).optional(),
});
export type Site = z.infer<typeof site>;

export const wifiName = text(64)
  .transform(knownWifiName)
  .pipe(z.string('Phones cannot report this Wi-Fi name'));

const accessPoint = text(40)
  .transform(knownAccessPoint)
  .pipe(z.string('Use a BSSID such as 3c:84:6a:0b:1f:e2'));

const addressRange = text(60).pipe(
  z.union(
    [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
    'Use an address or a range such as 203.0.113.0/28',
  ),
);

const radiusMessage = 'Use a whole number from 50 to 1,000';

export const siteFields = z.object({
  name: requiredText(80),
  lat: latitude,
  lng: longitude,
  radiusM: z.int(radiusMessage).min(50, radiusMessage).max(1000, radiusMessage),
  wifiNames: z.array(wifiName).max(20, 'List at most 20 networks').optional(),
  accessPoints: z.array(accessPoint).max(200, 'List at most 200 access points').optional(),
  addressRanges: z.array(addressRange).max(20, 'List at most 20 addresses').optional(),
  requireNetwork: z.boolean().optional(),
});

export const siteRoutes = {
  'GET /sites': { summary: 'List the sites in use, by name', reply: listOf(site) },
  'GET /sites/my-address': {
    summary: "The caller's address as the server sees it, to add to a site",
    access: 'administer',
    reply: z.object({ address: z.string() }),
  },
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
