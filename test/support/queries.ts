import { screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, StyleSheet } from 'react-native';

export function querySheet() {
  return screen.UNSAFE_queryByType('Modal');
}

/** Searches only the open sheet if there is one, because a sheet blocks the screen below it. */
export function getControl(role, name) {
  return within(querySheet() ?? screen.root).getByRole(role, { name });
}

export function queryHeading(name) {
  return screen.queryByRole('heading', { name });
}

export function getText(element) {
  return typeof element === 'string' ? element : element.children.map(getText).join('');
}

export function getStyle(element) {
  return StyleSheet.flatten(element.props.style) ?? {};
}

/** Returns the ancestors of element, nearest first. */
export function listAncestors({ parent }) {
  return parent ? [parent, ...listAncestors(parent)] : [];
}

/** Returns the first text in element: the label of a tile or row, or the times of a slot. */
function getTitle(element) {
  return getText(within(element).getAllByText(/\S/)[0]);
}

function getCellPosition(element) {
  const styles = listAncestors(element).map(getStyle);
  const { top = 0, left = 0 } = styles.find(({ position }) => position === 'absolute') ?? {};
  return top + left;
}

/** Returns the elements in display order. FlashList recycles cells, so their tree order differs. */
export function listItems(testId) {
  return screen
    .queryAllByTestId(testId)
    .sort((first, second) => getCellPosition(first) - getCellPosition(second));
}

export function listTitles(testId) {
  return listItems(testId).map(getTitle);
}

export function listTileLabels() {
  return listTitles('zone-tile');
}

export function getTile(label) {
  return screen.getByRole('button', { name: new RegExp(`^${label}, `) });
}

export function getOverlapSummary() {
  return screen.getByTestId('overlap-summary');
}

export function getDeviceClock() {
  return screen.getByTestId('device-clock');
}

export function listAlerts() {
  return screen.queryAllByRole('alert').map(getTitle);
}

export function listAnnouncements() {
  return AccessibilityInfo.announceForAccessibility.mock.calls.map(([message]) => message);
}

export function listAxisLabels() {
  return within(getControl('adjustable', 'Timeline'))
    .getAllByText(/\d/, { includeHiddenElements: true })
    .map(getText);
}

/** Returns [startHour, endHour] of each rectangle with testId, on the track of a 24-hour day. */
export function listHourRanges(testId) {
  const getHour = (percentage) => Number(((24 * percentage) / 100).toFixed(2));
  return screen.queryAllByTestId(testId).map(({ props }) => {
    const start = parseFloat(props.x);
    return [getHour(start), getHour(start + parseFloat(props.width))];
  });
}
