import { impactAsync, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';

import { deviceHaptics } from '@/app/services/haptics';

jest.mock('expo-haptics');

/** Returns the live list of effects requested from expo-haptics. */
function recordEffects() {
  const effects = [];
  selectionAsync.mockImplementation(async () => effects.push('selection'));
  impactAsync.mockImplementation(async (style) => effects.push(`impact ${style}`));
  performAndroidHapticsAsync.mockImplementation(async (type) => effects.push(`view ${type}`));
  return effects;
}

// On Android, selection and impact effects need the VIBRATE permission. View effects do not.
test.each([
  { method: 'playTick', ios: 'selection', android: 'view clock-tick' },
  { method: 'playTap', ios: 'impact light', android: 'view context-click' },
  { method: 'playLongPress', ios: 'impact medium', android: 'view long-press' },
])('$method plays $ios on iOS and $android on Android', ({ method, ios, android }) => {
  const effects = recordEffects();
  deviceHaptics[method]();
  expect(effects).toEqual([Platform.select({ ios, android })]);
});
