import { type ReactNode, useMemo } from 'react';

import { Notice } from '@/app/components/ui/Notice';
import { formatShortDate } from '@/app/domain/format/date';
import { formatIntervals } from '@/app/domain/format/overlap';
import { formatInterval } from '@/app/domain/format/time';
import { computeOverlap } from '@/app/domain/overlap';
import { DEVICE_PARTICIPANT_ID, type Participant } from '@/app/domain/participant';
import { findBetterSlot } from '@/app/domain/planner/betterSlot';
import type { MeetingQuery } from '@/app/domain/planner/meetingSlots';
import type { EpochDay } from '@/app/domain/time/calendar';
import { getDayRange, getZoneDay } from '@/app/domain/time/wallTime';
import { useSetting } from '@/app/hooks/useAppState';
import { useDeviceTzId } from '@/app/hooks/useClock';

interface BetterDayNoticeProps {
  query: MeetingQuery;
  /** The cost of the best slot on query.day. */
  bestCost: number;
  onSelectDay: (day: EpochDay) => void;
}

export function BetterDayNotice({ query, bestCost, onSelectDay }: BetterDayNoticeProps): ReactNode {
  const clockFormat = useSetting('clockFormat');
  const slot = useMemo(() => findBetterSlot(query, bestCost), [query, bestCost]);
  if (!slot) return null;

  const day = getZoneDay(query.deviceTzId, slot.startUtc);
  const times = formatInterval(query.deviceTzId, slot, clockFormat);
  return (
    <Notice
      icon="bulb-outline"
      accent="amber"
      message={`${formatShortDate(day)}, ${times} ${slot.cost === 0 ? 'suits everyone' : 'fits better'}.`}
      action={{ label: 'Show', onPress: () => onSelectDay(day) }}
    />
  );
}

/** Explains why a window on the dashboard, which does not include Me, is absent from the grid. */
export function OverlapWithoutMeNotice({
  participants,
  day,
}: {
  participants: Participant[];
  day: EpochDay;
}): ReactNode {
  const clockFormat = useSetting('clockFormat');
  const deviceTzId = useDeviceTzId();
  const range = getDayRange(deviceTzId, day);
  if (computeOverlap(participants, range).totalMinutes > 0) return null;

  const others = participants.filter(({ id }) => id !== DEVICE_PARTICIPANT_ID);
  const { intervals } = computeOverlap(others, range);
  if (others.length < 2 || intervals.length === 0) return null;

  const times = formatIntervals(deviceTzId, intervals, clockFormat);
  return (
    <Notice
      icon="people-outline"
      accent="blue"
      message={`The others overlap ${times}, outside your hours. Deselect Me to use that window.`}
    />
  );
}
