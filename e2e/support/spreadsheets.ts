import type { Page } from '@playwright/test';

import { clickButton } from './fixtures';

/** Presses `buttonName`, and answers the file chooser with a CSV file of `lines`. */
export async function chooseCsv(
  page: Page,
  buttonName: string,
  lines: string[],
  encoding = 'utf8',
) {
  const chooser = page.waitForEvent('filechooser');
  await clickButton(page, buttonName);
  const buffer = Buffer.from(lines.join('\r\n'), encoding);
  await (await chooser).setFiles({ name: 'Diario de obra.csv', mimeType: 'text/csv', buffer });
}
