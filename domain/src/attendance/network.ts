import type { Eligible } from './eligibility';
import type { RecordFlag } from './record';

/** Whether a punch came through what a site lists. Null where the site lists nothing of the kind. */
export interface NetworkMatch {
  accessPoint: boolean | null;
  address: boolean | null;
}

/** Somebody who checks in by GPS may well be on mobile data, so only a Wi-Fi claim is tested. */
export function networkFlags({ method }: Eligible<unknown>, match: NetworkMatch): RecordFlag[] {
  const flags: RecordFlag[] = [];
  if (method === 'gps') return flags;
  if (match.accessPoint === false) flags.push('unknown_access_point');
  if (match.address === false) flags.push('unknown_address');
  return flags;
}

/** For a site that requires this evidence. */
export function isOnNetwork({ accessPoint, address }: NetworkMatch): boolean {
  return accessPoint !== false && address !== false;
}
