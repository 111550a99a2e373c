import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { getControl, getTile, listItems } from './queries';

/** Runs the timers that libraries set with no delay, and one animation frame. */
export async function flushTimers() {
  await act(() => jest.advanceTimersByTimeAsync(16));
}

export async function pressElement(element) {
  await fireEventAsync.press(element);
  await flushTimers();
}

export function pressControl(role, name) {
  return pressElement(getControl(role, name));
}

export function pressButton(name) {
  return pressControl('button', name);
}

export function pressTile(label) {
  return pressElement(getTile(label));
}

/** Replaces the text of the field that has the accessible name label. */
export function enterText(label, text) {
  return fireEventAsync.changeText(screen.getByLabelText(label), text);
}

export function scrollElement(element, { x = 0, y = 0 }) {
  return fireEventAsync.scroll(element, { nativeEvent: { contentOffset: { x, y } } });
}

/** Performs a screen reader's action. element must offer it under that label or name. */
export function performAction(element, actionLabel) {
  const action = element.props.accessibilityActions.find(
    ({ name, label = name }) => label === actionLabel,
  );
  if (!action) throw new Error(`accessibilityActions must contain "${actionLabel}"`);
  return fireEventAsync(element, 'accessibilityAction', {
    nativeEvent: { actionName: action.name },
  });
}

/** actionName is "increment" or "decrement". */
export function adjustControl(name, actionName) {
  return performAction(getControl('adjustable', name), actionName);
}

export function openCitySearch() {
  // The empty state has a second button with this name.
  return pressElement(screen.getAllByRole('button', { name: 'Add zone' })[0]);
}

export function searchCity(query) {
  return enterText('Search for a city', query);
}

/** Searches for query and selects the first result. */
export async function selectCity(query) {
  await searchCity(query);
  await pressElement(listItems('city-result')[0]);
}

export async function openNewZoneForm(query) {
  await openCitySearch();
  await selectCity(query);
}

export async function addZone(query) {
  await openNewZoneForm(query);
  await pressButton('Save');
}

/** Goes from the first step of the quiz to its summary. */
export async function answerQuiz(presetName) {
  await pressButton('Next');
  await pressControl('radio', presetName);
  await pressButton('Next');
}
