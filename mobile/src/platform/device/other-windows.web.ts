/** Tabs share one cookie, so a tab starts afresh when another signs somebody in or out. */
export function followOtherWindows(
  key: string,
  ownerOf: (saved: string | null) => string | undefined,
) {
  window.addEventListener('storage', (event) => {
    if (event.key === key && ownerOf(event.oldValue) !== ownerOf(event.newValue)) location.reload();
  });
}
