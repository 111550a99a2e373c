import AsyncStorage from '@react-native-async-storage/async-storage';

import { createDeviceClock } from './clock';
import { deviceHaptics } from './haptics';
import { deviceIdGenerator } from './idGenerator';
import { deviceKeepAwake } from './keepAwake';
import type { Services } from './services';

export function createDeviceServices(): Services {
  return {
    clock: createDeviceClock(),
    storage: AsyncStorage,
    haptics: deviceHaptics,
    keepAwake: deviceKeepAwake,
    idGenerator: deviceIdGenerator,
  };
}
