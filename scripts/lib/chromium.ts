import { existsSync } from 'node:fs';
import { chromium } from '@playwright/test';
import which from 'which';
import { Failure, run } from './run';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

/** The setting CHROMIUM_PATH, else a browser on PATH, else where Playwright keeps its own. */
export function chromiumPath(): string {
  const onPath = NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  return process.env.CHROMIUM_PATH ?? onPath ?? chromium.executablePath();
}

export async function ensureChromium() {
  if (existsSync(chromiumPath())) return;
  if (process.env.CHROMIUM_PATH !== undefined) {
    throw new Failure(`CHROMIUM_PATH names no file: ${process.env.CHROMIUM_PATH}`);
  }
  await run('playwright', ['install', '--no-shell', 'chromium']);
}
