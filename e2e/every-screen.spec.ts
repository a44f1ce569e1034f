import { prepareTour } from '../server/src/testing/index';
import { expect, fixAt, test } from './support';
import { prepareAxe } from './support/axe';
import { layoutFaults } from './support/layout-faults';
import { lengthenNames } from './support/long-names';
import { DESKTOP, PHONE } from './support/sizes';

// The sample company is in this machine's zone, and at work at this hour.
test.use({ serverOptions: { now: new Date('2027-01-12T10:30').toISOString() } });
test.setTimeout(900_000);

/** A screen draws its content a little after its header, and a list its rows after that. */
const drawn = () =>
  new Promise((resolve) =>
    requestAnimationFrame(() => requestIdleCallback(resolve, { timeout: 2000 })),
  );

async function startTour(server, signIn) {
  const { companyId, hr, paths } = await prepareTour(server);
  const page = await signIn(hr, { position: fixAt(20) });
  const faults = [];
  let screen = '/';
  page.on('response', (response) => {
    if (response.status() >= 400) faults.push(`${screen}: ${response.status()} ${response.url()}`);
  });

  async function open(path) {
    screen = path.replace(/[0-9a-f-]{36}/, 'id');
    await page.goto(path);
  }

  async function inspect(look, otherFaults = async () => []) {
    await expect(page.getByRole('heading').first(), screen).toBeVisible();
    await page.evaluate(drawn);
    // A long list has one of these below its end.
    await expect(page.getByText('Loading…').first(), screen).not.toBeInViewport();
    await page.evaluate(drawn);
    await expect(page.getByText('Something went wrong'), screen).toHaveCount(0);

    const found = [...(await otherFaults()), ...(await page.evaluate(layoutFaults))];
    faults.push(...found.map((fault) => `${screen}, ${look}: ${fault}`));
    const picture = `${process.env.SHOTS}/${look}${screen.replaceAll('/', '-')}.png`;
    if (process.env.SHOTS) await page.screenshot({ path: picture });
  }

  return { companyId, page, paths, faults, open, inspect };
}

test('every screen opens from its address, and passes axe and the layout checks on a dark desktop and a light phone', async ({
  server,
  signIn,
}) => {
  const { page, paths, faults, open, inspect } = await startTour(server, signIn);
  const axeFaults = await prepareAxe(page);
  async function change(size, colorScheme) {
    await page.setViewportSize(size);
    await page.emulateMedia({ colorScheme });
  }

  for (const path of paths) {
    await change(DESKTOP, 'dark');
    await open(path);
    await inspect('desktop', axeFaults);

    await change(PHONE, 'light');
    await expect(page.locator('html.t_light')).toBeAttached();
    await inspect('phone', axeFaults);
  }
  expect(faults).toEqual([]);
});

test('every screen passes the layout checks with long names and text at 200%, on a phone and a desktop', async ({
  server,
  signIn,
}) => {
  const { companyId, page, paths, faults, open, inspect } = await startTour(server, signIn);
  await lengthenNames(server, companyId);
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Page.setFontSizes', { fontSizes: { standard: 32 } });

  for (const path of paths) {
    await page.setViewportSize(PHONE);
    await open(path);
    await inspect('large-phone');

    await page.setViewportSize(DESKTOP);
    await inspect('large-desktop');
  }
  expect(faults).toEqual([]);
  await page.goto('/more');
  await expect(page.getByText('Sign out')).toHaveCSS('font-size', '34px');
});
