import { act, fireEventAsync } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter } from 'react-native';

import { getControl, listTileLabels, queryHeading, querySheet } from '@/test/support/queries';
import { renderApp, renderFreshInstall } from '@/test/support/renderApp';
import { LONDON, TOKYO } from '@/test/support/sampleZones';
import { answerQuiz, enterText, pressButton, pressTile } from '@/test/support/userActions';

/** Android sends the press to an open Modal, and to BackHandler only if there is none. */
async function pressBackButton() {
  const sheet = querySheet();
  if (sheet) await fireEventAsync(sheet, 'requestClose');
  else await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}

beforeEach(() => {
  jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});
});

test.each([
  ['working hours', 'Edit zone', [/^London, /, 'Start 09:00']],
  ['delete', 'Edit zone', [/^London, /, 'Delete']],
  ['reset', 'Settings', ['Settings', 'Reset registry']],
  ['participants', 'Plan a call', ['Plan a call', /^Participants/]],
  ['calendar', 'Plan a call', ['Plan a call', /jump to a date/]],
])('closes the %s sheet before it leaves "%s"', async (_name, heading, buttonNames) => {
  await renderApp({ zones: [LONDON] });
  for (const buttonName of buttonNames) await pressButton(buttonName);

  await pressBackButton();
  expect(querySheet()).not.toBeOnTheScreen();
  expect(queryHeading(heading)).toBeOnTheScreen();

  await pressBackButton();
  expect(listTileLabels()).toEqual(['London']);
});

test('asks before it discards an edited form', async () => {
  await renderApp({ zones: [LONDON] });
  await pressTile('London');
  await enterText('Label', 'Home');

  await pressBackButton();

  expect(queryHeading('Discard changes?')).toBeOnTheScreen();
});

test('returns from Change location to the form', async () => {
  await renderApp({ zones: [LONDON] });
  await pressTile('London');
  await pressButton('Change location');

  await pressBackButton();

  expect(queryHeading('Edit zone')).toBeOnTheScreen();
});

test('returns to the previous onboarding page', async () => {
  await renderFreshInstall();
  await pressButton('Next');

  await pressBackButton();

  expect(queryHeading(/Every clock/)).toBeOnTheScreen();
});

test('returns to the previous quiz step', async () => {
  await renderApp();
  await pressButton('Retake quiz');
  await answerQuiz('Europe');

  await pressBackButton();

  expect(queryHeading('Where is your team?')).toBeOnTheScreen();
});

test('cancels a retake from its first step', async () => {
  await renderApp();
  await pressButton('Retake quiz');

  await pressBackButton();

  expect(queryHeading('No zones yet')).toBeOnTheScreen();
});

test('closes the replace-or-keep sheet without saving', async () => {
  const { storage } = await renderApp({ zones: [TOKYO], settings: { quizDone: false } });
  await answerQuiz('Europe');
  await pressButton('Finish');

  await pressBackButton();

  expect(getControl('button', 'Finish')).toBeOnTheScreen();
  expect(storage.writtenKeys).toEqual([]);
});

test('exits from the dashboard instead of returning to the finished quiz', async () => {
  await renderApp({ settings: { quizDone: false } });
  await answerQuiz('Europe');
  await pressButton('Finish');

  await pressBackButton();

  expect(BackHandler.exitApp).toHaveBeenCalledTimes(1);
});
