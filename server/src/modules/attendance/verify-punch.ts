import { judgeEligibility, type Ineligible, type PunchRequest } from '@allone/domain/attendance';
import type { Site } from '@allone/domain/sites';
import { requireSite, sitesInUse } from '#modules/sites/index';
import type { PunchEvidence } from '#platform/database/tables/attendance';
import { Refusal } from '#platform/errors';
import type { Reading } from '#platform/features/index';

export function mayPunchFromDevice({ actor, company }: Reading) {
  return !actor.inBrowser || company.browserCheckIn;
}

/** Decides where the caller is from what their device reports, or refuses the punch. */
export async function verifyPunch(context: Reading, request: PunchRequest) {
  const { db, actor } = context;
  const { lat = null, lng = null, accuracyM = null, siteId } = request;
  const sites = await sitesInUse(db);
  if (siteId && !sites.some((site) => site.id === siteId)) await requireSite(db, siteId);
  if (!mayPunchFromDevice(context)) {
    throw new Refusal(403, 'browser_check_in_off', 'Your company takes check-ins from phones only');
  }

  const position = lat === null || lng === null ? null : { lat, lng, accuracyM };
  // A browser cannot read a Wi-Fi name, so one that it sends was made up.
  const wifiName = actor.inBrowser ? null : (request.wifiName ?? null);
  const verdict = judgeEligibility({ position, wifiName, mock: request.mock === true }, sites);
  if (!verdict.allowed) throw new Refusal(422, verdict.reason, explain(verdict));

  const evidence: PunchEvidence = {
    siteId: verdict.site.id,
    method: verdict.method,
    lat,
    lng,
    accuracyM: position && accuracyM,
    distanceM: verdict.distanceM,
    wifiName,
    deviceId: actor.deviceId,
    flags: actor.inBrowser ? [...verdict.flags, 'browser'] : verdict.flags,
  };
  return { site: verdict.site, evidence };
}

function explain({ reason, site, distanceM }: Ineligible<Site>) {
  switch (reason) {
    case 'mock':
      return 'A mock location or a simulator cannot be used to check in';
    case 'no_sites':
      return 'Your company has no work site yet. Ask HR to add one';
    case 'no_position':
      return "Turn on Location, or join the site's Wi-Fi";
    case 'imprecise':
      return 'Location too imprecise, move outdoors';
    case 'too_far':
      return `You are ${distanceM} m from ${site?.name}. Come within ${site?.radiusM} m`;
  }
}
