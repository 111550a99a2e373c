import { expect } from '@playwright/test';

import { getTimelinePoint, selectCity, startTouch, tapButton } from '@/dev/playwright/actions';
import { test } from '@/dev/playwright/previewTest';

async function addZone(page, query) {
  await tapButton(page, 'Add zone');
  await selectCity(page, query);
  await tapButton(page, 'Save');
}

test('keeps two added cities and their overlap after a reload', async ({ page }) => {
  await page.goto('/?scenario=empty');
  await addZone(page, 'london');
  await addZone(page, 'new york');

  await page.reload();

  await expect(page.getByTestId('zone-tile')).toContainText(['London', 'New York']);
  await expect(page.getByTestId('overlap-summary')).toHaveText(
    'Overlap 14:00–17:00 local (3h 00m)',
  );
});

test('starts the clock at the now parameter in the tz parameter', async ({ page }) => {
  await page.goto('/?scenario=empty&now=2027-07-01T03:00:00Z&tz=Asia/Kolkata');

  await expect(page.getByTestId('device-clock')).toContainText('08:30:');
});

test('scrolls a 100-tile list to an added zone', async ({ page }) => {
  await page.goto('/?scenario=100-zones');

  await addZone(page, 'reykjav');

  await expect(page.getByRole('button', { name: /^Reykjav/ })).toBeInViewport({ ratio: 1 });
});

test('adds one zone on a double tap on Save', async ({ page }) => {
  await page.goto('/?scenario=empty');
  await tapButton(page, 'Add zone');
  await selectCity(page, 'tokyo');

  await page.getByRole('button', { name: 'Save' }).dblclick();

  await expect(page.getByTestId('zone-tile')).toHaveCount(1);
});

test('lists the time in every zone during a scrub by touch', async ({ page }) => {
  await page.goto('/?scenario=team');

  const touch = await startTouch(page, await getTimelinePoint(page, 9));
  await touch.moveTo(await getTimelinePoint(page, 15 + 7 / 60));

  await expect(page.getByTestId('scrub-row')).toContainText([
    '15:00',
    '10:00',
    '16:00',
    '12:00',
    '23:00',
  ]);
});

for (const [width, height, fontScale] of [
  [390, 844, 1],
  [320, 568, 1],
  [320, 568, 2],
]) {
  test(`keeps the bar in position when a scrub starts at ${width}×${height}, font scale ${fontScale}`, async ({
    page,
  }) => {
    await page.setViewportSize({ width, height });
    await page.goto(`/?scenario=100-zones&fontScale=${fontScale}`);
    const point = await getTimelinePoint(page, 9);

    await startTouch(page, point);
    await page.getByTestId('scrub-row').first().waitFor();

    expect(await getTimelinePoint(page, 9)).toEqual(point);
  });
}
