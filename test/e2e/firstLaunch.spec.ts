import { expect } from '@playwright/test';

import { getPoint, startTouch, tapButton } from '@/dev/playwright/actions';
import { test } from '@/dev/playwright/previewTest';

test('leads from a fresh install to a dashboard with the preset', async ({ page }) => {
  await page.goto('/?now=2027-01-13T11:50:00Z&tz=Europe/London');

  for (const title of ['Every clock', 'Name it', 'Amber means', 'When do you work?']) {
    await page.getByRole('heading', { name: title }).waitFor();
    await tapButton(page, 'Next');
  }
  await page.getByRole('radio', { name: 'Europe' }).tap();
  await tapButton(page, 'Next');
  await tapButton(page, 'Finish');

  await expect(page.getByTestId('zone-tile')).toContainText(['London', 'Berlin']);
  await expect(page.getByTestId('overlap-summary')).toHaveText(
    'Overlap 09:00–16:00 local (7h 00m)',
  );
});

test('shows the next onboarding page on a swipe', async ({ page }) => {
  await page.goto('/');
  const pager = page.getByTestId('onboarding-pager');

  const touch = await startTouch(page, await getPoint(pager, 0.9));
  await touch.moveTo(await getPoint(pager, 0.2));
  await touch.release();

  await expect(page.getByRole('heading', { name: 'Name it' })).toBeInViewport({ ratio: 1 });
});

test('selects the row to which a time wheel is scrolled', async ({ page }) => {
  await page.goto('/?scenario=quiz');
  const wheel = page.getByRole('slider', { name: 'Start' });
  await expect(wheel.getByText('09:00')).toBeInViewport();

  await wheel.getByText('07:30').evaluate((row) => row.scrollIntoView({ block: 'center' }));

  await expect(wheel).toHaveAttribute('aria-valuetext', '07:30');
});
