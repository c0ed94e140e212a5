import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';

import { ApiUser } from './api';

export { expect };

export const PHONE_VIEWPORT = { width: 390, height: 844 };
export const WIDE_VIEWPORT = { width: 1440, height: 900 };

export function getContextOptions() {
  return {
    baseURL: process.env.E2E_WEB_URL,
    viewport: PHONE_VIEWPORT,
    locale: 'en-GB',
    timezoneId: 'Europe/Madrid',
    reducedMotion: 'reduce' as const,
  };
}

/** Opens the app in `context`. With a `user`, it is signed in, and inside the user's workspace if any. */
export async function openApp(
  context: BrowserContext,
  user: ApiUser | null,
  path = '/',
): Promise<Page> {
  await context.addInitScript(
    ({ apiUrl, session }) => {
      if (location.protocol === 'http:' && !localStorage.getItem('testApiUrl')) {
        localStorage.setItem('testApiUrl', apiUrl);
        if (session) {
          localStorage.setItem('session', JSON.stringify(session));
        }
      }
    },
    { apiUrl: process.env.E2E_API_URL, session: user?.session },
  );
  const page = await context.newPage();
  await page.goto(path);
  if (user?.workspace) {
    await page.getByRole('button', { name: user.workspace.name }).first().click();
    await waitUntilSynced(page);
  }
  return page;
}

/** Waits until the sync badge, which the tabs and the sidebar show, has nothing left to send. */
export async function waitUntilSynced(page: Page): Promise<void> {
  await expect(
    getVisibleText(page, /^(Synced|Al día|\d+ to review|\d+ por revisar)$/).first(),
  ).toBeVisible({
    timeout: 60_000,
  });
}

export async function waitForServiceWorker(page: Page): Promise<void> {
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
}

/** Screens under the top one stay mounted, so text is looked for among visible elements. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function clickButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

export const test = base.extend<{
  owner: ApiUser;
  openDevice: (user: ApiUser | null, options?: object, path?: string) => Promise<Page>;
}>({
  // eslint-disable-next-line no-empty-pattern
  owner: async ({}, use) => use(await ApiUser.createOwner()),

  /**
   * Opens a browser profile of its own. `options` are Playwright's context options; an offline
   * reload needs `serviceWorkers: 'allow'`. An uncaught error in any page fails the test.
   */
  openDevice: async ({ browser }, use) => {
    const contexts: BrowserContext[] = [];
    const pageErrors: string[] = [];
    await use(async (user, options = {}, path = '/') => {
      const context = await browser.newContext({
        ...getContextOptions(),
        serviceWorkers: 'block',
        ...options,
      });
      context.on('weberror', webError => pageErrors.push(String(webError.error().stack)));
      contexts.push(context);
      return openApp(context, user, path);
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(pageErrors).toEqual([]);
  },
});
