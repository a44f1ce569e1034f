import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { fromRoot } from '../../scripts/lib/root';
import {
  startTestServer,
  type TestCompany,
  type TestServer,
  type TestServerOptions,
} from '../../server/src/testing/index';
import { moveTo, type Fix } from './position';
import { signedInStorage, submitSignInForm, type Credentials } from './sign-in';
import { DESKTOP } from './sizes';

interface Visit {
  path?: string;
  desktop?: boolean;
  position?: Fix;
}

type SignIn = (person: { credentials: Credentials }, visit?: Visit) => Promise<Page>;

interface Fixtures {
  /** Set with `test.use`, for example to start the clock at another time. */
  serverOptions: TestServerOptions;
  /** The test's own server, in this process, serving the web build. */
  server: TestServer;
  company: TestCompany;
  /** Errors that no page caught, and breaches of the content security policy.
   * Any left in this list fail the test. */
  pageErrors: Error[];
  /** Opens the app in a browser of its own, signed out. */
  openApp(visit?: Visit, options?: BrowserContextOptions): Promise<Page>;
  /** The same, already signed in. */
  signIn: SignIn;
  /** The same, by way of the sign-in screen. */
  signInWithForm: SignIn;
}

function collectErrors(context: BrowserContext, errors: Error[]) {
  return context
    .on('weberror', (webError) => errors.push(webError.error()))
    .on('console', (message) => {
      if (message.text().includes('Content Security Policy'))
        errors.push(new Error(message.text()));
    });
}

/** The app loads on in the background, so a route may still be at work when its test ends. */
async function dropRoutes(context: BrowserContext) {
  const routers = [context, ...context.pages()];
  // One that the test has closed refuses, and has no routes left.
  await Promise.allSettled(
    routers.map((router) => router.unrouteAll({ behavior: 'ignoreErrors' })),
  );
}

export const test = base.extend<Fixtures>({
  serverOptions: [{}, { option: true }],

  async server({ serverOptions }, use) {
    const server = await startTestServer({ webRoot: fromRoot('dist/web'), ...serverOptions });
    await use(server);
    await server.close();
  },

  company: async ({ server }, use) => use(await server.createCompany()),

  baseURL: ({ server }, use) => use(server.url),

  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this.
  async pageErrors({}, use) {
    const errors: Error[] = [];
    await use(errors);
    expect(
      errors.map((error) => error.stack),
      'uncaught errors in a page',
    ).toEqual([]);
  },

  async context({ context, pageErrors }, use) {
    await use(collectErrors(context, pageErrors));
    await dropRoutes(context);
  },

  async openApp({ browser, pageErrors }, use) {
    const contexts: BrowserContext[] = [];
    await use(async ({ path = '/', desktop, position } = {}, options = {}) => {
      const context = await browser.newContext({
        ...(desktop && { viewport: DESKTOP }),
        ...options,
      });
      contexts.push(collectErrors(context, pageErrors));
      const page = await context.newPage();
      if (position) await moveTo(page, position);
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map(dropRoutes));
    await Promise.all(contexts.map((context) => context.close()));
  },

  async signIn({ server, openApp }, use) {
    await use(async ({ credentials }, visit) =>
      openApp(visit, { storageState: await signedInStorage(server.url, credentials) }),
    );
  },

  async signInWithForm({ openApp }, use) {
    await use(async ({ credentials }, visit) => {
      const page = await openApp(visit);
      await submitSignInForm(page, credentials);
      await expect(page).not.toHaveURL(/\/sign-in/);
      return page;
    });
  },
});
