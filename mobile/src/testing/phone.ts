const defaults = () => ({
  locationOn: true,
  permission: { status: 'granted', granted: true },
  /** What the person answers if asked for the permission. Null leaves it as it is. */
  answer: null,
  timesAsked: 0,
  /** What the GPS reports: `{lat, lng, accuracyM, mocked?, timestamp?}`, or null for no fix. */
  fix: null,
  /** `{ssid, bssid?}` while on Wi-Fi. A phone that hides the name reports `ssid: null`. */
  wifi: null,
  /** Android's Google Location Accuracy, which the person will not switch on. */
  networkLocation: true,
  isDevice: true,
});

/** The state of the pretend phone, which the stand-ins for native modules report. */
export const phone = { ...defaults(), keychain: new Map() };

export function resetPhone() {
  Object.assign(phone, defaults());
}
