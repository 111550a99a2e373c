import { memo, type ReactNode, useMemo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ClockChangeNotices } from '@/app/components/ClockChangeNotices';
import { layoutStyles } from '@/app/components/ui/layoutStyles';
import { Notice } from '@/app/components/ui/Notice';
import { spacing } from '@/app/constants/theme';
import { formatCount } from '@/app/domain/format/text';
import type { Participant } from '@/app/domain/participant';
import { listWeekClockChanges } from '@/app/domain/planner/clockChanges';
import { type EpochDay, getWeekStart } from '@/app/domain/time/calendar';
import type { Zone } from '@/app/domain/zone';
import { useUnavailableZoneCount } from '@/app/hooks/useAvailableZones';
import { useDeviceTzId } from '@/app/hooks/useClock';

import { BestTimes } from './BestTimes';
import { WeekGrid } from './WeekGrid';
import { WeekPager } from './WeekPager';

interface WeekPlanProps {
  participants: Participant[];
  selectedDay: EpochDay;
  onSelectDay: (day: EpochDay) => void;
}

function isZone(participant: Participant): participant is Zone {
  return 'cityName' in participant;
}

export const WeekPlan = memo(function WeekPlan({
  participants,
  selectedDay,
  onSelectDay,
}: WeekPlanProps): ReactNode {
  const deviceTzId = useDeviceTzId();
  const unavailableZoneCount = useUnavailableZoneCount();
  const weekStart = getWeekStart(selectedDay);
  const clockChanges = useMemo(
    () => listWeekClockChanges({ zones: participants.filter(isZone), deviceTzId, weekStart }),
    [participants, deviceTzId, weekStart],
  );

  return (
    <ScrollView contentContainerStyle={[layoutStyles.scrollContent, layoutStyles.stack]}>
      {unavailableZoneCount > 0 && (
        <Notice
          icon="warning"
          accent="red"
          message={`${formatCount(unavailableZoneCount, 'zone')} left out: timezone unavailable on this device.`}
        />
      )}
      <View style={[layoutStyles.card, styles.week]}>
        <WeekPager selectedDay={selectedDay} onSelectDay={onSelectDay} />
        <WeekGrid participants={participants} selectedDay={selectedDay} onSelectDay={onSelectDay} />
      </View>
      <BestTimes
        participants={participants}
        day={selectedDay}
        onSelectDay={onSelectDay}
        notices={<ClockChangeNotices changes={clockChanges} />}
      />
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  week: { paddingTop: 0, paddingBottom: spacing.sm, paddingHorizontal: spacing.xs },
});
