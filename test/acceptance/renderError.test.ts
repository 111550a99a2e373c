import { act } from '@testing-library/react-native';

import { listTileLabels, queryHeading } from '@/test/support/queries';
import { renderApp } from '@/test/support/renderApp';
import { LONDON } from '@/test/support/sampleZones';
import { pressButton } from '@/test/support/userActions';

describe('render error', () => {
  async function renderWithTransientError() {
    const { clock, storage } = await renderApp({ zones: [LONDON] });
    const spy = jest.spyOn(clock, 'getTimeZoneId').mockImplementation(() => {
      throw new Error('getTimeZoneId failed');
    });
    await act(async () => clock.resync());
    spy.mockRestore();
    // React logs each error that a boundary catches.
    console.error.mockClear();
    return storage;
  }

  test('shows a recovery screen and writes nothing', async () => {
    const storage = await renderWithTransientError();

    expect(queryHeading('Something went wrong')).toBeOnTheScreen();
    expect(storage.writtenKeys).toEqual([]);
  });

  test('Retry returns to the dashboard', async () => {
    await renderWithTransientError();

    await pressButton('Retry');

    expect(listTileLabels()).toEqual(['London']);
  });
});
