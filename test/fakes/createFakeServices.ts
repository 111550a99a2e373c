import { FakeClock } from './FakeClock';
import { FakeHaptics } from './FakeHaptics';
import { FakeKeepAwake } from './FakeKeepAwake';
import { InMemoryStorage } from './InMemoryStorage';
import { SequentialIdGenerator } from './SequentialIdGenerator';

export interface FakeServices {
  clock: FakeClock;
  storage: InMemoryStorage;
  haptics: FakeHaptics;
  keepAwake: FakeKeepAwake;
  idGenerator: SequentialIdGenerator;
}

/** Returns the services of a fresh install in London, on Wednesday 2027-01-13 at 11:50. */
export function createFakeServices(overrides: Partial<FakeServices> = {}): FakeServices {
  return {
    clock: new FakeClock('2027-01-13T11:50:00Z', 'Europe/London'),
    storage: new InMemoryStorage(),
    haptics: new FakeHaptics(),
    keepAwake: new FakeKeepAwake(),
    idGenerator: new SequentialIdGenerator(),
    ...overrides,
  };
}
