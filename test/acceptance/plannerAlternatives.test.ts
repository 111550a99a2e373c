import { createZone } from '@/test/support/builders';
import { listAlerts, listTitles } from '@/test/support/queries';
import { renderPlanner } from '@/test/support/renderApp';
import { LONDON, NEW_YORK, SYDNEY, TOKYO } from '@/test/support/sampleZones';
import { pressButton, pressControl } from '@/test/support/userActions';

describe('on a day off', () => {
  beforeEach(async () => {
    await renderPlanner({ zones: [NEW_YORK] });
    await pressControl('radio', /^Saturday/);
  });

  test('names the next time that suits everyone', () => {
    expect(listAlerts()).toEqual(['Mon 18 Jan, 15:00–16:00 suits everyone.']);
  });

  test('Show offers that time first', async () => {
    await pressButton('Show');

    expect(listTitles('planner-slot')[0]).toBe('15:00–16:00');
  });
});

test('names no other day if none is clearly better', async () => {
  await renderPlanner({ zones: [TOKYO], now: '2027-01-13T00:00Z' });

  expect(listAlerts()).toEqual([]);
});

test("explains a dashboard overlap that lies outside Me's hours", async () => {
  await renderPlanner({ zones: [TOKYO, SYDNEY] });

  expect(listAlerts()).toEqual([expect.stringMatching(/^The others overlap 00:00–06:00/)]);
});

test('counts the zones that are unavailable on the device', async () => {
  await renderPlanner({ zones: [LONDON, createZone('Antarctica/Unknown')] });

  expect(listAlerts()).toEqual(['1 zone left out: timezone unavailable on this device.']);
});
