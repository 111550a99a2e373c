import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { parseTime } from '@/test/support/builders';
import {
  getControl,
  getTile,
  listAlerts,
  listAncestors,
  listTileLabels,
  queryHeading,
} from '@/test/support/queries';
import { renderApp } from '@/test/support/renderApp';
import { BERLIN, createNumberedZones, LONDON } from '@/test/support/sampleZones';
import {
  addZone,
  adjustControl,
  enterText,
  openNewZoneForm,
  pressButton,
  pressControl,
  pressTile,
} from '@/test/support/userActions';

describe('Add zone', () => {
  test('prefills the city name and the default hours', async () => {
    await renderApp({
      settings: { defaultStart: parseTime('07:30'), defaultEnd: parseTime('15:45') },
    });

    await openNewZoneForm('Tokyo');

    expect(screen.getByLabelText('Label')).toHaveDisplayValue('Tokyo');
    expect(getControl('button', 'Start 07:30')).toBeOnTheScreen();
    expect(getControl('button', 'End 15:45')).toBeOnTheScreen();
  });

  test('previews a live tile with the typed label', async () => {
    const { clock } = await renderApp();
    await openNewZoneForm('Tokyo');

    await enterText('Label', 'Tokyo HQ');
    act(() => clock.advance(1000));

    expect(screen.getByLabelText(/^Tokyo HQ, Tokyo, /)).toHaveTextContent(/20:50:01/);
  });

  test('adds one zone on a double tap of Save', async () => {
    await renderApp();
    await openNewZoneForm('Tokyo');
    const saveButton = getControl('button', 'Save');

    // One act scope, so that no render separates the taps.
    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    expect(listTileLabels()).toEqual(['Tokyo']);
  });

  test('scrolls the list to the new tile', async () => {
    await renderApp({ zones: createNumberedZones(30) });

    await addZone('Sydney');
    // FlashList renders the last cell first, and scrolls to the end after a delay.
    await act(() => jest.advanceTimersByTimeAsync(1000));

    expect(listTileLabels().at(-1)).toBe('Sydney');
    expect(ScrollView.prototype.scrollToEnd).toHaveBeenCalledTimes(1);
  });
});

describe('Edit zone', () => {
  test('saves to the first zone when two tiles are tapped in quick succession', async () => {
    await renderApp({ zones: [LONDON, BERLIN] });
    const tiles = [getTile('London'), getTile('Berlin')];
    const [openLondon, openBerlin] = tiles.map(
      (tile) => listAncestors(tile).find(({ props }) => props.onPress).props.onPress,
    );

    // The covered dashboard still receives touches during the native transition.
    await act(async () => openLondon());
    await act(async () => openBerlin());
    await pressButton('Save');

    expect(listTileLabels()).toEqual(['London', 'Berlin']);
  });

  let storage;

  beforeEach(async () => {
    ({ storage } = await renderApp({ zones: [BERLIN, LONDON] }));
    await pressTile('Berlin');
  });

  test('saves hours in 15-minute steps', async () => {
    await pressButton('Start 09:00');
    await adjustControl('Start', 'increment');
    await adjustControl('End', 'decrement');
    await pressButton('Done');
    await pressButton('Save');

    expect(getTile('Berlin')).toHaveTextContent(/ON 09:15–16:45/);
  });

  test('saves working days', async () => {
    await pressControl('checkbox', 'Wednesday');
    await pressButton('Save');

    expect(getTile('Berlin')).toHaveTextContent(/OFF until Thu 09:00/);
  });

  test('keeps the zone if Delete is cancelled', async () => {
    await pressButton('Delete');
    await pressButton('Cancel');
    await pressButton('Back');

    expect(listTileLabels()).toEqual(['Berlin', 'London']);
  });

  describe('label', () => {
    async function saveLabel(label) {
      await enterText('Label', label);
      await pressButton('Save');
    }

    test('is trimmed', async () => {
      await saveLabel('  Design  ');

      expect(listTileLabels()).toEqual(['Design', 'London']);
    });

    test('can have 40 code points', async () => {
      await saveLabel('🌙'.repeat(40));

      expect(listTileLabels()).toEqual(['🌙'.repeat(40), 'London']);
    });

    test.each([
      ['41 code points', '🌙'.repeat(41), 'Use 40 characters or fewer.'],
      ['only spaces', '   ', 'Enter a label.'],
    ])('blocks Save with %s', async (_name, label, expected) => {
      await saveLabel(label);

      expect(listAlerts()).toEqual([expected]);
      expect(storage.writtenKeys).toEqual([]);
    });

    test('loses its error once it is valid', async () => {
      await saveLabel('');

      await enterText('Label', 'Design');

      expect(listAlerts()).toEqual([]);
    });

    test("has a warning if it equals another zone's label", async () => {
      await enterText('Label', 'london');

      expect(listAlerts()).toEqual(['Another zone already has this label.']);
    });

    test('has no warning if it is unchanged', () => {
      expect(listAlerts()).toEqual([]);
    });

    test('can be a duplicate', async () => {
      await saveLabel('London');

      expect(listTileLabels()).toEqual(['London', 'London']);
    });
  });

  describe('Back', () => {
    test('leaves an unchanged form at once', async () => {
      await pressButton('Back');

      expect(queryHeading('Edit zone')).not.toBeOnTheScreen();
    });

    test('leaves at once if every change was reverted', async () => {
      await pressControl('checkbox', 'Monday');
      await pressControl('checkbox', 'Monday');

      await pressButton('Back');

      expect(queryHeading('Edit zone')).not.toBeOnTheScreen();
    });

    test('then Keep editing preserves the changes', async () => {
      await enterText('Label', 'Design');

      await pressButton('Back');
      await pressButton('Keep editing');

      expect(screen.getByLabelText('Label')).toHaveDisplayValue('Design');
    });

    test('then Discard leaves without saving', async () => {
      await enterText('Label', 'Design');

      await pressButton('Back');
      await pressButton('Discard');

      expect(listTileLabels()).toEqual(['Berlin', 'London']);
    });

    test('by swipe gesture also asks before discarding', async () => {
      await enterText('Label', 'Design');

      await fireEventAsync(queryHeading('Edit zone'), 'nativeDismissCancelled', {
        nativeEvent: { dismissCount: 1 },
      });

      expect(queryHeading('Discard changes?')).toBeOnTheScreen();
    });
  });
});
