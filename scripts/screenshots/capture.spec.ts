import { tapButton } from '@/dev/playwright/actions';
import { test } from '@/dev/playwright/previewTest';

import { STATES } from './states';

const SMALL_PHONE = { width: 320, height: 568, insets: { top: 20, bottom: 0 }, fontScale: 1 };
const MEDIUM_PHONE = { width: 390, height: 844, insets: { top: 47, bottom: 34 }, fontScale: 1 };
const DEVICES = {
  '320x568': SMALL_PHONE,
  '390x844': MEDIUM_PHONE,
  '430x932': { width: 430, height: 932, insets: { top: 59, bottom: 34 }, fontScale: 1 },
  '320x568-text-200': { ...SMALL_PHONE, fontScale: 2 },
  '390x844-text-200': { ...MEDIUM_PHONE, fontScale: 2 },
};

/** Longer than every transition and animated scroll. */
const CAPTURE_DELAY_MS = 700;

for (const [deviceName, { width, height, insets, fontScale }] of Object.entries(DEVICES)) {
  test.describe(deviceName, () => {
    test.use({ viewport: { width, height } });

    for (const [stateName, [scenario, ...steps]] of Object.entries(STATES)) {
      test(stateName, async ({ page }) => {
        const session = await page.context().newCDPSession(page);
        await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
        await page.goto(`/?scenario=${scenario}&fontScale=${fontScale}`);
        await page.locator('button, [role="heading"]').first().waitFor();
        for (const step of steps) {
          await (typeof step === 'function' ? step(page) : tapButton(page, step));
        }
        await page.waitForTimeout(CAPTURE_DELAY_MS);
        await page.screenshot({ path: `screenshots/${deviceName}/${stateName}.png` });
      });
    }
  });
}
