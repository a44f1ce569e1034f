import type { Page } from '@playwright/test';

export interface Fix {
  lat: number;
  lng: number;
  accuracyM?: number | null;
}

/** Allows the page to know its position, and puts it there. Null takes the fix away. */
export async function moveTo(page: Page, fix: Fix | null) {
  await page
    .context()
    .setGeolocation(
      fix && { latitude: fix.lat, longitude: fix.lng, accuracy: fix.accuracyM ?? 10 },
    );
  await page.context().grantPermissions(['geolocation']);
}
