import { expect } from '@playwright/test';

import {
  getPoint,
  getTimelinePoint,
  startTileDrag,
  startTouch,
  tapButton,
} from '@/dev/playwright/actions';
import { test } from '@/dev/playwright/previewTest';

async function readStoredLabels(page) {
  const value = await page.evaluate(() => localStorage.getItem('amberline.zones'));
  return JSON.parse(value).data.map((zone) => zone.label);
}

function getTile(page, label) {
  return page.getByTestId('zone-tile').filter({ hasText: label });
}

test('moves a tile to the position at which it is dropped', async ({ page }) => {
  await page.goto('/?scenario=team');
  const target = await getPoint(getTile(page, 'Berlin Office'));

  const touch = await startTileDrag(page, 'London HQ');
  await touch.moveTo(target);
  await touch.release();

  await expect
    .poll(() => readStoredLabels(page))
    .toEqual(['NYC Sales', 'Berlin Office', 'London HQ', 'Design', 'Night Support']);
});

test('scrolls a 100-tile list during a drag past its edge', async ({ page }) => {
  await page.goto('/?scenario=100-zones');
  const belowList = await getTimelinePoint(page, 12);
  const labels = await readStoredLabels(page);
  const scrollView = page.getByTestId('zone-list').locator('> div > div').first();

  const touch = await startTileDrag(page, labels[0]);
  await touch.moveTo(belowList);
  await expect
    .poll(() => scrollView.evaluate((element) => element.scrollTop))
    .toBeGreaterThan(2000);
  await touch.release();

  await expect
    .poll(async () => (await readStoredLabels(page)).indexOf(labels[0]))
    .toBeGreaterThan(20);
  await expect(getTile(page, labels[0])).toBeInViewport();
});

test('does not open the editor when a dragged tile is released without moving', async ({
  page,
}) => {
  await page.goto('/?scenario=team');

  const touch = await startTileDrag(page, 'NYC Sales');
  await touch.release();
  await page.getByTestId('dragged-tile').waitFor({ state: 'detached' });
  await tapButton(page, 'Settings');

  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
});

test('scrolls the list on a swipe without a long press', async ({ page }) => {
  await page.goto('/?scenario=100-zones');
  const { x, y } = await getPoint(page.getByTestId('zone-list'));
  const [firstLabel] = await readStoredLabels(page);

  const touch = await startTouch(page, { x, y });
  await touch.moveTo({ x, y: y - 200 });
  await touch.release();

  await expect(getTile(page, firstLabel)).not.toBeInViewport();
});
