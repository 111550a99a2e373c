import { act, screen, within } from '@testing-library/react-native';

import { ZONES_KEY } from '@/app/store/storageFormat';
import { createZone, parseHours } from '@/test/support/builders';
import { tapTimeline } from '@/test/support/gestures';
import {
  getControl,
  getOverlapSummary,
  getTile,
  listAlerts,
  listHourRanges,
  listItems,
  listTileLabels,
  queryHeading,
} from '@/test/support/queries';
import {
  readStoredData,
  relaunchApp,
  renderApp,
  renderFreshInstall,
} from '@/test/support/renderApp';
import { BERLIN, LONDON, NEW_YORK, SYDNEY, TOKYO } from '@/test/support/sampleZones';
import {
  addZone,
  answerQuiz,
  enterText,
  openNewZoneForm,
  pressButton,
  pressControl,
  pressTile,
} from '@/test/support/userActions';

test('1. First launch', async () => {
  await renderFreshInstall();

  await pressButton('Skip');
  expect(getControl('adjustable', 'Start')).toHaveAccessibilityValue({ text: '09:00' });
  expect(getControl('adjustable', 'End')).toHaveAccessibilityValue({ text: '17:00' });
  await answerQuiz('Start empty');
  await pressButton('Finish');

  expect(queryHeading('No zones yet')).toBeOnTheScreen();
});

test('2. Add a zone', async () => {
  const { clock } = await renderApp();

  await openNewZoneForm('tok');
  await enterText('Label', 'Tokyo HQ');
  await pressButton('Save');

  expect(getTile('Tokyo HQ')).toHaveTextContent(/20:50:00/);
  act(() => clock.advance(1000));
  expect(getTile('Tokyo HQ')).toHaveTextContent(/20:50:01/);
  act(() => clock.advance(1000));
  expect(getTile('Tokyo HQ')).toHaveTextContent(/20:50:02/);
});

test('3. Partial overlap', async () => {
  await renderApp({ zones: [LONDON] });

  await addZone('New York');

  expect(listHourRanges('overlap-band')).toEqual([[14, 17]]);
  expect(getOverlapSummary()).toHaveTextContent('Overlap 14:00–17:00 local (3h 00m)');
});

test('4. No overlap', async () => {
  await renderApp({ zones: [LONDON, TOKYO] });

  expect(getOverlapSummary()).toHaveTextContent('No common window today');
  expect(listHourRanges('overlap-band')).toEqual([]);
});

test('5. Overnight shift', async () => {
  const zone = createZone('Europe/London', parseHours('22:00-06:00'));

  await renderApp({ zones: [zone], now: '2027-01-13T23:00Z' });

  expect(listHourRanges('working-span')).toEqual([
    [0, 6],
    [22, 24],
  ]);
  expect(within(getTile('London')).getByText('ON')).toBeOnTheScreen();
});

test('6. Scrubber', async () => {
  await renderApp({ zones: [LONDON, NEW_YORK] });

  await tapTimeline('15:07');

  const [londonRow, newYorkRow] = listItems('scrub-row');
  expect(getControl('adjustable', 'Timeline')).toHaveAccessibilityValue({ text: '15:00' });
  expect(londonRow).toHaveTextContent(/London.*15:00/);
  expect(newYorkRow).toHaveTextContent(/New York.*10:00/);

  await pressButton('Now');

  expect(getControl('adjustable', 'Timeline')).toHaveAccessibilityValue({ text: 'Now, 11:50' });
  expect(screen.queryByTestId('scrub-row')).not.toBeOnTheScreen();
});

test('7. Date badge', async () => {
  await renderApp({
    zones: [SYDNEY],
    deviceTzId: 'America/Los_Angeles',
    now: '2027-01-13T18:00-08:00',
  });

  expect(screen.getByText(/Wed 13 Jan/)).toBeOnTheScreen();
  expect(within(getTile('Sydney')).getByText('+1 day')).toBeOnTheScreen();
  expect(within(getTile('Sydney')).getByText('Thu')).toBeOnTheScreen();
});

test('8. Edit and delete', async () => {
  await renderApp({ zones: [LONDON, { ...BERLIN, label: 'Berlin Office' }] });

  await pressTile('Berlin Office');
  await enterText('Label', 'Berlin');
  await pressButton('Save');

  expect(listTileLabels()).toEqual(['London', 'Berlin']);
  expect(getOverlapSummary()).toHaveTextContent('Overlap 09:00–16:00 local (7h 00m)');

  await pressTile('Berlin');
  await pressButton('Delete');
  expect(queryHeading('Delete Berlin?')).toBeOnTheScreen();
  await pressButton('Delete');

  expect(listTileLabels()).toEqual(['London']);
  expect(getOverlapSummary()).toHaveTextContent('Overlap 09:00–17:00 local (8h 00m)');
});

test('9. Preset', async () => {
  await renderApp({ zones: [LONDON] });
  await pressButton('Settings');

  await pressButton('Retake quiz');
  await answerQuiz('Asia Pacific');
  await pressButton('Finish');
  await pressButton('Replace zones with preset');

  expect(listTileLabels()).toEqual(['Singapore', 'Tokyo', 'Sydney']);
});

test('10. Reset', async () => {
  const { storage } = await renderApp({
    zones: [NEW_YORK, LONDON, BERLIN, TOKYO, SYDNEY],
    settings: { defaultStart: 7 * 60, defaultEnd: 15 * 60 },
  });
  await pressButton('Settings');

  await pressButton('Reset registry');
  await pressButton('Reset');

  expect(queryHeading('When do you work?')).toBeOnTheScreen();
  expect(getControl('adjustable', 'Start')).toHaveAccessibilityValue({ text: '09:00' });
  expect(getControl('adjustable', 'End')).toHaveAccessibilityValue({ text: '17:00' });
  expect(readStoredData(storage, ZONES_KEY)).toEqual([]);
});

test('11. Offline persistence', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('No network'));
  const services = await renderApp();
  await addZone('Tokyo');
  await addZone('New York');

  await relaunchApp(services);
  act(() => services.clock.advance(1000));

  expect(listTileLabels()).toEqual(['Tokyo', 'New York']);
  expect(getTile('Tokyo')).toHaveTextContent(/20:50:01/);
  expect(getTile('New York')).toHaveTextContent(/06:50:01/);
  expect(fetchSpy).not.toHaveBeenCalled();
});

test('12. Validation', async () => {
  const { storage } = await renderApp();
  await openNewZoneForm('Tokyo');

  await enterText('Label', '');
  for (const weekday of ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday']) {
    await pressControl('checkbox', weekday);
  }
  await pressButton('Save');

  expect(listAlerts()).toEqual(['Enter a label.', 'Pick at least one working day.']);
  expect(storage.writtenKeys).toEqual([]);
});
