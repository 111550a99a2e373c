import { act } from '@testing-library/react-native';

import { MS_PER_MINUTE } from '@/app/domain/time/units';
import { dragTimeline, tapTimeline } from '@/test/support/gestures';
import { getControl, getTile, listItems } from '@/test/support/queries';
import { renderApp } from '@/test/support/renderApp';
import { LONDON, TOKYO } from '@/test/support/sampleZones';
import { pressButton } from '@/test/support/userActions';

function getTimeline() {
  return getControl('adjustable', 'Timeline');
}

describe('on a 24-hour day', () => {
  let clock;
  let haptics;

  beforeEach(async () => {
    ({ clock, haptics } = await renderApp({ zones: [LONDON, TOKYO] }));
  });

  test("the panel lists each zone's time, weekday, date badge and status", async () => {
    await tapTimeline('16:05');

    const [londonRow, tokyoRow] = listItems('scrub-row');
    expect(londonRow).toHaveTextContent(/London.*16:00.*Wed.*same day.*ON/);
    expect(tokyoRow).toHaveTextContent(/Tokyo.*01:00.*Thu.*\+1 day.*OFF/);
  });

  test('a drag leaves the cursor at its last snap point', async () => {
    await dragTimeline(['09:05', '12:20', '10:44']);

    expect(getTimeline()).toHaveAccessibilityValue({ text: '10:30' });
  });

  test('a drag past the end of the bar stops at 23:45', async () => {
    await dragTimeline(['22:05', '27:00']);

    expect(getTimeline()).toHaveAccessibilityValue({ text: '23:45' });
  });

  test('a drag plays one haptic tick per change of the snap point', async () => {
    await dragTimeline(['15:01', '15:07', '15:14', '15:16', '15:29', '15:14']);

    expect(haptics.tickCount).toBe(3);
  });

  test.each([
    ['+15', '15:15'],
    ['−15', '14:45'],
  ])('%s moves the cursor from 15:00 to %s', async (buttonName, expected) => {
    await tapTimeline('15:07');

    await pressButton(buttonName);

    expect(getTimeline()).toHaveAccessibilityValue({ text: expected });
  });

  test.each([
    ['−15', '00:05'],
    ['+15', '23:50'],
  ])('%s is disabled after a tap at %s', async (buttonName, time) => {
    await tapTimeline(time);

    expect(getControl('button', buttonName)).toBeDisabled();
  });

  test.each(['Now', '+15'])(
    'a tap on the previous snap point works after %s',
    async (buttonName) => {
      await tapTimeline('15:07');
      await pressButton(buttonName);

      await tapTimeline('15:07');

      expect(getTimeline()).toHaveAccessibilityValue({ text: '15:00' });
    },
  );

  test('the tiles stay live while the cursor is set', async () => {
    await tapTimeline('15:07');

    act(() => clock.advance(MS_PER_MINUTE + 1000));

    expect(getTile('London')).toHaveTextContent(/11:51:01/);
    expect(getTimeline()).toHaveAccessibilityValue({ text: '15:00' });
  });

  test('the cursor clears when the device date changes', async () => {
    await tapTimeline('15:07');

    act(() => clock.setTime('2027-01-14T00:00Z'));

    expect(getTimeline()).toHaveAccessibilityValue({ text: 'Now, 00:00' });
  });

  test('the cursor clears when the device zone changes', async () => {
    await tapTimeline('15:07');

    act(() => clock.setTimeZoneId('Europe/Berlin'));

    expect(getTimeline()).toHaveAccessibilityValue({ text: 'Now, 12:50' });
  });
});

describe.each([
  { dayHours: 23, now: '2027-03-28T11:00Z', snapCount: 92, timeAfterThreeHours: '04:00' },
  { dayHours: 25, now: '2027-10-31T11:00Z', snapCount: 100, timeAfterThreeHours: '02:00' },
])('on a day of $dayHours hours', ({ dayHours, now, snapCount, timeAfterThreeHours }) => {
  test(`a drag across the bar passes ${snapCount} snap points`, async () => {
    const { haptics } = await renderApp({ zones: [LONDON], now });
    const everyTenMinutes = Array.from(
      { length: dayHours * 6 },
      (_, index) => `${Math.floor(index / 6)}:${index % 6}1`,
    );

    await dragTimeline(everyTenMinutes, dayHours);

    expect(haptics.tickCount).toBe(snapCount);
  });

  test(`the cursor reads ${timeAfterThreeHours} after three elapsed hours`, async () => {
    await renderApp({ zones: [LONDON], now });

    await tapTimeline('03:05', dayHours);

    expect(getTimeline()).toHaveAccessibilityValue({ text: timeAfterThreeHours });
  });

  test('the last snap point is 23:45', async () => {
    await renderApp({ zones: [LONDON], now });

    await tapTimeline(`${dayHours}:00`, dayHours);

    expect(getTimeline()).toHaveAccessibilityValue({ text: '23:45' });
    expect(getControl('button', '+15')).toBeDisabled();
  });
});
