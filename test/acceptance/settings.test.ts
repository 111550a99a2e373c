import { screen } from '@testing-library/react-native';

import APP_CONFIG from '@/app.json';
import { getControl, getTile, listTileLabels, queryHeading } from '@/test/support/queries';
import { relaunchApp, renderApp } from '@/test/support/renderApp';
import { LONDON } from '@/test/support/sampleZones';
import {
  adjustControl,
  openNewZoneForm,
  pressButton,
  pressControl,
} from '@/test/support/userActions';

// A native build embeds app.json in this module.
jest.mock('expo-constants', () => ({
  __esModule: true,
  default: { expoConfig: jest.requireActual('@/app.json').expo },
}));

describe('Settings', () => {
  let services;

  beforeEach(async () => {
    services = await renderApp({ zones: [LONDON] });
    await pressButton('Settings');
  });

  async function incrementDefaultStart() {
    await pressButton('Default working hours');
    await adjustControl('Start', 'increment');
    await pressButton('Done');
  }

  test('the clock format applies at once', async () => {
    await pressControl('radio', '12h');
    await pressButton('Back');

    expect(getTile('London')).toHaveTextContent(/11:50:00 AM/);
  });

  test('the default working hours prefill a new zone', async () => {
    await incrementDefaultStart();
    await pressButton('Back');

    await openNewZoneForm('Tokyo');

    expect(getControl('button', 'Start 09:15')).toBeOnTheScreen();
  });

  test('the default working hours do not change a saved zone', async () => {
    await incrementDefaultStart();
    await pressButton('Back');

    expect(getTile('London')).toHaveTextContent(/09:00–17:00/);
  });

  test('Keep screen awake toggles the service', async () => {
    await pressControl('switch', 'Keep screen awake');
    expect(services.keepAwake.isEnabled).toBe(true);

    await pressControl('switch', 'Keep screen awake');
    expect(services.keepAwake.isEnabled).toBe(false);
  });

  test('Keep screen awake applies after a relaunch', async () => {
    await pressControl('switch', 'Keep screen awake');

    await relaunchApp(services);

    expect(services.keepAwake.isEnabled).toBe(true);
  });

  test('a cancelled reset keeps the zones', async () => {
    await pressButton('Reset registry');
    await pressButton('Cancel');
    await pressButton('Back');

    expect(listTileLabels()).toEqual(['London']);
  });

  test('a relaunch after a reset opens the quiz, not the onboarding', async () => {
    await pressButton('Reset registry');
    await pressButton('Reset');

    await relaunchApp(services);

    expect(queryHeading('When do you work?')).toBeOnTheScreen();
  });

  test('About has the on-device statement, the version and the GeoNames credit', () => {
    expect(screen.getByText(/stored and computed on this device/)).toBeOnTheScreen();
    expect(screen.getByText(`Amberline ${APP_CONFIG.expo.version}`)).toBeOnTheScreen();
    expect(screen.getByText(/GeoNames, CC BY 4.0/)).toBeOnTheScreen();
  });
});
