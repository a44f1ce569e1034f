const defaults = () => ({
  locationOn: true,
  permission: { status: 'granted', granted: true },
  /** What the GPS reports: `{lat, lng, accuracyM, mocked?}`, or null for no fix. */
  fix: null,
  /** `{ssid, bssid?}` while on Wi-Fi. A phone that hides the name reports `ssid: null`. */
  wifi: null,
  isDevice: true,
});

/** The state of the pretend phone, which the stand-ins for native modules report. */
export const phone = { ...defaults(), keychain: new Map() };

export function resetPhone() {
  Object.assign(phone, defaults());
}
