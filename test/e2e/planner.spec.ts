import { expect } from '@playwright/test';

import { tapButton } from '@/dev/playwright/actions';
import { test } from '@/dev/playwright/previewTest';

function getBestSlot(page) {
  return page.getByTestId('planner-slot').first();
}

test('offers the closest fit for four cities that never overlap', async ({ page }) => {
  await page.goto('/?scenario=no-overlap&tz=America/Los_Angeles&now=2027-01-11T17:00:00Z');
  await expect(page.getByTestId('overlap-summary')).toHaveText('No common window today');

  await tapButton(page, 'Plan a call');
  await page.getByRole('checkbox', { name: 'Me', exact: true }).tap();
  await page.getByRole('radio', { name: 'Tuesday 12 January' }).tap();
  await expect(getBestSlot(page)).toContainText('22:45–23:45');
  await getBestSlot(page).tap();

  await expect(page.getByTestId('meeting-times')).toContainText(
    'Wed 13 Jan, 17:45–18:45 UTC+11:00 · Sydney',
  );
});

test('plans a Tuesday call on a Saturday', async ({ page }) => {
  await page.goto('/?scenario=saturday');

  await page.getByText('Next Mon 14:00–16:30 local').tap();
  await page.getByRole('radio', { name: 'Tuesday 19 January' }).tap();

  await expect(getBestSlot(page)).toHaveAccessibleName(
    /^15:00 to 16:00. Everyone in hours. Me, Tuesday 15:00/,
  );
});

test('plans a call for three of 40 zones', async ({ page }) => {
  await page.goto('/?scenario=40-zones');
  await tapButton(page, 'Plan a call');

  await tapButton(page, 'Participants, 41 of 41');
  await tapButton(page, 'None');
  for (const label of ['London HQ', 'NYC Sales', 'Berlin Office']) {
    await page.getByRole('textbox', { name: 'Filter by label' }).fill(label.toLowerCase());
    await page.getByTestId('participant-row').filter({ hasText: label }).tap();
  }
  await tapButton(page, 'Done');

  await expect(page.getByRole('button', { name: 'Participants, 3 of 41' })).toBeVisible();
  await expect(getBestSlot(page)).toHaveAccessibleName(/^15:00 to 16:00. Everyone in hours/);
});
