import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { chromium, type Locator } from 'playwright-core';
import { createServer } from 'vite';

export interface Finger {
  x: number;
  y: number;
  id?: number;
}

const FIRST_VISIT_MS = 180_000;

const OFFLINE_FLAGS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
];

const hearingFlags = (wavPath: string) => [
  '--use-fake-ui-for-media-stream',
  '--use-fake-device-for-media-stream',
  `--use-file-for-fake-audio-capture=${wavPath}%noloop`,
];

/** Serves the preview and opens it in Chromium as a phone with a touch screen. */
export async function openPhone({
  width = 390,
  height = 844,
  dark = false,
  locale = 'en-GB',
  iphone = false,
  /** A WAV file for Chromium's microphone. Without one, the app hears the demo hum. */
  wavPath = '',
} = {}) {
  const server = await createServer({
    configFile: 'dev/vite.config.mts',
    logLevel: 'error',
    server: { host: '127.0.0.1', watch: null },
  });
  await server.listen();
  const browser = await chromium.launch({
    executablePath:
      process.env.CHROMIUM ?? execSync('command -v chromium').toString().trim(),
    args: [...OFFLINE_FLAGS, ...(wavPath ? hearingFlags(wavPath) : [])],
  });
  const page = await browser.newPage({
    viewport: { width, height },
    deviceScaleFactor: 2,
    hasTouch: true,
    colorScheme: dark ? 'dark' : 'light',
    locale,
  });
  const devTools = await page.context().newCDPSession(page);
  const errors: string[] = [];
  page.on('pageerror', error => errors.push(error.stack || error.message));

  const phone = {
    page,

    /** Taps the control with this role and label. */
    tap: (
      name: string | RegExp,
      role: 'button' | 'tab' | 'radio' | 'switch' = 'button',
    ) => page.getByRole(role, { name, exact: true }).tap(),

    /** For start and move, `fingers` are all those down; for end, those that lift (none means all). */
    touch: (
      phase: 'Start' | 'Move' | 'End' | 'Cancel',
      fingers: Finger[] = [],
    ) =>
      devTools.send('Input.dispatchTouchEvent', {
        type: `touch${phase}`,
        touchPoints: fingers,
      }),

    /** Widens the window for as long as it takes to use the dev panel. */
    async inPanel<Result>(act: (panel: Locator) => Promise<Result>) {
      const size = page.viewportSize();
      await page.setViewportSize({ width: 900, height: 900 });
      const result = await act(page.getByLabel('Dev panel'));
      await page.setViewportSize(size);
      return result;
    },

    /** Fails if the page threw anything. */
    async close() {
      await browser.close();
      await server.close();
      assert.deepEqual(errors, []);
    },
  };

  // The first visit waits for Vite to prepare the libraries.
  async function visit() {
    const url = server.resolvedUrls.local[0] + (iphone ? '?iphone' : '');
    errors.length = 0;
    await page.goto(url, { timeout: FIRST_VISIT_MS });
    await Promise.race([
      page.getByRole('tablist').waitFor({ timeout: FIRST_VISIT_MS }),
      page.waitForEvent('pageerror', { timeout: 0 }),
    ]);
  }

  try {
    await visit();
    // Vite can drop that visit's requests while it prepares them.
    if (errors[0]?.includes('Failed to fetch dynamically')) await visit();
    assert.deepEqual(errors, []);
    if (!wavPath)
      await phone.inPanel(panel => panel.getByLabel('demo hum').check());
  } catch (error) {
    await phone.close();
    throw error;
  }
  return phone;
}
