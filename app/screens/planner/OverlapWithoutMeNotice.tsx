import type { ReactNode } from 'react';

import { Notice } from '@/app/components/ui/Notice';
import { formatIntervals } from '@/app/domain/format/overlap';
import { intersectIntervals } from '@/app/domain/intervals';
import { computeOverlap } from '@/app/domain/overlap';
import { DEVICE_PARTICIPANT_ID, type Participant } from '@/app/domain/participant';
import { buildShiftIntervals } from '@/app/domain/shifts';
import type { EpochDay } from '@/app/domain/time/calendar';
import { getDayRange } from '@/app/domain/time/wallTime';
import { useSetting } from '@/app/hooks/useAppState';
import { useDeviceTzId } from '@/app/hooks/useClock';

interface OverlapWithoutMeNoticeProps {
  participants: Participant[];
  day: EpochDay;
}

/** Explains why a window on the dashboard, which does not include Me, is absent from the grid. */
export function OverlapWithoutMeNotice({
  participants,
  day,
}: OverlapWithoutMeNoticeProps): ReactNode {
  const clockFormat = useSetting('clockFormat');
  const deviceTzId = useDeviceTzId();
  const deviceParticipant = participants.find(({ id }) => id === DEVICE_PARTICIPANT_ID);
  const others = participants.filter((participant) => participant !== deviceParticipant);
  if (!deviceParticipant || others.length < 2) return null;

  const range = getDayRange(deviceTzId, day);
  const { intervals } = computeOverlap(others, range);
  const deviceShifts = buildShiftIntervals(deviceParticipant, range);
  if (intervals.length === 0 || intersectIntervals(intervals, deviceShifts).length > 0) return null;

  const times = formatIntervals(deviceTzId, intervals, clockFormat);
  return (
    <Notice
      icon="people-outline"
      accent="blue"
      message={`The others overlap ${times}, outside your hours. Deselect Me to use that window.`}
    />
  );
}
