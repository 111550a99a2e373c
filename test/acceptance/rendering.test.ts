import { act, screen } from '@testing-library/react-native';

import { ClockText } from '@/app/components/ClockText';
import { dragTimeline, tapTimeline } from '@/test/support/gestures';
import { CELL_LAYOUT, LIST_LAYOUT, WINDOW } from '@/test/support/phoneLayout';
import { findScrollView, getStyle, getText, listAncestors } from '@/test/support/queries';
import { renderApp } from '@/test/support/renderApp';
import { createNumberedZones, NEW_YORK, TOKYO } from '@/test/support/sampleZones';
import { pressButton, pressTile } from '@/test/support/userActions';

const CLOCK_PATTERN = /^\d\d:\d\d:\d\d$/;

/** Returns the elements that action mounts or re-renders. A render creates a new props object. */
async function listRenderedElements(action) {
  const listElements = () => screen.UNSAFE_root.findAll(() => true);
  const previousProps = new Map(listElements().map((element) => [element, element.props]));
  await action();
  return listElements().filter((element) => element.props !== previousProps.get(element));
}

function getTypeName({ type }) {
  return typeof type === 'string' ? type : (type.displayName ?? type.name);
}

describe('an ordinary tick', () => {
  function listRenderedOnTick(clock) {
    return listRenderedElements(() => act(async () => clock.advance(1000)));
  }

  function isInClockText(element) {
    return listAncestors(element).some(({ type }) => type === ClockText);
  }

  function listClockTexts(elements) {
    const texts = elements.filter(({ type }) => type === 'Text').map(getText);
    return texts.filter((text) => CLOCK_PATTERN.test(text));
  }

  test('re-renders the visible clock texts and nothing else', async () => {
    const { clock } = await renderApp({ zones: [NEW_YORK, TOKYO] });
    await tapTimeline('15:07');

    const elements = await listRenderedOnTick(clock);

    expect(listClockTexts(elements)).toEqual(['11:50:01', '06:50:01', '20:50:01']);
    expect(elements.filter((element) => !isInClockText(element)).map(getTypeName)).toEqual([]);
  });

  test("re-renders the form's preview clock, but no clock of the covered dashboard", async () => {
    const { clock } = await renderApp({ zones: [NEW_YORK, TOKYO] });
    await pressTile('Tokyo');

    const elements = await listRenderedOnTick(clock);

    expect(listClockTexts(elements)).toEqual(['20:50:01']);
  });

  test.each(['Settings', 'Plan a call'])('re-renders nothing while "%s" is open', async (name) => {
    const { clock } = await renderApp({ zones: [NEW_YORK, TOKYO] });
    await pressButton(name);

    const elements = await listRenderedOnTick(clock);

    expect(elements.map(getTypeName)).toEqual([]);
  });
});

describe('a scrub step', () => {
  function isInZoneList(element) {
    return listAncestors(element).some(({ props }) => props.testID === 'zone-list');
  }

  test('re-renders no tile', async () => {
    await renderApp({ zones: [NEW_YORK, TOKYO] });

    const elements = await listRenderedElements(async () => {
      await tapTimeline('15:07');
      await tapTimeline('15:22');
    });

    expect(elements.map(getText)).toContain('10:15');
    expect(elements.filter(isInZoneList).map(getTypeName)).toEqual([]);
  });

  test('writes nothing to storage', async () => {
    const { storage } = await renderApp({ zones: [NEW_YORK, TOKYO] });

    await dragTimeline(['15:07', '15:22']);

    expect(storage.writtenKeys).toEqual([]);
  });
});

describe('with 1,000 zones, the screen size bounds', () => {
  /** The viewport, and a draw distance of at most one viewport on each side. */
  const MAX_MOUNTED_COUNT = (3 * LIST_LAYOUT.height) / CELL_LAYOUT.height;

  function expectBoundedList(testId) {
    const items = screen.getAllByTestId(testId);
    expect(items.length).toBeLessThanOrEqual(MAX_MOUNTED_COUNT);

    // The mocked viewport is constant. On a phone, a container as tall as its rows mounts them all.
    const heights = listAncestors(findScrollView(items[0]))
      .map((ancestor) => getStyle(ancestor).height)
      .filter(Number.isFinite);
    expect(Math.max(0, ...heights)).toBeLessThanOrEqual(WINDOW.height);
  }

  beforeEach(() => renderApp({ zones: createNumberedZones(1000) }));

  test('the mounted tiles', () => {
    expectBoundedList('zone-tile');
  });

  test('the mounted timeline rows', () => {
    expectBoundedList('timeline-row');
  });

  test('the mounted scrub rows', async () => {
    await tapTimeline('15:07');

    expectBoundedList('scrub-row');
  });

  test('the mounted participant chips', async () => {
    await pressButton('Plan a call');

    expectBoundedList('participant-chip');
  });

  test('the mounted rows of the participant sheet', async () => {
    await pressButton('Plan a call');
    await pressButton(/^Participants/);

    expectBoundedList('participant-row');
  });
});
