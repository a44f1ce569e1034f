import { existsSync } from 'node:fs';
import { chromium } from '@playwright/test';
import which from 'which';
import { Failure, run } from './run';

// The headless shell comes first, as tests run about a sixth faster in it.
const NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
];

/** The setting CHROMIUM_PATH, else a browser on PATH, else where Playwright keeps its own. */
export function chromiumPath(): string {
  const onPath = NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  return process.env.CHROMIUM_PATH ?? onPath ?? chromium.executablePath();
}

const UNWANTED_FEATURES = [
  // Each window would load the address bar's menus as pages, which costs as much as the app does.
  'WebUIOmniboxPopup,WebUIOmniboxAimPopup,WebUIOmniboxFullPopup,PreloadTopChromeWebUI',
  'SpareRendererForSitePerProcess',
  // Playwright's own choices, which this flag replaces. The last line keeps Chromium from Google.
  'AvoidUnnecessaryBeforeUnloadCheckSync,AvoidCorsURLLoaderRestartOnRedirect,PaintHolding',
  'DestroyProfileOnBrowserClose,HttpsUpgrades,HttpsFirstBalancedModeAutoEnable,LensOverlay',
  'MediaRouter,SuppressFullscreenFromUnfocusedView,ThirdPartyStoragePartitioning',
  'OptimizationHints,NetworkTimeServiceQuerying,AimEnabled,PreconnectToSearch',
];

export function launchOptions(...flags: string[]) {
  return {
    executablePath: chromiumPath(),
    args: [`--disable-features=${UNWANTED_FEATURES.join()}`, ...flags],
  };
}

export async function ensureChromium() {
  if (existsSync(chromiumPath())) return;
  if (process.env.CHROMIUM_PATH !== undefined) {
    throw new Failure(`CHROMIUM_PATH names no file: ${process.env.CHROMIUM_PATH}`);
  }
  await run('playwright', ['install', '--no-shell', 'chromium']);
}
