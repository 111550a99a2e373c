import { renderAsync, screen } from '@testing-library/react-native';

import { App } from '@/app/App';
import { DEFAULT_SETTINGS } from '@/app/domain/settings';
import { serializeValue, SETTINGS_KEY, ZONES_KEY } from '@/app/store/storageFormat';
import { createFakeServices } from '@/test/fakes/createFakeServices';
import { InMemoryStorage } from '@/test/fakes/InMemoryStorage';

import { flushTimers, pressButton } from './userActions';

/** Returns the storage of a user who has finished the setup. */
export function createUserStorage(zones = [], settings = {}) {
  return new InMemoryStorage({
    [ZONES_KEY]: serializeValue(zones.map((zone, order) => ({ ...zone, order }))),
    [SETTINGS_KEY]: serializeValue({
      ...DEFAULT_SETTINGS,
      onboardingDone: true,
      quizDone: true,
      ...settings,
    }),
  });
}

export function readStoredData(storage, key) {
  return JSON.parse(storage.values.get(key)).data;
}

/**
 * Launches the app and returns its fake services. By default the setup is finished, and the device
 * is in London on Wednesday 2027-01-13 at 11:50. Any other option replaces the service of that name.
 */
export async function renderApp({ zones, settings, now, deviceTzId, ...overrides } = {}) {
  const storage = createUserStorage(zones, settings);
  const services = createFakeServices({ storage, ...overrides });
  if (now) services.clock.setTime(now);
  if (deviceTzId) services.clock.setTimeZoneId(deviceTzId);
  await renderAsync(<App services={services} />);
  await flushTimers();
  return services;
}

export function renderFreshInstall() {
  return renderApp({ storage: new InMemoryStorage() });
}

export async function renderPlanner(options) {
  const services = await renderApp(options);
  await pressButton('Plan a call');
  return services;
}

/** Discards the state in memory and launches the app on the same services. */
export async function relaunchApp(services) {
  await screen.unmountAsync();
  await renderApp(services);
}
