import type { Clock } from './clock';
import type { Haptics } from './haptics';
import type { IdGenerator } from './idGenerator';
import type { KeepAwake } from './keepAwake';
import type { Storage } from './storage';

/** The device capabilities that an entry point passes to App. */
export interface Services {
  clock: Clock;
  storage: Storage;
  haptics: Haptics;
  keepAwake: KeepAwake;
  idGenerator: IdGenerator;
}
