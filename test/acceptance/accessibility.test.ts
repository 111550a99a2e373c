import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { MS_PER_MINUTE } from '@/app/domain/time/units';
import {
  getControl,
  getTile,
  listAncestors,
  listItems,
  listTileLabels,
  querySheet,
  sortByPosition,
} from '@/test/support/queries';
import {
  createUserStorage,
  renderApp,
  renderFreshInstall,
  renderPlanner,
} from '@/test/support/renderApp';
import { LONDON, NEW_YORK, TOKYO } from '@/test/support/sampleZones';
import {
  adjustControl,
  enterText,
  openCitySearch,
  performAction,
  pressButton,
  pressControl,
  pressTile,
  searchCity,
} from '@/test/support/userActions';

function listAnnouncements() {
  return AccessibilityInfo.announceForAccessibility.mock.calls.map(([message]) => message);
}

test('a user adds, reorders and scrubs through roles and accessibility actions alone', async () => {
  await renderApp({ zones: [LONDON] });

  await pressButton('Add zone');
  await searchCity('tok');
  await pressButton(/^Tokyo, Japan, /);
  await pressButton('Save');
  await performAction(getTile('Tokyo'), 'Move up');
  await adjustControl('Timeline', 'increment');

  const [firstRow, secondRow] = sortByPosition(screen.getAllByLabelText(/^\w+, \d\d:00 /));
  expect(firstRow).toHaveAccessibleName('Tokyo, 21:00 Wednesday, same day, off');
  expect(secondRow).toHaveAccessibleName('London, 12:00 Wednesday, same day, working');
});

describe('a tile', () => {
  test('is one sentence without seconds', async () => {
    await renderApp({ zones: [{ ...NEW_YORK, label: 'Sales' }], now: '2027-01-13T11:50:07Z' });

    expect(getTile('Sales')).toHaveAccessibleName(
      'Sales, New York, 06:50 Wednesday, same day, starts in 2 hours 10 minutes, 5 hours behind, UTC−05:00',
    );
  });

  test('offers only the moves that its position allows', async () => {
    await renderApp({ zones: [LONDON, NEW_YORK, TOKYO] });

    const actionLabels = listItems('zone-tile').map((tile) =>
      tile.props.accessibilityActions.map(({ label }) => label),
    );
    expect(actionLabels).toEqual([['Move down'], ['Move up', 'Move down'], ['Move up']]);
  });

  test('moves one position with Move down', async () => {
    await renderApp({ zones: [LONDON, NEW_YORK, TOKYO] });

    await performAction(getTile('London'), 'Move down');

    expect(listTileLabels()).toEqual(['New York', 'London', 'Tokyo']);
  });
});

test.each([
  ['increment', '12:00'],
  ['decrement', '11:45'],
])('the first %s at 11:50 moves the scrubber to the adjacent snap point', async (action, text) => {
  await renderApp({ zones: [LONDON] });

  await adjustControl('Timeline', action);

  expect(getControl('adjustable', 'Timeline')).toHaveAccessibilityValue({ text });
});

test.each([
  ['New York works 14:00 to 22:00 local time', '2027-01-13'],
  ['New York does not work on this day', '2027-01-16'],
])('a timeline row is read as "%s"', async (expected, now) => {
  await renderApp({ zones: [NEW_YORK], now });

  expect(screen.getByLabelText(expected)).toBeOnTheScreen();
});

test.each([
  ['Thursday 14 January, everyone works for 3 hours', NEW_YORK],
  ['Thursday 14 January, at most 1 of 2 working', TOKYO],
  ['Saturday 16 January, nobody works', NEW_YORK],
])('a planner day is read as "%s"', async (expected, zone) => {
  await renderPlanner({ zones: [zone] });

  expect(getControl('radio', expected)).toBeOnTheScreen();
});

describe('a sheet', () => {
  beforeEach(async () => {
    await renderApp();
    await pressButton('Settings');
    await pressButton('Reset registry');
  });

  test('holds the focus', () => {
    const ancestors = listAncestors(getControl('button', 'Cancel'));

    expect(ancestors.some(({ props }) => props.accessibilityViewIsModal)).toBe(true);
  });

  test('closes on the escape gesture', async () => {
    await fireEventAsync(getControl('button', 'Cancel'), 'accessibilityEscape');

    expect(querySheet()).not.toBeOnTheScreen();
  });
});

describe('the screen reader announces', () => {
  test('a field error', async () => {
    await renderApp({ zones: [LONDON] });
    await pressTile('London');
    await enterText('Label', '');

    await pressButton('Save');

    expect(listAnnouncements()).toEqual(['Enter a label.']);
  });

  test('the error that blocks Save, even if it is already visible', async () => {
    await renderApp({ zones: [{ ...LONDON, workDays: [1] }] });
    await pressTile('London');
    await pressControl('checkbox', 'Monday');
    AccessibilityInfo.announceForAccessibility.mockClear();

    await pressButton('Save');

    expect(listAnnouncements()).toEqual(['Pick at least one working day.']);
  });

  test('a search without a match', async () => {
    await renderApp();
    await openCitySearch();

    await searchCity('qqqzzz');

    expect(listAnnouncements()).toEqual(['No match — try a country or region.']);
  });

  test('a failed write once, although a covered screen has the same notice', async () => {
    const { storage } = await renderApp();
    await pressButton('Settings');
    storage.failsWrites = true;

    await pressControl('radio', '12h');

    expect(listAnnouncements()).toEqual(["Couldn't save your last change."]);
  });

  test('a clock-change notice once, not every minute', async () => {
    const { clock } = await renderApp({ zones: [NEW_YORK], now: '2027-03-12' });

    act(() => clock.advance(MS_PER_MINUTE));

    expect(listAnnouncements()).toEqual([expect.stringContaining('New York moves its clocks')]);
  });

  test('an error screen', async () => {
    const storage = createUserStorage();
    storage.failsReads = true;

    await renderApp({ storage });

    expect(listAnnouncements()).toEqual([expect.stringContaining("Couldn't open your zones")]);
  });

  test('the new position of a moved tile', async () => {
    await renderApp({ zones: [LONDON, TOKYO] });

    await performAction(getTile('London'), 'Move down');

    expect(listAnnouncements()).toEqual(['London moved to position 2']);
  });

  test('the next quiz step', async () => {
    await renderApp({ settings: { quizDone: false } });

    await pressButton('Next');

    expect(listAnnouncements().at(-1)).toBe('Step 2 of 3. Where is your team?');
  });

  test('the next onboarding page', async () => {
    await renderFreshInstall();

    await pressButton('Next');

    expect(listAnnouncements()).toContainEqual(expect.stringContaining('Name it the way'));
  });
});
