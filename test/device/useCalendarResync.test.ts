import { renderHook } from '@testing-library/react-native';
import { useCalendars } from 'expo-localization';

import { useCalendarResync } from '@/app/services/useCalendarResync';

jest.mock('expo-localization', () => ({ useCalendars: jest.fn() }));

function renderCalendarResync() {
  const clock = { resync: jest.fn() };
  useCalendars.mockReturnValue([{ timeZone: 'Europe/London' }]);
  const { rerender } = renderHook(() => useCalendarResync(clock));
  clock.resync.mockClear();
  return { clock, rerender };
}

test('resyncs on a calendar-settings event, even if the zone is unchanged', () => {
  const { clock, rerender } = renderCalendarResync();
  // useCalendars returns a new array after each event.
  useCalendars.mockReturnValue([{ timeZone: 'Europe/London' }]);
  rerender();
  expect(clock.resync).toHaveBeenCalledTimes(1);
});

test('does not resync on a render without an event', () => {
  const { clock, rerender } = renderCalendarResync();
  rerender();
  expect(clock.resync).not.toHaveBeenCalled();
});
