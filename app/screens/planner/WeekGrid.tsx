import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';

import { TimelineAxis } from '@/app/components/timeline/TimelineAxis';
import type { Participant } from '@/app/domain/participant';
import { computeDayCoverage } from '@/app/domain/planner/dayCoverage';
import { type EpochDay, getWeekStart, listWeekDays } from '@/app/domain/time/calendar';
import { MS_PER_DAY } from '@/app/domain/time/units';
import { getDayRange } from '@/app/domain/time/wallTime';
import { listHourTicks } from '@/app/domain/timeline';
import { useDeviceTzId } from '@/app/hooks/useClock';

import { DayRow } from './DayRow';
import { GridColumns } from './GridColumns';

/** The rows share one axis of clock times, which is that of any day in UTC. */
const AXIS_RANGE = { startUtc: 0, endUtc: MS_PER_DAY };

interface WeekGridProps {
  participants: Participant[];
  selectedDay: EpochDay;
  onSelectDay: (day: EpochDay) => void;
}

export function WeekGrid({ participants, selectedDay, onSelectDay }: WeekGridProps): ReactNode {
  const deviceTzId = useDeviceTzId();
  const weekStart = getWeekStart(selectedDay);
  const rows = useMemo(
    () =>
      listWeekDays(weekStart).map((day) => ({
        day,
        coverage: computeDayCoverage(participants, getDayRange(deviceTzId, day)),
      })),
    [participants, deviceTzId, weekStart],
  );

  return (
    <View role="radiogroup" aria-label="Day">
      {rows.map(({ day, coverage }, index) => (
        <DayRow
          key={index}
          day={day}
          coverage={coverage}
          participantCount={participants.length}
          isSelected={day === selectedDay}
          onPress={() => onSelectDay(day)}
        />
      ))}
      <GridColumns>
        <TimelineAxis ticks={listHourTicks('UTC', AXIS_RANGE, 6)} range={AXIS_RANGE} />
      </GridColumns>
    </View>
  );
}
