/** Raise it when a change to the API leaves older apps unable to work. */
export const OLDEST_APP_VERSION = '0.1.0';

export const APP_VERSION_HEADER = 'x-app-version';

export const VERSION_PATTERN = /^\d{1,5}\.\d{1,5}\.\d{1,5}$/;

export function isOlder(version: string, than: string) {
  const [parts, otherParts] = [version.split('.').map(Number), than.split('.').map(Number)];
  const firstDifference = parts.map((part, index) => part - (otherParts[index] ?? 0)).find(Boolean);
  return (firstDifference ?? 0) < 0;
}
