/** What Android reports when it withholds the real one. */
const WITHHELD = '02:00:00:00:00:00';

/** A BSSID as it is compared, or null if unknown. iOS drops the leading zero of each octet. */
export function knownAccessPoint(reported: string | null | undefined): string | null {
  const octets = (reported ?? '').toLowerCase().split(/[:-]/);
  if (octets.length !== 6 || !octets.every((octet) => /^[0-9a-f]{1,2}$/.test(octet))) return null;
  const bssid = octets.map((octet) => octet.padStart(2, '0')).join(':');
  return bssid === WITHHELD ? null : bssid;
}
