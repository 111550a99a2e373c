import { useMemo } from 'react';

import type { Participant } from '@/app/domain/participant';
import type { EpochDay } from '@/app/domain/time/calendar';
import { createTimelineDay, type TimelineDay } from '@/app/domain/timeline';

import { useDeviceTzId } from './useClock';

export function useTimelineDay(participants: Participant[], epochDay: EpochDay): TimelineDay {
  const deviceTzId = useDeviceTzId();
  return useMemo(
    () => createTimelineDay(participants, deviceTzId, epochDay),
    [participants, deviceTzId, epochDay],
  );
}
