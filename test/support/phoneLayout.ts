import { Dimensions } from 'react-native';

export const WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };

/** Jest has no layout engine, so every FlashList and every cell reports these sizes. */
export const LIST_LAYOUT = { x: 0, y: 0, width: WINDOW.width, height: 800 };
export const CELL_LAYOUT = { x: 0, y: 0, width: 100, height: 100 };

export function setWindow(overrides = {}) {
  const window = { ...WINDOW, ...overrides };
  Dimensions.set({ window, screen: window });
}
