import { act, screen, within } from '@testing-library/react-native';

import { EVERY_DAY } from '@/test/support/builders';
import { tapTimeline } from '@/test/support/gestures';
import {
  getControl,
  getText,
  listAlerts,
  listHourRanges,
  listItems,
  listTitles,
  queryHeading,
  querySheet,
} from '@/test/support/queries';
import { relaunchApp, renderPlanner } from '@/test/support/renderApp';
import {
  BERLIN,
  createNumberedZones,
  KOLKATA,
  LONDON,
  LOS_ANGELES,
  NEW_YORK,
  SYDNEY,
  TOKYO,
} from '@/test/support/sampleZones';
import { pressButton, pressControl, pressElement } from '@/test/support/userActions';

const WITHOUT_ME = { plannerExcludedIds: ['me'] };
const MANY_ZONES = [...createNumberedZones(6, [LONDON.tzId]), TOKYO];

async function renderSlotDetail(options) {
  await renderPlanner(options);
  await pressElement(listItems('planner-slot')[0]);
}

describe('best times', () => {
  test('are three slots on the hour, the middle of the window first', async () => {
    await renderPlanner({ zones: [NEW_YORK] });

    expect(listTitles('planner-slot')).toEqual(['15:00–16:00', '14:00–15:00', '16:00–17:00']);
  });

  test("show each participant's local time", async () => {
    await renderPlanner({ zones: [NEW_YORK] });

    expect(listItems('planner-slot')[0]).toHaveTextContent(/Me.*Wed 15:00.*New York.*Wed 10:00/);
  });

  test('drop a slot once it has started', async () => {
    const { clock } = await renderPlanner({ zones: [NEW_YORK] });

    act(() => clock.setTime('2027-01-13T15:50Z'));

    expect(listTitles('planner-slot')).toEqual(['16:00–17:00']);
  });

  test('follow the duration', async () => {
    await renderPlanner({ zones: [NEW_YORK] });

    await pressControl('radio', '2h');

    expect(listTitles('planner-slot')).toEqual(['14:00–16:00']);
  });

  test('keep the duration after a relaunch', async () => {
    const services = await renderPlanner({ zones: [NEW_YORK] });
    await pressControl('radio', '90m');

    await relaunchApp(services);
    await pressButton('Plan a call');

    expect(getControl('radio', '90m')).toBeChecked();
  });

  test('say who is early and who is late without a common window', async () => {
    await renderPlanner({ zones: [LONDON, TOKYO], settings: WITHOUT_ME, now: '2027-01-13T07:00Z' });

    expect(listTitles('planner-slot')).toEqual(['08:30–09:30', '22:30–23:30']);
    expect(listItems('planner-slot')[0]).toHaveTextContent(
      /Closest fit.*London.*30m early.*Tokyo.*1h 30m late/,
    );
  });

  test('say who has a day off', async () => {
    await renderPlanner({ zones: [{ ...LONDON, workDays: EVERY_DAY }] });

    await pressControl('radio', /^Saturday/);

    expect(listItems('planner-slot')[0]).toHaveAccessibleName(
      /Me, [^.]*day off\. London, .*in hours/,
    );
  });

  test('exist for four zones that never overlap', async () => {
    await renderPlanner({
      zones: [LOS_ANGELES, LONDON, KOLKATA, SYDNEY],
      settings: WITHOUT_ME,
      deviceTzId: LOS_ANGELES.tzId,
      now: '2027-01-12T00:00-08:00',
    });

    expect(listTitles('planner-slot')[0]).toBe('22:45–23:45');
  });

  test('list the affected participant of many first', async () => {
    await renderPlanner({ zones: MANY_ZONES });

    expect(listItems('planner-slot')[0]).toHaveAccessibleName(/Closest fit\. Tokyo, [^.]*late\./);
  });

  test('collapse the remaining participants of many', async () => {
    await renderPlanner({ zones: MANY_ZONES });

    expect(listItems('planner-slot')[0]).toHaveAccessibleName(/\+3 more, all in hours$/);
  });

  test('offer a return to today on a past day', async () => {
    await renderPlanner({ zones: [NEW_YORK] });
    await pressControl('radio', /^Monday/);

    await pressButton('Show today');

    expect(getControl('radio', /^Wednesday/)).toBeChecked();
  });

  test('offer the next day when no slot remains', async () => {
    await renderPlanner({ zones: [NEW_YORK], now: '2027-01-13T23:50Z' });
    await pressButton('Today');

    await pressButton('Show next day');

    expect(getControl('radio', /^Thursday/)).toBeChecked();
  });
});

describe('slot detail', () => {
  test("opens the slot's day with the cursor at its start", async () => {
    await renderSlotDetail({ zones: [NEW_YORK], now: '2027-01-16T11:50Z' });

    expect(queryHeading('Mon 18 Jan')).toBeOnTheScreen();
    expect(listHourRanges('overlap-band')).toEqual([[14, 17]]);
    expect(getControl('adjustable', 'Timeline')).toHaveAccessibilityValue({ text: '15:00' });
  });

  test('evaluates any other time through the scrubber', async () => {
    await renderSlotDetail({ zones: [NEW_YORK] });

    await tapTimeline('13:20');

    expect(screen.getByLabelText('New York, Wednesday 08:15, 45 minutes early')).toBeOnTheScreen();
  });

  test('says when the time has passed', async () => {
    await renderSlotDetail({ zones: [NEW_YORK] });

    await tapTimeline('09:05');

    expect(listAlerts()).toEqual(['This time has already passed.']);
  });

  test("does not set the dashboard's cursor", async () => {
    await renderSlotDetail({ zones: [NEW_YORK] });
    await pressButton('+15');

    await pressButton('Back');
    await pressButton('Back');

    expect(getControl('adjustable', 'Timeline')).toHaveAccessibilityValue({ text: 'Now, 11:50' });
  });

  test('has the times at the cursor as selectable text', async () => {
    await renderSlotDetail({ zones: [NEW_YORK] });

    await pressButton('+15');

    const times = screen.getByText(
      /Wed 13 Jan, 15:15–16:15.*my time.*Wed 13 Jan, 10:15–11:15.*New York/,
    );
    expect(times).toHaveProp('selectable', true);
  });

  test('lists the collapsed participants in a sheet', async () => {
    await renderSlotDetail({ zones: MANY_ZONES });

    await pressButton('Show all 8');

    expect(within(querySheet()).getByLabelText(/^Zone 6, /)).toBeOnTheScreen();
  });

  test('lists the dates on which a weekly repeat moves for someone', async () => {
    await renderSlotDetail({ zones: [NEW_YORK] });

    expect(within(screen.getByTestId('weekly-repeat')).getAllByRole('text').map(getText)).toEqual([
      'From Wed 17 Mar',
      '11:00, not 10:00, for New York',
      'From Wed 31 Mar',
      '10:00, not 11:00, for New York',
    ]);
  });

  test('says when a weekly repeat moves for nobody', async () => {
    await renderSlotDetail({ zones: [BERLIN] });

    expect(screen.getByText("Nobody's time changes in the next 26 weeks.")).toBeOnTheScreen();
  });
});
