import { act, screen } from '@testing-library/react-native';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';

import { WINDOW } from '@/test/support/phoneLayout';
import { listTileLabels, queryHeading } from '@/test/support/queries';
import {
  createUserStorage,
  relaunchApp,
  renderApp,
  renderFreshInstall,
} from '@/test/support/renderApp';
import { LONDON } from '@/test/support/sampleZones';
import { answerQuiz, openCitySearch, pressButton, scrollElement } from '@/test/support/userActions';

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

describe('onboarding', () => {
  const CARD_TITLES = [/Every clock/, /Name it/, /Amber means/];
  let services;

  function listVisibleTitles() {
    return CARD_TITLES.filter((title) => queryHeading(title) !== null);
  }

  beforeEach(async () => {
    services = await renderFreshInstall();
  });

  test('Next passes through three cards to the quiz', async () => {
    for (const title of CARD_TITLES) {
      expect(listVisibleTitles()).toEqual([title]);
      await pressButton('Next');
    }

    expect(queryHeading('When do you work?')).toBeOnTheScreen();
  });

  test('a swipe shows the next card', async () => {
    await scrollElement(screen.getByTestId('onboarding-pager'), { x: WINDOW.width });

    expect(listVisibleTitles()).toEqual([CARD_TITLES[1]]);
  });

  test('the illustrations are live tiles', () => {
    act(() => services.clock.advance(1000));

    expect(screen.getByText('06:50:01', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test('is not shown again after Skip', async () => {
    await pressButton('Skip');

    await relaunchApp(services);

    expect(queryHeading('When do you work?')).toBeOnTheScreen();
  });
});
