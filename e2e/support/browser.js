import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { copyFile, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { chromium } from 'playwright-core';
import { signIn } from './page.js';

export const PHONE = { width: 360, height: 740 };
export const DESKTOP = { width: 1280, height: 800 };

const TIMEOUT_MS = 60_000;
const USUAL_PLACES = [
  '/usr/bin/chromium',
  '/usr/bin/chromium-browser',
  '/usr/bin/google-chrome',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

/** Chromium with a fake camera, which shows the JPEG at the path `camera` or else a test pattern. */
export async function launchBrowser({ url, camera }) {
  const executablePath = process.env.CHROMIUM_PATH ?? USUAL_PLACES.find(existsSync);
  assert.ok(executablePath, 'Install Chromium, or set CHROMIUM_PATH.');

  const scratch = await mkdtemp(join(tmpdir(), 'sales-audit-e2e-'));
  const feed = join(scratch, 'feed.mjpeg');
  if (camera) await copyFile(camera, feed);
  const args = [
    '--use-fake-device-for-media-stream',
    ...(camera ? [`--use-file-for-fake-video-capture=${feed}`] : []),
  ];
  const browser = await chromium.launch({ executablePath, args });
  const pageErrors = [];

  /** A blank page on a device of its own. */
  async function newPage({ viewport = PHONE, geolocation, permissions, ...contextOptions } = {}) {
    const context = await browser.newContext({
      baseURL: `${url}/app/`,
      locale: 'en-IN',
      permissions: permissions ?? ['camera', ...(geolocation ? ['geolocation'] : [])],
      // Playwright cannot intercept what passes through a service worker. To restart offline, pass 'allow'.
      serviceWorkers: 'block',
      viewport,
      geolocation,
      ...contextOptions,
    });
    context.setDefaultTimeout(TIMEOUT_MS);
    context.on('weberror', (fault) => pageErrors.push(fault.error().stack ?? fault.error().message));
    context.on('console', (message) => {
      const isNetworkNoise = message.text().startsWith('Failed to load resource');
      if (message.type() === 'error' && !isNetworkNoise) pageErrors.push(message.text());
    });
    return context.newPage();
  }

  /** A new page at `/app/<path>`, signed in unless `user` is null. */
  async function open(user, { path = '', ...options } = {}) {
    const page = await newPage(options);
    await page.goto(path || './');
    if (user) await signIn(page, user);
    return page;
  }

  async function close() {
    await browser.close();
    await rm(scratch, { recursive: true });
    assert.deepEqual(pageErrors, [], 'The page reported errors');
  }

  return { newPage, open, close };
}
