import type { Locator, Page } from '@playwright/test';

export interface Point {
  x: number;
  y: number;
}

export interface Touch {
  moveTo: (point: Point, stepCount?: number) => Promise<void>;
  release: () => Promise<void>;
}

export async function tapButton(page: Page, name: string | RegExp): Promise<void> {
  // A sheet follows the screen in the document, so the last match is the topmost.
  await page.getByRole('button', { name, exact: true }).last().tap();
}

export async function selectCity(page: Page, query: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Search for a city' }).fill(query);
  await page
    .getByRole('button', { name: new RegExp(`^${query}`, 'i') })
    .first()
    .tap();
}

/** Returns the point at xFraction of the width of locator, centered vertically. */
export async function getPoint(locator: Locator, xFraction = 0.5): Promise<Point> {
  await locator.waitFor();
  const box = await locator.boundingBox();
  if (!box) throw new Error(`locator must be visible, received ${locator}`);
  return { x: box.x + box.width * xFraction, y: box.y + box.height / 2 };
}

/** Returns the point of the timeline bar at hour, on a 24-hour day. */
export function getTimelinePoint(page: Page, hour: number): Promise<Point> {
  return getPoint(page.getByRole('slider', { name: 'Timeline' }), hour / 24);
}

/** Playwright's touchscreen can only tap, so a drag uses the DevTools protocol. */
export async function startTouch(page: Page, start: Point): Promise<Touch> {
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
  let current = start;
  return {
    async moveTo(target, stepCount = 8) {
      for (let step = 1; step <= stepCount; step += 1) {
        const x = current.x + ((target.x - current.x) * step) / stepCount;
        const y = current.y + ((target.y - current.y) * step) / stepCount;
        await session.send('Input.dispatchTouchEvent', {
          type: 'touchMove',
          touchPoints: [{ x, y }],
        });
      }
      current = target;
    },
    async release() {
      await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    },
  };
}

/** Long-presses the tile that has label, and returns once the drag has started. */
export async function startTileDrag(page: Page, label: string): Promise<Touch> {
  const tile = page.getByTestId('zone-tile').filter({ hasText: label });
  const touch = await startTouch(page, await getPoint(tile));
  await page.getByTestId('dragged-tile').waitFor();
  return touch;
}
