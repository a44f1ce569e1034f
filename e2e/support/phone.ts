import type { Page } from '@playwright/test';

/** All that `wifi.web.ts` ever reports, as the build writes it. */
const NO_WIFI = /status:["'`]unsupported["'`],name:null,bssid:null/;

/**
 * Makes a page that has not loaded yet pass for a phone on that network. No browser can read a
 * Wi-Fi name, and the server believes none that claims to, so two things change on the wire: the
 * device module's answer, and who signs in. The screens, the rules and the server are the real ones.
 */
export async function passForPhoneOnWifi(page: Page, name: string) {
  const onWifi = `status:'connected',name:${JSON.stringify(name)},bssid:null`;
  await page.route('**/*.js', async (route) => {
    const script = await (await route.fetch()).text();
    await route.fulfill({ contentType: 'text/javascript', body: script.replace(NO_WIFI, onWifi) });
  });

  await page.route('**/api/auth/login', async (route) => {
    const { device, ...body } = route.request().postDataJSON();
    // Sent from here, because a browser would add its Origin.
    const reply = await fetch(route.request().url(), {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ ...body, cookie: false, device: { ...device, platform: 'android' } }),
    });
    await route.fulfill({ status: reply.status, json: await reply.json() });
  });
}
