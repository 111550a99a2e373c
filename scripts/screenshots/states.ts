import type { Page } from '@playwright/test';

import {
  getPoint,
  getTimelinePoint,
  selectCity,
  startTileDrag,
  tapButton,
} from '@/dev/playwright/actions';

/** A string or a pattern is the name of a button to tap. */
export type Step = string | RegExp | ((page: Page) => Promise<unknown>);

function fillField(name: string, text: string): Step {
  return (page) => page.getByRole('textbox', { name, exact: true }).fill(text);
}

function tapOption(role: 'radio' | 'checkbox', name: string): Step {
  return (page) =>
    page
      .getByRole(role, { name: new RegExp(`^${name}`) })
      .last()
      .tap();
}

function tapFirst(testId: string): Step {
  return (page) => page.getByTestId(testId).first().tap();
}

function openNewZone(query: string): Step[] {
  return ['Add zone', (page) => selectCity(page, query)];
}

function scrollTo(text: string | RegExp): Step {
  return (page) =>
    page
      .getByText(text)
      .last()
      .evaluate((element) => element.scrollIntoView());
}

async function tapTimeline(page: Page): Promise<void> {
  const { x, y } = await getTimelinePoint(page, 16.85);
  await page.touchscreen.tap(x, y);
}

async function dragTile(page: Page): Promise<void> {
  const tile = page.getByTestId('zone-tile').filter({ hasText: 'London HQ' });
  await tile.evaluate((element) => element.scrollIntoView());
  const { x, y } = await getPoint(tile);
  const touch = await startTileDrag(page, 'London HQ');
  await touch.moveTo({ x, y: y + 70 });
}

async function retakeQuiz(page: Page): Promise<void> {
  await tapButton(page, 'Settings');
  await tapButton(page, 'Retake quiz');
}

const SEARCH_FIELD = 'Search for a city';
const SELECT_PRESET = ['Next', tapOption('radio', 'Asia Pacific')];
const CLEAR_DAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri'].map((day) => tapOption('checkbox', day));
const OPEN_SLOT = ['Plan a call', tapFirst('planner-slot')];
const OPEN_PARTICIPANTS = ['Plan a call', /^Participants/];

/** Maps the name of each screenshot to its scenario and the steps that follow the launch. */
export const STATES: Record<string, [scenario: string, ...steps: Step[]]> = {
  'onboarding-clocks': ['onboarding'],
  'onboarding-labels': ['onboarding', 'Next'],
  'onboarding-timeline': ['onboarding', 'Next', 'Next'],
  'quiz-hours': ['quiz'],
  'quiz-preset': ['quiz', ...SELECT_PRESET],
  'quiz-summary': ['quiz', ...SELECT_PRESET, 'Next'],
  'quiz-summary-empty': ['quiz', 'Next', 'Next'],
  'quiz-retake-12h': ['team-12h', retakeQuiz],
  'quiz-replace': ['team', retakeQuiz, ...SELECT_PRESET, 'Next', 'Finish'],
  'quiz-replace-no-zones': ['empty', retakeQuiz, ...SELECT_PRESET, 'Next', 'Finish'],
  dashboard: ['team'],
  'dashboard-scrub': ['team', tapTimeline],
  'dashboard-drag': ['team', dragTile],
  'dashboard-12h': ['team-12h'],
  'dashboard-empty': ['empty'],
  'dashboard-one-zone': ['one-zone'],
  'dashboard-100-zones': ['100-zones'],
  'dashboard-100-zones-scrub': ['100-zones', tapTimeline],
  'dashboard-no-overlap': ['no-overlap'],
  'dashboard-saturday': ['saturday'],
  'dashboard-two-windows': ['two-windows'],
  'dashboard-25-hour-day': ['25-hour-day'],
  'dashboard-labels': ['unusual-labels'],
  'dashboard-labels-scrub': ['unusual-labels', tapTimeline],
  'notice-clock-change': ['clock-change'],
  'notice-unavailable-zone': ['unavailable-zone'],
  'notice-unavailable-device-zone': ['unavailable-device-zone'],
  'notice-corrupt-storage': ['corrupt-storage'],
  'notice-write-failure': ['write-failure', tapFirst('zone-tile'), 'Save'],
  'error-read-failure': ['read-failure'],
  'error-render-failure': ['render-failure'],
  'error-newer-version': ['newer-version'],
  'search-suggestions': ['team', 'Add zone'],
  'search-results': ['team', 'Add zone', fillField(SEARCH_FIELD, 'san')],
  'search-no-match': ['team', 'Add zone', fillField(SEARCH_FIELD, 'xyzzy')],
  'search-too-long': ['team', 'Add zone', fillField(SEARCH_FIELD, 'lisbon '.repeat(50))],
  'search-change-location': [
    'team-12h',
    tapFirst('zone-tile'),
    'Change location',
    fillField(SEARCH_FIELD, 'australia'),
  ],
  'form-add': ['team', ...openNewZone('tokyo')],
  'form-errors': ['team', ...openNewZone('tokyo'), fillField('Label', ''), ...CLEAR_DAYS, 'Save'],
  'form-hints': [
    'team',
    ...openNewZone('tel aviv'),
    fillField('Label', 'Design'),
    scrollTo('usually works'),
  ],
  'form-edit': ['unusual-labels', tapFirst('zone-tile')],
  'form-hours': ['team', tapFirst('zone-tile'), /^Start/],
  'form-delete': ['unusual-labels', tapFirst('zone-tile'), 'Delete'],
  'form-discard': ['team', tapFirst('zone-tile'), fillField('Label', 'Head office'), 'Back'],
  settings: ['team-12h', 'Settings'],
  'settings-hours': ['team-12h', 'Settings', 'Default working hours'],
  'settings-reset': ['team', 'Settings', 'Reset registry'],
  planner: ['clock-change', 'Plan a call', 'Next week'],
  'planner-no-overlap': ['no-overlap', 'Plan a call'],
  'planner-labels': ['unusual-labels', 'Plan a call', scrollTo('Best times')],
  'planner-day-off': [
    'no-overlap-12h',
    'Plan a call',
    tapOption('radio', 'Saturday'),
    scrollTo('Best times'),
  ],
  'planner-100-zones': ['100-zones', 'Plan a call'],
  'planner-past-day': ['team', 'Plan a call', tapOption('radio', 'Monday'), scrollTo('Best times')],
  'planner-without-me': ['two-windows', 'Plan a call'],
  'planner-unavailable-zone': ['unavailable-zone', 'Plan a call'],
  'planner-nobody': ['team', ...OPEN_PARTICIPANTS, 'None', 'Done'],
  'planner-participants': ['40-zones', ...OPEN_PARTICIPANTS, tapFirst('participant-row')],
  'planner-participants-no-match': [
    'team',
    ...OPEN_PARTICIPANTS,
    fillField('Filter by label', 'xyzzy'),
  ],
  'planner-date': ['team', 'Plan a call', 'Next week', /jump to a date/],
  slot: ['clock-change', ...OPEN_SLOT],
  'slot-weekly-repeat': ['no-overlap-12h', ...OPEN_SLOT, scrollTo('If this repeats weekly')],
  'slot-past': [
    'unavailable-zone',
    'Plan a call',
    'Today',
    tapFirst('planner-slot'),
    (page) => page.getByRole('slider').tap(),
  ],
  'slot-100-zones': ['100-zones', ...OPEN_SLOT],
  'slot-all-participants': ['100-zones', ...OPEN_SLOT, /^Show all/],
};
