import { minBy } from 'es-toolkit';
import { knownWifiName, metresBetween, type Point } from '../sites';

export const MAX_ACCURACY_M = 100;

/** How far outside a site's circle a fix must surely lie to contradict its Wi-Fi. */
const DISAGREEMENT_M = 100;

export const punchMethods = ['gps', 'wifi', 'both'] as const;
export type PunchMethod = (typeof punchMethods)[number];

export const refusalReasons = [
  'mock',
  'no_sites',
  'no_position',
  'imprecise',
  'too_far',
  'network_required',
  'browser_check_in_off',
] as const;
export type RefusalReason = (typeof refusalReasons)[number];

export type EvidenceFlag = 'gps_disagrees' | 'wifi_name_only';

export interface Evidence {
  position: (Point & { accuracyM: number | null }) | null;
  wifiName: string | null;
  /** The phone reported a mock location, or is a simulator. */
  mock: boolean;
}

export interface Fence extends Point {
  id: string;
  radiusM: number;
  wifiNames: string[];
}

export interface Eligible<Site> {
  allowed: true;
  site: Site;
  method: PunchMethod;
  distanceM: number | null;
  flags: EvidenceFlag[];
}

export interface Ineligible<Site> {
  allowed: false;
  reason: 'mock' | 'no_sites' | 'no_position' | 'imprecise' | 'too_far';
  /** The nearest site, once there is a position. */
  site: Site | null;
  distanceM: number | null;
}

export type Eligibility<Site> = Eligible<Site> | Ineligible<Site>;

/** Whether somebody may check in or out here. The app previews it, and the server decides. */
export function judgeEligibility<Site extends Fence>(
  evidence: Evidence,
  sites: readonly Site[],
  rosteredSiteId: string | null = null,
): Eligibility<Site> {
  const matches = sites.map((site) => matchSite(evidence, site));
  const nearestOf = (candidates: typeof matches) => minBy(candidates, (m) => m.distanceM ?? 0);

  // Branches often share one Wi-Fi name, so a site that GPS contradicts comes last.
  const qualified = matches.filter((match) => match.inside || match.onWifi);
  const plausible = qualified.filter((match) => !match.farAway);
  const chosen =
    plausible.find((match) => match.site.id === rosteredSiteId) ??
    nearestOf(plausible) ??
    nearestOf(qualified);

  if (evidence.mock || !chosen) {
    const nearest = evidence.position ? nearestOf(matches) : undefined;
    return {
      allowed: false,
      reason: refusalReason(evidence, sites),
      site: nearest?.site ?? null,
      distanceM: nearest?.distanceM ?? null,
    };
  }

  const flags: EvidenceFlag[] = [];
  if (chosen.farAway) flags.push('gps_disagrees');
  if (!evidence.position) flags.push('wifi_name_only');
  const method = !chosen.onWifi ? 'gps' : chosen.inside ? 'both' : 'wifi';
  return { allowed: true, site: chosen.site, method, distanceM: chosen.distanceM, flags };
}

function matchSite<Site extends Fence>({ position, wifiName }: Evidence, site: Site) {
  const name = knownWifiName(wifiName);
  const onWifi = name !== null && site.wifiNames.includes(name);
  if (!position) return { site, onWifi, distanceM: null, inside: false, farAway: false };

  // Rounded up, so that a refusal never shows a distance that looks like it is inside.
  const distanceM = Math.ceil(metresBetween(position, site));
  const uncertaintyM = position.accuracyM || Infinity;
  return {
    site,
    onWifi,
    distanceM,
    inside: isPrecise(position) && distanceM <= site.radiusM,
    farAway: distanceM - uncertaintyM > site.radiusM + DISAGREEMENT_M,
  };
}

function isPrecise({ accuracyM }: { accuracyM: number | null }) {
  return accuracyM !== null && accuracyM > 0 && accuracyM <= MAX_ACCURACY_M;
}

function refusalReason({ mock, position }: Evidence, sites: readonly Fence[]) {
  if (mock) return 'mock';
  if (sites.length === 0) return 'no_sites';
  if (!position) return 'no_position';
  return isPrecise(position) ? 'too_far' : 'imprecise';
}
