/** Captures screens in every variant, and checks each with axe. */
import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { createInstance } from 'i18next';

import { getTranslations } from '../../src/i18n/translations';
import { ApiUser } from './api';
import { expect, PHONE_VIEWPORT, test, WIDE_VIEWPORT } from './fixtures';

const SETTLE_MS = 500;
const SMALL_VIEWPORT = { width: 320, height: 640 };

const LAYOUTS = {
  phone: PHONE_VIEWPORT,
  wide: WIDE_VIEWPORT,
  small: SMALL_VIEWPORT,
  large: PHONE_VIEWPORT,
};
const ALL_VARIANTS = ['phone-en', 'phone-es', 'wide-en', 'wide-es', 'small-es', 'large-en'];

/** Runs in the page. A browser has no system text size, so this doubles each text as a phone would. */
function doubleTextSize() {
  const texts = [...document.querySelectorAll<HTMLElement>('[dir=auto], [dir=auto] span, input')]
    .filter(
      element => !element.dataset.isDoubled && !element.closest('[aria-hidden=true], [role=tab]'),
    )
    .map(element => ({ element, fontSize: parseFloat(getComputedStyle(element).fontSize) }))
    .filter(({ element }) => getComputedStyle(element).fontFamily !== 'Ionicons');
  for (const { element, fontSize } of texts) {
    element.dataset.isDoubled = 'true';
    Object.assign(element.style, { fontSize: `${2 * fontSize}px`, lineHeight: '1.35' });
  }
}

async function checkAccessibility(page: Page, name: string) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .analyze();
  const problems = violations
    .filter(violation => ['serious', 'critical'].includes(violation.impact))
    .map(
      violation =>
        `${violation.id}: ${violation.nodes[0].html.slice(0, 300)} ${violation.nodes[0].failureSummary}`,
    );
  expect.soft(problems, name).toEqual([]);
}

/**
 * Registers `walkThrough` for each layout and language, or for those in `SCREENSHOT_VARIANTS`.
 * `capture(page, name)` writes `output/screenshots/<area>-<name>-<variant>-<scheme>.png`.
 */
export function defineScenes(area: string, walkThrough) {
  for (const variant of process.env.SCREENSHOT_VARIANTS?.split(',') ?? ALL_VARIANTS) {
    const [layout, language] = variant.split('-');
    test(`${area} ${variant}`, async ({ openDevice }) => {
      const t = await createInstance().init({
        lng: language,
        resources: { [language]: { translation: getTranslations(language) } },
        interpolation: { escapeValue: false },
      });
      const options = {
        viewport: LAYOUTS[layout],
        locale: language === 'es' ? 'es-ES' : 'en-GB',
        deviceScaleFactor: layout === 'wide' ? 1 : 2,
      };
      await walkThrough({
        t,
        language,
        isWide: layout === 'wide',
        openDevice: (user, overrides = {}) => openDevice(user, { ...options, ...overrides }),
        openDemo: async (email?: string) => openDevice(await ApiUser.signInToDemo(email), options),
        async capture(page: Page, name: string) {
          await page.mouse.move(0, 0);
          for (const colorScheme of ['dark', 'light'] as const) {
            await page.emulateMedia({ colorScheme });
            await page.waitForTimeout(SETTLE_MS);
            if (layout === 'large') {
              await page.evaluate(doubleTextSize);
              await page.waitForTimeout(SETTLE_MS);
            }
            await page.screenshot({
              path: `output/screenshots/${area}-${name}-${variant}-${colorScheme}.png`,
            });
            // Texts differ by language, but roles and colours do not.
            if (language === 'en' && layout !== 'large') {
              await checkAccessibility(page, `${area}-${name}-${colorScheme}`);
            }
          }
        },
      });
    });
  }
}
