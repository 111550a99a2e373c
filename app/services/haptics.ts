import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

import { ignoreRejection } from './ignoreRejection';

export interface Haptics {
  /** Marks a snap point of the scrubber or of a time wheel. */
  playTick(): void;
  playTap(): void;
  playLongPress(): void;
}

const iosHaptics: Haptics = {
  playTick: () => ignoreRejection(selectionAsync()),
  playTap: () => ignoreRejection(impactAsync(ImpactFeedbackStyle.Light)),
  playLongPress: () => ignoreRejection(impactAsync(ImpactFeedbackStyle.Medium)),
};

/** These three effects exist on every API level and need no VIBRATE permission. */
const androidHaptics: Haptics = {
  playTick: () => ignoreRejection(performAndroidHapticsAsync(AndroidHaptics.Clock_Tick)),
  playTap: () => ignoreRejection(performAndroidHapticsAsync(AndroidHaptics.Context_Click)),
  playLongPress: () => ignoreRejection(performAndroidHapticsAsync(AndroidHaptics.Long_Press)),
};

export const deviceHaptics = Platform.OS === 'android' ? androidHaptics : iosHaptics;
