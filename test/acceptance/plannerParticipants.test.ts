import { act, screen } from '@testing-library/react-native';

import { InMemoryStorage } from '@/test/fakes/InMemoryStorage';
import STORAGE_V1 from '@/test/fixtures/storage-v1.json';
import { createZone, parseTime } from '@/test/support/builders';
import {
  getControl,
  getOverlapSummary,
  getText,
  listAlerts,
  listItems,
  listTileLabels,
  listTitles,
  queryHeading,
} from '@/test/support/queries';
import { relaunchApp, renderApp, renderPlanner } from '@/test/support/renderApp';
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

  test('the selection survives a relaunch', async () => {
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

describe('the version 1 sample, which has no planner settings,', () => {
  let keepAwake;

  beforeEach(async () => {
    const entries = Object.entries(STORAGE_V1).map(([key, value]) => [key, JSON.stringify(value)]);
    ({ keepAwake } = await renderApp({
      storage: new InMemoryStorage(Object.fromEntries(entries)),
    }));
  });

  test('opens with every zone and no notice', () => {
    expect(listTileLabels()).toEqual(['London HQ', 'Night Support 🌙', 'Operações']);
    expect(getOverlapSummary()).toHaveTextContent('Overlap 2:00 PM–5:30 PM local (3h 30m)');
    expect(listAlerts()).toEqual([]);
  });

  test('keeps its settings', async () => {
    await pressButton('Settings');

    expect(getControl('button', 'Default working hours')).toHaveTextContent(/8:30 AM–5:15 PM/);
    expect(keepAwake.isEnabled).toBe(true);
  });

  test('plans one hour for everyone', async () => {
    await pressButton('Plan a call');

    expect(getControl('button', 'Participants, 4 of 4')).toBeOnTheScreen();
    expect(getControl('radio', '1h')).toBeChecked();
  });
});
