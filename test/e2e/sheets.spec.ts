import { expect } from '@playwright/test';

import { getPoint, tapButton } from '@/dev/playwright/actions';
import { test } from '@/dev/playwright/previewTest';

test('ignores a tap on Reset that immediately follows the opening of its sheet', async ({
  page,
}) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.clock.install({ time: 0 });
  await page.goto('/?scenario=team');
  await tapButton(page, 'Settings');
  await page.clock.pauseAt(600_000);

  await tapButton(page, 'Reset registry');
  const { x, y } = await getPoint(page.getByRole('button', { name: 'Reset', exact: true }));
  await page.touchscreen.tap(x, y);
  await page.clock.resume();
  await tapButton(page, 'Cancel');
  await tapButton(page, 'Back');

  await expect(page.getByTestId('zone-tile')).toHaveCount(5);
});
