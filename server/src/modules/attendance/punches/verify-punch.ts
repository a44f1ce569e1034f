import {
  isOnNetwork,
  judgeEligibility,
  networkFlags,
  type Ineligible,
  type NetworkMatch,
  type PunchRequest,
  type RefusalReason,
} from '@allone/domain/attendance';
import { knownAccessPoint, knownWifiName } from '@allone/domain/sites';
import {
  isAddressIn,
  plainAddress,
  requireSite,
  sitesForPunch,
  type FullSite,
} from '#modules/sites/index';
import type { PunchEvidence } from '#platform/database/tables/attendance';
import { Refusal } from '#platform/errors';
import type { Reading, Writing } from '#platform/features/index';
import { otherUserOfDevice } from './shared-devices';

export interface PunchInput {
  body: PunchRequest;
  /** Where the request came from, as the server saw it. */
  address?: string;
}

/** Carries what was known, since the attempt is kept although its transaction is undone. */
export class PunchRefused extends Refusal {
  constructor(
    readonly reason: RefusalReason,
    message: string,
    readonly evidence: PunchEvidence,
  ) {
    super(reason === 'browser_check_in_off' ? 403 : 422, reason, message);
  }
}

export function mayPunchFromDevice({ actor, company }: Reading) {
  return !actor.inBrowser || company.browserCheckIn;
}

/** Decides where the caller is from what their device reports, or refuses the punch. */
export async function verifyPunch(change: Writing, input: PunchInput, rosteredSiteId?: string) {
  const { siteId, mock } = input.body;
  const sites = await sitesForPunch(change.db);
  if (siteId && !sites.some((site) => site.id === siteId)) await requireSite(change.db, siteId);

  const reported = reportedIn(change, input);
  if (!mayPunchFromDevice(change)) {
    const message = 'Your company takes check-ins from phones only';
    throw new PunchRefused('browser_check_in_off', message, reported);
  }

  const { lat, lng, accuracyM = null, wifiName = null } = reported;
  const position = lat === undefined || lng === undefined ? null : { lat, lng, accuracyM };
  const judgeAmong = (candidates: readonly FullSite[]) =>
    judgeEligibility({ position, wifiName, mock: mock === true }, candidates, rosteredSiteId);
  const accepts = (site: FullSite) => !site.requireNetwork || isOnNetwork(match(reported, site));

  const verdict = judgeAmong(sites.filter(accepts));
  if (!verdict.allowed) {
    const refused = judgeAmong(sites);
    const evidence = {
      ...reported,
      siteId: refused.site?.id,
      distanceM: refused.distanceM ?? undefined,
    };
    if (!refused.allowed) throw new PunchRefused(refused.reason, explain(refused), evidence);
    const message = `${refused.site.name} takes check-ins through its own network only. Join its Wi-Fi, and switch off any VPN`;
    throw new PunchRefused('network_required', message, evidence);
  }

  const { site, method, distanceM } = verdict;
  const sharedWithId = await otherUserOfDevice(change);
  const flags = [
    ...reported.flags,
    ...verdict.flags,
    ...networkFlags(verdict, match(reported, site)),
  ];
  if (sharedWithId) flags.push('shared_device');
  const evidence: PunchEvidence = {
    ...reported,
    siteId: site.id,
    method,
    distanceM: distanceM ?? undefined,
    sharedWithId,
    flags,
  };
  return { site, method, evidence };
}

function reportedIn({ actor, now }: Reading, { body, address }: PunchInput): PunchEvidence {
  // A browser cannot read anything of the Wi-Fi, so what it sends of it was made up.
  const wifi = actor.inBrowser ? {} : body;
  return {
    at: now,
    lat: body.lat ?? undefined,
    lng: body.lng ?? undefined,
    accuracyM: typeof body.lat === 'number' ? (body.accuracyM ?? undefined) : undefined,
    wifiName: knownWifiName(wifi.wifiName) ?? undefined,
    bssid: knownAccessPoint(wifi.bssid) ?? undefined,
    address: address && plainAddress(address),
    deviceId: actor.deviceId ?? undefined,
    flags: actor.inBrowser ? ['browser'] : [],
  };
}

function match({ bssid = '', address = '' }: PunchEvidence, site: FullSite): NetworkMatch {
  return {
    accessPoint: site.accessPoints.length > 0 ? site.accessPoints.includes(bssid) : null,
    address: site.addressRanges.length > 0 ? isAddressIn(address, site.addressRanges) : null,
  };
}

function explain({ reason, site, distanceM }: Ineligible<FullSite>) {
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
