/**
 * What `avatarUrl`, `imageUrl` and their like hold: the address at which a signed-in caller gets a
 * short-lived link. It never changes and grants nothing, so records that hold it can be cached.
 */
export function mediaUrl(key: string): string;
export function mediaUrl(key: string | null): string | null;
export function mediaUrl(key: string | null) {
  return key === null ? null : `/api/media/${key}/url`;
}

/** The key in a `mediaUrl`. */
export function mediaKeyOf(url: string) {
  return url.replace(/^\/api\/media\/|\/url$/g, '');
}
