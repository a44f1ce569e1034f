import { expect } from '@playwright/test';

/** HR honours the person, whose browser is in the background, and they press what it shows. */
export async function followNotification(page, hr, person) {
  await page.evaluate(() => {
    document.hasFocus = () => false;
    window.Notification = class {
      static permission = 'granted';
      set onclick(press) {
        setTimeout(press);
      }
      close() {}
    };
  });

  // Again until the socket is up, which nothing on the screen tells.
  const body = { kind: 'recognition', honoreeId: person.id, recognitionTitle: 'Star' };
  await expect(async () => {
    await hr.call('POST /posts', { body });
    await expect(page).toHaveURL(/\/posts\//, { timeout: 5000 });
  }).toPass();
  await page.evaluate(() => delete document.hasFocus);
}
