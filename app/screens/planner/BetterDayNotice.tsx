import { type ReactNode, useMemo } from 'react';

import { Notice } from '@/app/components/ui/Notice';
import { formatShortDate } from '@/app/domain/format/date';
import { formatInterval } from '@/app/domain/format/time';
import { findBetterSlot } from '@/app/domain/planner/betterSlot';
import type { MeetingQuery } from '@/app/domain/planner/meetingSlots';
import type { EpochDay } from '@/app/domain/time/calendar';
import { getZoneDay } from '@/app/domain/time/wallTime';
import { useSetting } from '@/app/hooks/useAppState';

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
