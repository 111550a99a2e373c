import { act, screen } from '@testing-library/react-native';

import { createZone, parseTime } from '@/test/support/builders';
import {
  getControl,
  getOverlapSummary,
  getText,
  listItems,
  listTitles,
  queryHeading,
} from '@/test/support/queries';
import { relaunchApp, renderPlanner } from '@/test/support/renderApp';
import { createNumberedZones, NEW_YORK, TOKYO } from '@/test/support/sampleZones';
import { enterText, pressButton, pressControl } from '@/test/support/userActions';

function listSelectedLabels() {
  return screen.queryAllByRole('checkbox', { checked: true }).map(getText).sort();
}

describe('chips', () => {
  test('everyone, including Me, is selected at first', async () => {
    await renderPlanner({ zones: [NEW_YORK, TOKYO] });

    expect(listSelectedLabels()).toEqual(['Me', 'New York', 'Tokyo']);
  });

  test('a deselected participant is excluded from the best times', async () => {
    await renderPlanner({ zones: [NEW_YORK, TOKYO] });

    await pressControl('checkbox', 'Tokyo');

    const [bestSlot] = listItems('planner-slot');
    expect(bestSlot).toHaveTextContent(/Everyone in hours/);
    expect(bestSlot).not.toHaveTextContent(/Tokyo/);
  });

  test("the selection does not change the dashboard's overlap", async () => {
    await renderPlanner({ zones: [NEW_YORK, TOKYO] });

    await pressControl('checkbox', 'Tokyo');
    await pressButton('Back');

    expect(getOverlapSummary()).toHaveTextContent('No common window today');
  });

  test('the selection persists after a relaunch', async () => {
    const services = await renderPlanner({ zones: [NEW_YORK, TOKYO] });
    await pressControl('checkbox', 'Me');
    await pressControl('checkbox', 'Tokyo');

    await relaunchApp(services);
    await pressButton('Plan a call');

    expect(listSelectedLabels()).toEqual(['New York']);
  });
});

describe('Me', () => {
  test('works the default hours', async () => {
    await renderPlanner({ zones: [NEW_YORK], settings: { defaultEnd: parseTime('19:00') } });

    expect(getControl('radio', /^Wednesday/)).toHaveTextContent(/5h 00m/);
  });

  test('follows the device zone', async () => {
    const { clock } = await renderPlanner({ zones: [NEW_YORK] });

    await act(async () => clock.setTimeZoneId('America/Chicago'));

    expect(getControl('radio', /^Wednesday/)).toHaveTextContent(/7h 00m/);
  });
});

describe('sheet', () => {
  beforeEach(async () => {
    await renderPlanner({
      zones: [...createNumberedZones(39), createZone('America/Sao_Paulo', { label: 'São Paulo' })],
    });
    await pressButton('Participants, 41 of 41');
  });

  test('filters by label, ignoring case and accents', async () => {
    await enterText('Filter by label', 'SAO');

    expect(listTitles('participant-row')).toEqual(['São Paulo']);
  });

  test('says when no label matches', async () => {
    await enterText('Filter by label', 'qqq');

    expect(screen.getByText('No label matches')).toBeOnTheScreen();
  });

  test('None and three rows select three of 41', async () => {
    await pressButton('None');
    for (const label of ['Zone 1', 'Zone 2', 'Zone 4']) await pressControl('checkbox', label);
    await pressButton('Done');

    expect(getControl('button', 'Participants, 3 of 41')).toBeOnTheScreen();
    expect(listSelectedLabels()).toEqual(['Zone 1', 'Zone 2', 'Zone 4']);
  });

  test('All selects only the rows that match the filter', async () => {
    await pressButton('None');
    await enterText('Filter by label', 'paulo');

    await pressButton('All');
    await pressButton('Done');

    expect(listSelectedLabels()).toEqual(['São Paulo']);
  });
});

describe('with nobody selected', () => {
  beforeEach(async () => {
    await renderPlanner({ zones: [TOKYO] });
    await pressControl('checkbox', 'Me');
    await pressControl('checkbox', 'Tokyo');
  });

  test('an empty state replaces the best times', () => {
    expect(queryHeading('Who is joining?')).toBeOnTheScreen();
    expect(queryHeading('Best times')).not.toBeOnTheScreen();
  });

  test('Select everyone restores the selection', async () => {
    await pressButton('Select everyone');

    expect(listSelectedLabels()).toEqual(['Me', 'Tokyo']);
  });
});
