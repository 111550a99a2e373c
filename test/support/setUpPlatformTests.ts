// Registers its cleanup hook first, so that the console check below also covers unmounting.
import '@testing-library/react-native';

import { format } from 'node:util';
import { setUpTests } from 'react-native-reanimated';

import { setWindow } from './phoneLayout';

setUpTests();

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The jestSetup of FlashList 2.0.2 mocks these functions too, but sets FlashList to undefined.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const { CELL_LAYOUT, LIST_LAYOUT } = jest.requireActual('./phoneLayout');
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => ({ ...LIST_LAYOUT }),
    measureFirstChildLayout: () => ({ ...LIST_LAYOUT }),
    measureItemLayout: () => ({ ...CELL_LAYOUT }),
  };
});

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  jest.clearAllMocks();
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  setWindow();
});

afterEach(() => {
  const calls = [...console.error.mock.calls, ...console.warn.mock.calls];
  if (calls.length === 0) return;
  const messages = calls.map((call) => format(...call)).join('\n');
  throw new Error(`Expected no console error or warning, received:\n${messages}`);
});
