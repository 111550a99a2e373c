import { act, screen } from '@testing-library/react-native';

import { WINDOW } from '@/test/support/phoneLayout';
import { queryHeading } from '@/test/support/queries';
import { relaunchApp, renderFreshInstall } from '@/test/support/renderApp';
import { pressButton, scrollElement } from '@/test/support/userActions';

describe('onboarding', () => {
  const PAGE_TITLES = [/Every clock/, /Name it/, /Amber means/];
  let services;

  function listVisibleTitles() {
    return PAGE_TITLES.filter((title) => queryHeading(title) !== null);
  }

  beforeEach(async () => {
    services = await renderFreshInstall();
  });

  test('Next passes through three pages to the quiz', async () => {
    for (const title of PAGE_TITLES) {
      expect(listVisibleTitles()).toEqual([title]);
      await pressButton('Next');
    }

    expect(queryHeading('When do you work?')).toBeOnTheScreen();
  });

  test('a swipe shows the next page', async () => {
    await scrollElement(screen.getByTestId('onboarding-pager'), { x: WINDOW.width });

    expect(listVisibleTitles()).toEqual([PAGE_TITLES[1]]);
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
