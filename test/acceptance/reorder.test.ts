import { screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { ZONES_KEY } from '@/app/store/storageFormat';
import { dragTile, getTileCenter, startTileDrag } from '@/test/support/gestures';
import { CELL_LAYOUT, LIST_LAYOUT } from '@/test/support/phoneLayout';
import {
  findScrollView,
  getTile,
  listItems,
  listTileLabels,
  listTitles,
} from '@/test/support/queries';
import { readStoredData, relaunchApp, renderApp } from '@/test/support/renderApp';
import { createNumberedZones, LONDON, NEW_YORK, TOKYO } from '@/test/support/sampleZones';
import { scrollElement } from '@/test/support/userActions';

const ZONES = [LONDON, NEW_YORK, TOKYO];

test.each([
  ['down', 0, 2, ['New York', 'Tokyo', 'London']],
  ['up', 2, 1, ['London', 'Tokyo', 'New York']],
])('a long press and a drag move a tile %s', async (_name, sourceIndex, targetIndex, expected) => {
  await renderApp({ zones: ZONES });

  await dragTile(sourceIndex, targetIndex);

  expect(listTileLabels()).toEqual(expected);
});

test('the order persists after a relaunch', async () => {
  const services = await renderApp({ zones: ZONES });
  await dragTile(0, 2);

  await relaunchApp(services);

  expect(listTileLabels()).toEqual(['New York', 'Tokyo', 'London']);
});

test('the timeline rows follow the order', async () => {
  await renderApp({ zones: ZONES });

  await dragTile(0, 2);

  expect(listTitles('timeline-row')).toEqual(['New York', 'Tokyo', 'London']);
});

test('a long press starts the drag with haptic feedback', async () => {
  const { haptics } = await renderApp({ zones: ZONES });

  await startTileDrag(getTileCenter(1));

  expect(screen.getByTestId('dragged-tile')).toHaveTextContent(/New York/);
  expect(haptics.longPressCount).toBe(1);
});

test('a long press below the last tile starts no drag', async () => {
  await renderApp({ zones: ZONES });

  await startTileDrag(getTileCenter(ZONES.length));

  expect(screen.queryByTestId('dragged-tile')).not.toBeOnTheScreen();
});

test('a drag writes once, on the drop', async () => {
  const { storage } = await renderApp({ zones: ZONES });
  const drag = await startTileDrag(getTileCenter(0));
  await drag.moveTo(getTileCenter(1));
  await drag.moveTo(getTileCenter(2));
  expect(storage.writtenKeys).toEqual([]);

  await drag.drop();

  expect(storage.writtenKeys).toEqual([ZONES_KEY]);
});

test('a drag that the system cancels keeps the order', async () => {
  await renderApp({ zones: ZONES });
  const drag = await startTileDrag(getTileCenter(0));
  await drag.moveTo(getTileCenter(2));

  await drag.cancel();

  expect(listTileLabels()).toEqual(['London', 'New York', 'Tokyo']);
});

describe('with 100 tiles', () => {
  function scrollToTile(index) {
    const [tile] = listItems('zone-tile');
    return scrollElement(findScrollView(tile), { y: index * CELL_LAYOUT.height });
  }

  test('a drag to the bottom edge scrolls the list down', async () => {
    await renderApp({ zones: createNumberedZones(100) });
    const drag = await startTileDrag(getTileCenter(0));

    await drag.moveTo(LIST_LAYOUT.height - 1);

    const [{ y }] = ScrollView.prototype.scrollTo.mock.lastCall;
    expect(y).toBeGreaterThan(0);
  });

  test('a tile drops at the pointer after its own cell was recycled', async () => {
    const { storage } = await renderApp({ zones: createNumberedZones(100) });
    const drag = await startTileDrag(getTileCenter(0));

    await scrollToTile(50);
    await drag.drop();

    expect(readStoredData(storage, ZONES_KEY)[50].label).toBe('Zone 1');
  });

  test('a recycled tile shows the time of its own zone', async () => {
    const zones = createNumberedZones(100).map((zone, index) => ({
      ...zone,
      tzId: index < 25 ? LONDON.tzId : TOKYO.tzId,
    }));
    await renderApp({ zones });

    await scrollToTile(50);

    expect(getTile('Zone 51')).toHaveTextContent(/20:50:00.*UTC\+09:00/);
    expect(listTileLabels()).not.toContain('Zone 1');
  });
});
