import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { deviceKeepAwake } from '@/app/services/keepAwake';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

test("activates the app's own tag", () => {
  deviceKeepAwake.setEnabled(true);
  expect(activateKeepAwakeAsync).toHaveBeenCalledWith('amberline');
});

test("deactivates the app's own tag", () => {
  deviceKeepAwake.setEnabled(false);
  expect(deactivateKeepAwake).toHaveBeenCalledWith('amberline');
});

test('handles the rejection of a call made without an Activity', () => {
  const rejection = Promise.reject(new Error('The current activity is no longer available'));
  jest.spyOn(rejection, 'catch');
  activateKeepAwakeAsync.mockReturnValueOnce(rejection);
  deviceKeepAwake.setEnabled(true);
  expect(rejection.catch).toHaveBeenCalled();
});
