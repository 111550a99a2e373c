import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { ignoreRejection } from './ignoreRejection';

export interface KeepAwake {
  setEnabled(isEnabled: boolean): void;
}

/** Expo holds the default tag in development mode. */
const KEEP_AWAKE_TAG = 'amberline';

export const deviceKeepAwake: KeepAwake = {
  setEnabled: (isEnabled) =>
    ignoreRejection(
      isEnabled ? activateKeepAwakeAsync(KEEP_AWAKE_TAG) : deactivateKeepAwake(KEEP_AWAKE_TAG),
    ),
};
