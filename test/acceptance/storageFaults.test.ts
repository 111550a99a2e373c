import { screen } from '@testing-library/react-native';

import { MAX_VALUE_BYTES, SETTINGS_KEY, ZONES_KEY } from '@/app/store/storageFormat';
import { dragTile } from '@/test/support/gestures';
import {
  getControl,
  getDeviceClock,
  listAlerts,
  listTileLabels,
  queryHeading,
} from '@/test/support/queries';
import { createUserStorage, relaunchApp, renderApp } from '@/test/support/renderApp';
import { BERLIN, LONDON, TOKYO } from '@/test/support/sampleZones';
import { pressButton, pressControl, pressTile } from '@/test/support/userActions';

function renderWithStoredValue(key, value) {
  const storage = createUserStorage([LONDON, TOKYO]);
  storage.values.set(key, value);
  return renderApp({ storage });
}

describe('corrupt storage', () => {
  test('unparsable zones are reset with a notice', async () => {
    await renderWithStoredValue(ZONES_KEY, '{"version":1,"da');

    expect(listAlerts()).toEqual(['Your saved zones were damaged and had to be reset.']);
    expect(queryHeading('No zones yet')).toBeOnTheScreen();
  });

  test('an invalid record is dropped with a notice', async () => {
    await renderApp({ zones: [LONDON, { ...BERLIN, workStart: 547 }, TOKYO] });

    expect(listAlerts()).toEqual(['1 damaged zone had to be removed.']);
    expect(listTileLabels()).toEqual(['London', 'Tokyo']);
  });

  test('an invalid setting takes its default with a notice', async () => {
    await renderApp({ settings: { clockFormat: '36h' } });

    expect(listAlerts()).toEqual(['Damaged settings were reset to their defaults.']);
    expect(getDeviceClock()).toHaveTextContent('11:50:00');
  });

  test('unparsable settings restart the onboarding with a notice', async () => {
    await renderWithStoredValue(SETTINGS_KEY, 'not JSON');

    expect(listAlerts()).toEqual(['Damaged settings were reset to their defaults.']);
    expect(getControl('button', 'Skip')).toBeOnTheScreen();
  });

  test('a dismissed notice does not return after a relaunch', async () => {
    const services = await renderWithStoredValue(ZONES_KEY, 'not JSON');

    await pressButton('Dismiss');
    await relaunchApp(services);

    expect(listAlerts()).toEqual([]);
  });

  test('zones with a duplicate id are deleted separately', async () => {
    await renderApp({ zones: [LONDON, { ...TOKYO, id: LONDON.id }] });
    await pressTile('Tokyo');

    await pressButton('Delete');
    await pressButton('Delete');

    expect(listTileLabels()).toEqual(['London']);
  });
});

describe('failed write', () => {
  async function renderWithFailingWrites() {
    const services = await renderApp({ zones: [LONDON, TOKYO] });
    services.storage.failsWrites = true;
    return services;
  }

  test('keeps the change on screen with a notice', async () => {
    await renderWithFailingWrites();

    await dragTile(0, 1);

    expect(listAlerts()).toEqual(["Couldn't save your last change."]);
    expect(listTileLabels()).toEqual(['Tokyo', 'London']);
  });

  test.each([
    ['Settings', '12h'],
    ['Plan a call', '30m'],
  ])('is reported on the screen "%s"', async (buttonName, radioName) => {
    await renderWithFailingWrites();
    await pressButton(buttonName);

    await pressControl('radio', radioName);

    expect(listAlerts()).toEqual(["Couldn't save your last change."]);
  });

  test('keeps its notice if Retry fails too', async () => {
    await renderWithFailingWrites();
    await dragTile(0, 1);

    await pressButton('Retry');

    expect(listAlerts()).toEqual(["Couldn't save your last change."]);
  });

  test('is saved by a successful Retry', async () => {
    const services = await renderWithFailingWrites();
    await dragTile(0, 1);
    services.storage.failsWrites = false;

    await pressButton('Retry');

    expect(listAlerts()).toEqual([]);
    await relaunchApp(services);
    expect(listTileLabels()).toEqual(['Tokyo', 'London']);
  });

  test('a value too large for Android to read is refused with a notice', async () => {
    const oversizedZone = { ...TOKYO, cityId: 'c'.repeat(MAX_VALUE_BYTES) };
    const { storage } = await renderApp({ zones: [LONDON, oversizedZone] });

    await dragTile(0, 1);

    expect(screen.getByRole('alert', { name: /Too many zones to save/ })).toBeOnTheScreen();
    expect(storage.writtenKeys).toEqual([]);
  });
});

describe('failed read', () => {
  function renderWithFailingReads() {
    const storage = createUserStorage([LONDON]);
    storage.failsReads = true;
    return renderApp({ storage });
  }

  test('shows an error screen and writes nothing', async () => {
    const { storage } = await renderWithFailingReads();

    expect(queryHeading("Couldn't open your zones")).toBeOnTheScreen();
    expect(storage.writtenKeys).toEqual([]);
  });

  test('Retry opens the zones', async () => {
    const { storage } = await renderWithFailingReads();
    storage.failsReads = false;

    await pressButton('Retry');

    expect(listTileLabels()).toEqual(['London']);
  });
});

test('a newer format version asks for an update and is not overwritten', async () => {
  const { storage } = await renderWithStoredValue(ZONES_KEY, '{"version":2,"data":[]}');

  expect(queryHeading('Update Amberline')).toBeOnTheScreen();
  expect(storage.writtenKeys).toEqual([]);
});
