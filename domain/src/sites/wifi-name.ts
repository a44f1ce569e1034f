// What phones report when they cannot or will not tell the name.
const unknownNames = new Set(['', '<unknown ssid>', 'Wi-Fi', 'WLAN']);

/** The name as it is compared, or null if unknown. Android drops every `"`, so all sides do. */
export function knownWifiName(name: string | null | undefined): string | null {
  const bare = name?.replaceAll('"', '').trim() ?? '';
  return unknownNames.has(bare) ? null : bare;
}
