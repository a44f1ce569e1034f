import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import type { Locator, Page } from '@playwright/test';
import { chunk, range } from 'es-toolkit';
import { scrollUntil } from '../bench/src/screens/scroll-until';
import { chatAs, startDirect, startGroup } from '../server/src/testing/chat';
import { expect, test } from './support';
import { bubble, chatRow, composerOf } from './support/chat';
import { button } from './support/controls';
import { countRenders, rendersOnTap } from './support/renders';
import { savedOnDevice } from './support/storage';

const ROWS = 10_000;
const MOST_MOUNTED = 60;
const LARGEST_PAGE = '200';

async function insertMany(server, company, table: string, rowAt: (number: number) => object) {
  await server.services.unattended(company).write(async ({ db }) => {
    for (const rows of chunk(range(1, ROWS + 1).map(rowAt), 500)) {
      await db.insertInto(table).values(rows).execute();
    }
  });
}

/** Scrolls until the last row is there, and returns the most rows that were mounted at once. */
async function scrollThrough(page: Page, end: 'top' | 'bottom', rows: Locator, last: Locator) {
  await expect(rows.first()).toBeVisible();
  // The same rows in a quarter of the requests.
  await page.route(/[?&]cursor=/, (route) => {
    const url = new URL(route.request().url());
    url.searchParams.set('limit', LARGEST_PAGE);
    return route.continue({ url: url.href });
  });

  const mounted = [];
  await scrollUntil(page, end, async () => {
    mounted.push(await rows.count());
    return last.isVisible();
  });
  return Math.max(...mounted);
}

test('Home needs at most 800 kB of scripts, even with gzip', async ({
  company,
  request,
  signIn,
}) => {
  const html = await (await request.get('/')).text();
  const scripts = [...html.matchAll(/<script src="([^"]+)"/g)].map(([, path]) => path);
  let bytes = 0;
  for (const path of scripts)
    bytes += gzipSync(await (await request.get(path)).body(), { level: 9 }).length;
  expect(bytes).toBeLessThanOrEqual(800_000);

  const page = await signIn(await company.hire(), { path: '/healthz' });
  await page.route(
    ({ pathname }) => pathname.endsWith('.js') && !scripts.includes(pathname),
    () => 'never answered',
  );
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Check in' })).toBeVisible();
});

test('a cached Home is whole in its first frame', async ({ company, signIn }) => {
  const page = await signIn(await company.hire());
  await expect.poll(() => savedOnDevice(page)).toContain('\\"/home\\"');
  await page.addInitScript(() => {
    const observer = new MutationObserver(() => {
      window.firstText ||= document.querySelector('[role=main]')?.textContent;
    });
    observer.observe(document, { childList: true, subtree: true });
  });

  await page.reload();
  await expect(button(page, 'Check in')).toBeVisible();
  expect(await page.evaluate(() => window.firstText)).toContain('Open tasks');
});

test('a tap renders little before its first frame, however long the lists', async ({
  company,
  signIn,
}) => {
  const ana = await company.hire();
  for (const number of range(15)) await startGroup(company.hr, [ana], `Team ${number}`);
  const group = await startGroup(company.hr, [ana]);
  const hrs = await chatAs(company.hr);
  await Promise.all(range(20).map((number) => hrs.say(group, `Parcel ${number}.`)));
  const page = await signIn(ana, { path: '/healthz' });
  await page.addInitScript(countRenders);
  await page.goto('/');
  const tab = (name) => page.getByRole('tab', { name });

  async function tap(control: Locator, most: number, result: Locator) {
    const renders = await rendersOnTap(control);
    expect(renders).toBeGreaterThan(0);
    expect(renders).toBeLessThan(most);
    await expect(result).toBeVisible();
  }

  await tap(tab('Chat'), 150, chatRow(page, 'Launch'));
  await tap(tab('More'), 150, button(page, 'Sign out'));
  await expect(page.getByText('Launch')).toBeHidden();
  await tap(tab('Chat'), 120, chatRow(page, 'Launch'));
  await tap(chatRow(page, 'Launch'), 180, bubble(page, 'Parcel').first());
  await tap(button(page, 'Back'), 100, chatRow(page, 'Launch'));
  // This time its messages are on the device.
  await tap(chatRow(page, 'Launch'), 180, bubble(page, 'Parcel').first());
  await composerOf(page).fill('Thanks');
  await tap(button(page, 'Send'), 60, bubble(page, 'Thanks'));
  expect(await page.evaluate(() => window.renders.fullyStyled)).toBe(0);
});

test('a directory of 10,000 mounts only the rows near the window', async ({
  server,
  company,
  signIn,
}) => {
  const ids = range(ROWS + 1).map(() => randomUUID());
  await insertMany(server, company, 'users', (number) => {
    const code = `${number}`.padStart(5, '0');
    return {
      id: ids[number],
      fullName: `Worker ${code}`,
      sortName: `worker ${code}`,
      employeeCode: code,
      codeKey: code,
      role: 'employee',
      departmentId: company.hr.departmentId,
      status: 'active',
      createdAt: server.clock.now(),
    };
  });
  await insertMany(server, company, 'credentials', (number) => ({
    userId: ids[number],
    passwordHash: '',
  }));

  const page = await signIn(company.hr, { path: '/people' });
  const rows = page.getByText(/^Worker \d+$/);
  const last = page.getByText(`Worker ${ROWS}`);
  expect(await scrollThrough(page, 'bottom', rows, last)).toBeLessThan(MOST_MOUNTED);
});

test('a chat of 10,000 mounts only the messages near the window', async ({
  server,
  company,
  signIn,
}) => {
  const { hr } = company;
  const { id } = await startDirect(hr, await company.hire());
  await insertMany(server, company, 'messages', (seq) => ({
    id: randomUUID(),
    conversationId: id,
    seq,
    senderId: hr.id,
    tempId: `${seq}`,
    sentAt: server.clock.now() - ROWS + seq,
    text: `Line ${seq}.`,
  }));
  await server.services
    .unattended(company)
    .write(({ db }) =>
      db
        .updateTable('conversations')
        .set({ lastSeq: ROWS, lastMessageSeq: ROWS })
        .where('id', '=', id)
        .execute(),
    );

  const page = await signIn(hr, { path: `/chat/${id}` });
  const rows = page.locator('[role=article]');
  const first = rows.getByText('Line 1.');
  expect(await scrollThrough(page, 'top', rows, first)).toBeLessThan(MOST_MOUNTED);
});
