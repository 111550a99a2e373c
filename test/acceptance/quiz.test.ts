import { screen, within } from '@testing-library/react-native';

import { TOUCH_TARGET_SIZE } from '@/app/constants/theme';
import { SETTINGS_KEY } from '@/app/store/storageFormat';
import { parseTime } from '@/test/support/builders';
import {
  findScrollView,
  getControl,
  getOverlapSummary,
  listTileLabels,
  queryHeading,
} from '@/test/support/queries';
import { readStoredData, renderApp } from '@/test/support/renderApp';
import { LONDON, TOKYO } from '@/test/support/sampleZones';
import {
  adjustControl,
  answerQuiz,
  pressButton,
  pressElement,
  scrollElement,
} from '@/test/support/userActions';

describe('first quiz', () => {
  let services;

  beforeEach(async () => {
    services = await renderApp({ settings: { quizDone: false } });
  });

  test('the summary shows the choices and previews the dashboard', async () => {
    await adjustControl('End', 'increment');

    await answerQuiz('Europe');

    expect(screen.getByText(/Europe · 09:00–17:15/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Berlin, 12:50/)).toBeOnTheScreen();
    expect(screen.getByText('Overlap 09:00–16:15 local (7h 15m)')).toBeOnTheScreen();
  });

  test('Back keeps the answers', async () => {
    await adjustControl('End', 'increment');
    await answerQuiz('Europe');

    await pressButton('Back');
    expect(getControl('radio', 'Europe')).toBeChecked();
    await pressButton('Back');
    expect(getControl('adjustable', 'End')).toHaveAccessibilityValue({ text: '17:15' });
  });

  test('nothing is written before Finish', async () => {
    await adjustControl('End', 'increment');

    await answerQuiz('Europe');

    expect(services.storage.writtenKeys).toEqual([]);
  });

  test("Finish opens the dashboard with the preset's zones on the chosen hours", async () => {
    await adjustControl('Start', 'decrement');
    await answerQuiz('US East');

    await pressButton('Finish');

    expect(listTileLabels()).toEqual(['New York', 'Toronto']);
    expect(getOverlapSummary()).toHaveTextContent('Overlap 13:45–22:00 local (8h 15m)');
  });

  test('Finish stores the answers', async () => {
    await adjustControl('Start', 'decrement');
    await answerQuiz('US East');

    await pressButton('Finish');

    expect(readStoredData(services.storage, SETTINGS_KEY)).toMatchObject({
      quizDone: true,
      defaultStart: parseTime('08:45'),
      defaultEnd: parseTime('17:00'),
      presetChosen: 'us_east',
    });
  });

  describe('time wheel', () => {
    function getStartWheel() {
      return getControl('adjustable', 'Start');
    }

    // Screen readers adjust the wheel as a whole, so its rows are hidden from them.
    function getStartRow(time) {
      return within(getStartWheel()).getByText(time, { includeHiddenElements: true });
    }

    function scrollStartWheel(rowCount) {
      const scrollView = findScrollView(getStartRow('09:00'));
      return scrollElement(scrollView, { y: rowCount * TOUCH_TARGET_SIZE });
    }

    test('a scroll selects the nearest row', async () => {
      await scrollStartWheel(29.6);

      expect(getStartWheel()).toHaveAccessibilityValue({ text: '07:30' });
    });

    test('an overscroll selects the last row', async () => {
      await scrollStartWheel(98);

      expect(getStartWheel()).toHaveAccessibilityValue({ text: '23:45' });
    });

    test('a tap selects its row', async () => {
      await pressElement(getStartRow('09:30'));

      expect(getStartWheel()).toHaveAccessibilityValue({ text: '09:30' });
    });

    test('the animation after a tap does not select the rows that it passes', async () => {
      await pressElement(getStartRow('09:30'));

      await scrollStartWheel(parseTime('09:15') / 15);

      expect(getStartWheel()).toHaveAccessibilityValue({ text: '09:30' });
    });

    test('the decrement action wraps from 00:00 to 23:45', async () => {
      await scrollStartWheel(0);

      await adjustControl('Start', 'decrement');

      expect(getStartWheel()).toHaveAccessibilityValue({ text: '23:45' });
    });

    test('a start after the end is described as an overnight shift', async () => {
      await scrollStartWheel(parseTime('22:00') / 15);

      expect(screen.getByText('19h 00m · ends next day')).toBeOnTheScreen();
    });
  });
});

describe('retake from Settings', () => {
  async function renderRetake(zones) {
    const services = await renderApp({ zones });
    await pressButton('Settings');
    await pressButton('Retake quiz');
    await adjustControl('Start', 'decrement');
    await answerQuiz('Europe');
    return services;
  }

  test('Cancel returns to Settings and writes nothing', async () => {
    const { storage } = await renderRetake([TOKYO]);

    await pressButton('Cancel');

    expect(queryHeading('Settings')).toBeOnTheScreen();
    expect(storage.writtenKeys).toEqual([]);
  });

  test('Finish asks before it writes, even without zones', async () => {
    const { storage } = await renderRetake([]);

    await pressButton('Finish');

    expect(getControl('button', 'Replace zones with preset')).toBeOnTheScreen();
    expect(storage.writtenKeys).toEqual([]);
  });

  test('Keep my zones saves only the settings', async () => {
    const { storage } = await renderRetake([TOKYO]);

    await pressButton('Finish');
    await pressButton('Keep my zones');

    expect(listTileLabels()).toEqual(['Tokyo']);
    expect(readStoredData(storage, SETTINGS_KEY).defaultStart).toBe(parseTime('08:45'));
  });
});

test('a retake from the empty dashboard adds the preset without asking', async () => {
  await renderApp();
  await pressButton('Retake quiz');
  await answerQuiz('Europe');

  await pressButton('Finish');

  expect(listTileLabels()).toEqual(['London', 'Berlin']);
});

test('the first quiz asks before it replaces zones that an interrupted write left', async () => {
  await renderApp({ zones: [LONDON, TOKYO], settings: { quizDone: false } });
  await answerQuiz('Europe');

  await pressButton('Finish');

  expect(queryHeading('You already have 2 zones')).toBeOnTheScreen();
});
