import { createDeviceServices } from '@/app/services/deviceServices';
import { openStore } from '@/app/store/openStore';
import { createZone } from '@/test/support/builders';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-crypto', () => ({ randomUUID: () => 'random-uuid' }));

test('a zone saved through the device services is restored after a relaunch', async () => {
  const firstLaunch = await openStore(createDeviceServices());
  firstLaunch.store.getState().actions.addZone(createZone('Asia/Tokyo'));

  const secondLaunch = await openStore(createDeviceServices());
  expect(secondLaunch.store.getState().zones).toMatchObject([
    { id: 'random-uuid', label: 'Tokyo' },
  ]);
});
