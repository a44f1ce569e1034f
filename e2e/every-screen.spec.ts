import AxeBuilder from '@axe-core/playwright';
import { prepareTour } from '../server/src/testing/index';
import { expect, fixAt, test } from './support';
import { layoutFaults } from './support/layout-faults';

test.use({ serverOptions: { now: '2027-01-12T10:30:00+07:00' } });

const looks = [
  { name: 'a phone in light', desktop: false, colorScheme: 'light' },
  { name: 'a desktop in dark', desktop: true, colorScheme: 'dark' },
] as const;

for (const { name, desktop, colorScheme } of looks) {
  test(`every screen opens from its address and passes axe and the layout checks, on ${name}`, async ({
    server,
    signIn,
  }) => {
    test.setTimeout(900_000);
    const { hr, paths } = await prepareTour(server);
    const page = await signIn(hr, { desktop, position: fixAt(20) });
    await page.emulateMedia({ colorScheme });

    const faults = [];
    for (const path of paths) {
      const screen = path.replace(/[0-9a-f-]{36}/, 'id');
      page.removeAllListeners('response').on('response', (response) => {
        if (response.status() >= 400)
          faults.push(`${screen}: ${response.status()} ${response.url()}`);
      });
      await page.goto(path);
      await expect(page.getByRole('heading').first(), screen).toBeVisible();
      // A long list has one of these below its end.
      await expect(page.getByText('Loading…').first(), screen).not.toBeInViewport();
      await expect(page.getByText('Something went wrong'), screen).toHaveCount(0);

      const { violations } = await new AxeBuilder({ page })
        .options({ resultTypes: ['violations'] })
        .setLegacyMode()
        .analyze();
      for (const { id, impact, nodes } of violations) {
        if (impact !== 'serious' && impact !== 'critical') continue;
        faults.push(`${screen}: ${id} ${nodes[0].html.replace(/ (class|style)="[^"]*"/g, '')}`);
      }
      for (const fault of await page.evaluate(layoutFaults)) faults.push(`${screen}: ${fault}`);
      const picture = `${process.env.SHOTS}/${colorScheme}${screen.replaceAll('/', '-')}.png`;
      if (process.env.SHOTS) await page.screenshot({ path: picture });
    }
    expect(faults).toEqual([]);
  });
}
