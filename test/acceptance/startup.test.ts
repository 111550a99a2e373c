import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';

import { listTileLabels } from '@/test/support/queries';
import {
  createUserStorage,
  relaunchApp,
  renderApp,
  renderFreshInstall,
} from '@/test/support/renderApp';
import { LONDON } from '@/test/support/sampleZones';
import { answerQuiz, openCitySearch, pressButton } from '@/test/support/userActions';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));
jest.mock('expo-font', () => {
  const actual = jest.requireActual('expo-font');
  return { ...actual, useFonts: jest.fn(actual.useFonts) };
});

describe('splash screen', () => {
  afterEach(() => {
    useFonts.mockImplementation(jest.requireActual('expo-font').useFonts);
  });

  test('hides when the first screen is ready', async () => {
    await renderApp();

    expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
  });

  test('stays while storage is being read', async () => {
    const storage = createUserStorage();
    jest.spyOn(storage, 'getItem').mockReturnValue(new Promise(() => {}));

    await renderApp({ storage });

    expect(SplashScreen.hide).not.toHaveBeenCalled();
  });

  test('stays while the fonts are loading', async () => {
    useFonts.mockReturnValue([false, null]);

    await renderApp();

    expect(SplashScreen.hide).not.toHaveBeenCalled();
  });

  test('hides and shows the dashboard if a font fails to load', async () => {
    useFonts.mockReturnValue([false, new Error('Cannot load SpaceMono-Regular')]);

    await renderApp({ zones: [LONDON] });

    expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
    expect(listTileLabels()).toEqual(['London']);
  });

  test('hides if storage cannot be read', async () => {
    const storage = createUserStorage();
    storage.failsReads = true;

    await renderApp({ storage });

    expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
  });
});

// The module registry is shared by the tests of a file, so no other test here opens the search.
test('the catalog loads with the search, not on the way to the dashboard', async () => {
  const catalogPath = require.resolve('@/assets/data/cities.json');
  const services = await renderFreshInstall();
  await pressButton('Skip');
  await answerQuiz('Europe');
  await pressButton('Finish');
  await relaunchApp(services);
  expect(catalogPath in require.cache).toBe(false);

  await openCitySearch();

  expect(catalogPath in require.cache).toBe(true);
});
