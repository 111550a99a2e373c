import { fireEventAsync, screen, within } from '@testing-library/react-native';
import { KeyboardAvoidingView, ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { ScreenStackItem } from 'react-native-screens';

import { tapTimeline } from '@/test/support/gestures';
import { setWindow } from '@/test/support/phoneLayout';
import {
  findScrollView,
  getControl,
  getOverlapSummary,
  getText,
  listAncestors,
  listItems,
  queryHeading,
  querySheet,
} from '@/test/support/queries';
import { renderApp, renderPlanner } from '@/test/support/renderApp';
import { LONDON, NEW_YORK } from '@/test/support/sampleZones';
import {
  enterText,
  openCitySearch,
  pressButton,
  pressElement,
  pressTile,
} from '@/test/support/userActions';

// Reanimated reads the system setting once, when it loads.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

/** Returns the props that the navigator gives to the native screen that contains element. */
function getNativeScreenProps(element) {
  return listAncestors(element).find(({ type }) => type === ScreenStackItem).props;
}

beforeEach(() => {
  useReducedMotion.mockReturnValue(false);
});

describe('keyboard', () => {
  function getKeyboardBehavior(element) {
    return listAncestors(element).find(({ type }) => type === KeyboardAvoidingView)?.props.behavior;
  }

  /** Sends a layout event to element, or to its nearest ancestor that handles one. */
  function setHeight(element, height) {
    return fireEventAsync(element, 'layout', { nativeEvent: { layout: { height } } });
  }

  test('the zone form pads its field and Save above the keyboard', async () => {
    await renderApp({ zones: [LONDON] });

    await pressTile('London');

    expect(getKeyboardBehavior(screen.getByLabelText('Label'))).toBe('padding');
    expect(getKeyboardBehavior(getControl('button', 'Save'))).toBe('padding');
  });

  test('the zone form scrolls to the focused field when the keyboard shrinks it', async () => {
    await renderApp({ zones: [LONDON] });
    await pressTile('London');
    const field = screen.getByLabelText('Label');
    const heightAboveField = 240;
    await setHeight(getControl('button', 'Change location'), heightAboveField);
    await fireEventAsync(field, 'focus');

    await setHeight(findScrollView(field), 200);

    const [{ y }] = ScrollView.prototype.scrollTo.mock.lastCall;
    expect(y).toBeGreaterThanOrEqual(heightAboveField);
  });

  test('the search pads its results above the keyboard', async () => {
    await renderApp();

    await openCitySearch();

    expect(getKeyboardBehavior(listItems('city-result')[0])).toBe('padding');
  });

  test('the participant sheet has its own padding, because it is a separate window', async () => {
    await renderPlanner({ zones: [LONDON] });

    await pressButton(/^Participants/);

    expect(within(querySheet()).UNSAFE_getByType(KeyboardAvoidingView).props.behavior).toBe(
      'padding',
    );
  });
});

test('the full-screen back gesture is off on the pushed screen that has a scrubber', async () => {
  await renderPlanner({ zones: [LONDON] });

  await pressElement(listItems('planner-slot')[0]);

  const screenProps = getNativeScreenProps(getControl('adjustable', 'Timeline'));
  expect(screenProps.fullScreenSwipeEnabled).toBe(false);
});

test('the back swipe is off while the zone form has unsaved changes', async () => {
  await renderApp({ zones: [LONDON] });
  await pressTile('London');

  await enterText('Label', 'Head office');

  expect(getNativeScreenProps(getControl('button', 'Save')).gestureEnabled).toBe(false);
});

test('a button press plays one haptic', async () => {
  const { haptics } = await renderApp();

  await pressButton('Settings');

  expect(haptics.tapCount).toBe(1);
});

describe('with reduced motion', () => {
  beforeEach(async () => {
    useReducedMotion.mockReturnValue(true);
    await renderApp();
    await pressButton('Settings');
  });

  test('a screen opens without a transition', () => {
    expect(getNativeScreenProps(queryHeading('Settings')).stackAnimation).toBe('none');
  });

  test('a sheet opens without a transition', async () => {
    await pressButton('Reset registry');

    expect(querySheet()).toHaveProp('animationType', 'none');
  });
});

describe('with text at 200% on a 320×568 screen', () => {
  beforeEach(async () => {
    setWindow({ width: 320, height: 568, fontScale: 2 });
    await renderApp({ zones: [LONDON, NEW_YORK] });
  });

  test('the dashboard keeps its overlap summary', () => {
    expect(getOverlapSummary()).toHaveTextContent('Overlap 14:00–17:00 local (3h 00m)');
  });

  test('the slot detail keeps its step buttons', async () => {
    await pressButton('Plan a call');
    await pressButton(/^15:00 to 16:00/);

    await pressButton('+15');

    expect(getControl('adjustable', 'Timeline')).toHaveAccessibilityValue({ text: '15:15' });
  });

  test('only clock digits and axis labels limit their scale', async () => {
    await tapTimeline('15:07');
    await pressTile('London');

    const limitedTexts = screen
      .getAllByText(/\w/, { includeHiddenElements: true })
      .filter(({ props }) => props.maxFontSizeMultiplier || props.allowFontScaling === false);
    expect(limitedTexts.map(getText).join(' ')).toMatch(/^[\d:\s]+$/);
  });
});
