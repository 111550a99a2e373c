import { screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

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

/** Returns the nearest scroll view that contains element. */
export function findScrollView(element) {
  return listAncestors(element).find(({ type }) => type === 'RCTScrollView');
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

/** Returns elements in display order. FlashList recycles cells, so their tree order differs. */
export function sortByPosition(elements) {
  return [...elements].sort((first, second) => getCellPosition(first) - getCellPosition(second));
}

export function listItems(testId) {
  return sortByPosition(screen.queryAllByTestId(testId));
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

/** Returns [startHour, endHour] of an SVG rectangle on the track of a 24-hour day. */
export function getHourRange({ props }) {
  const start = parseFloat(props.x);
  const end = start + parseFloat(props.width);
  return [start, end].map((percentage) => Number(((24 * percentage) / 100).toFixed(2)));
}

export function listHourRanges(testId) {
  return screen.queryAllByTestId(testId).map(getHourRange);
}
