import { act, screen, within } from '@testing-library/react-native';

import { colors } from '@/app/constants/theme';
import { MS_PER_MINUTE } from '@/app/domain/time/units';
import {
  findScrollView,
  getControl,
  getText,
  getTile,
  listAlerts,
  listItems,
  listTitles,
  querySheet,
} from '@/test/support/queries';
import { renderApp } from '@/test/support/renderApp';
import { BERLIN } from '@/test/support/sampleZones';
import {
  enterText,
  openCitySearch,
  openNewZoneForm,
  pressButton,
  pressTile,
  searchCity,
  selectCity,
} from '@/test/support/userActions';

async function renderCitySearch(options) {
  const services = await renderApp(options);
  await openCitySearch();
  return services;
}

test('suggests the city of the device zone first, then large cities', async () => {
  await renderCitySearch({ deviceTzId: 'Europe/Lisbon' });

  const [firstName, ...otherNames] = listTitles('city-result');
  expect(firstName).toBe('Lisbon');
  expect(otherNames).toEqual(expect.arrayContaining(['New York', 'London', 'Tokyo']));
});

test('Clear returns to the suggestions', async () => {
  await renderCitySearch();
  const suggestedNames = listTitles('city-result');
  await searchCity('tok');

  await pressButton('Clear');

  expect(listTitles('city-result')).toEqual(suggestedNames);
});

test('the field has autocorrect off', async () => {
  await renderCitySearch();

  expect(screen.getByLabelText('Search for a city')).toHaveProp('autoCorrect', false);
});

describe('a result', () => {
  test('shows the city, region, country, time and offset', async () => {
    await renderCitySearch();

    await searchCity('portland maine');

    expect(listItems('city-result')[0]).toHaveTextContent(
      /Portland.*Maine, United States.*06:50.*UTC−05:00/,
    );
  });

  test('has a live time', async () => {
    const { clock } = await renderCitySearch();
    await searchCity('tok');

    act(() => clock.advance(MS_PER_MINUTE));

    expect(getControl('button', /^Tokyo, Japan, /)).toHaveTextContent(/20:51/);
  });

  test('highlights the matched prefix, ignoring case and accents', async () => {
    await renderCitySearch();

    await searchCity('SAO P');

    const [result] = listItems('city-result');
    expect(within(result).getByText('São P')).toHaveStyle({ color: colors.amber });
  });

  test('receives the first tap while the keyboard is open', async () => {
    await renderCitySearch();

    const [result] = listItems('city-result');
    expect(findScrollView(result)).toHaveProp('keyboardShouldPersistTaps', 'handled');
  });
});

test.each([
  ['an unknown name', 'qqqzzz'],
  ['regular-expression characters', '(.*[\\'],
  ['emoji', '🌍🕰️'],
])('%s shows the no-match message', async (_name, query) => {
  await renderCitySearch();

  await searchCity(query);

  expect(screen.getByText('No match — try a country or region.')).toBeOnTheScreen();
});

test('a paste of 10,000 characters shows the length limit', async () => {
  await renderCitySearch();

  await searchCity('tokyo'.repeat(2000));

  expect(screen.getByText('Too long — use 100 characters or fewer.')).toBeOnTheScreen();
});

describe('Change location', () => {
  async function changeLocation(label, query) {
    await pressTile(label);
    await pressButton('Change location');
    await selectCity(query);
  }

  test('moves the saved tile to the new zone', async () => {
    await renderApp({ zones: [{ ...BERLIN, label: 'Design' }] });

    await changeLocation('Design', 'Tokyo');
    await pressButton('Save');

    expect(getTile('Design')).toHaveTextContent(/20:50:00.*Tokyo/);
  });

  test('keeps a custom label', async () => {
    await renderApp({ zones: [{ ...BERLIN, label: 'Design' }] });

    await changeLocation('Design', 'Tokyo');

    expect(screen.getByLabelText('Label')).toHaveDisplayValue('Design');
  });

  test('replaces a label that equals the previous city name', async () => {
    await renderApp({ zones: [BERLIN] });

    await changeLocation('Berlin', 'Tokyo');

    expect(screen.getByLabelText('Label')).toHaveDisplayValue('Tokyo');
  });

  test('Back returns to the form with its unsaved changes', async () => {
    await renderApp({ zones: [BERLIN] });
    await pressTile('Berlin');
    await enterText('Label', 'Design');
    await pressButton('Change location');

    await pressButton('Back');

    expect(screen.getByLabelText('Label')).toHaveDisplayValue('Design');
    expect(querySheet()).not.toBeOnTheScreen();
  });
});

describe('weekend hint', () => {
  function listCheckedDays() {
    return screen.getAllByRole('checkbox', { checked: true }).map(getText);
  }

  test('appears beside the Mon–Fri prefill where the weekend includes Friday', async () => {
    await renderApp();

    await openNewZoneForm('Tel Aviv');

    expect(listAlerts()).toEqual(['Israel usually works Sun–Thu']);
    expect(listCheckedDays()).toEqual(['Mon', 'Tue', 'Wed', 'Thu', 'Fri']);
  });

  test("applies the country's working days in one tap", async () => {
    await renderApp();
    await openNewZoneForm('Tel Aviv');

    await pressButton('Apply');

    expect(listCheckedDays()).toEqual(['Mon', 'Tue', 'Wed', 'Thu', 'Sun']);
  });

  test('disappears once it is applied', async () => {
    await renderApp();
    await openNewZoneForm('Tel Aviv');

    await pressButton('Apply');

    expect(listAlerts()).toEqual([]);
  });

  test('is absent where Friday is a working day', async () => {
    await renderApp();

    await openNewZoneForm('Mumbai');

    expect(listAlerts()).toEqual([]);
  });
});
