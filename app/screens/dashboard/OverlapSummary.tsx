import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { OverlapTitle } from '@/app/components/timeline/OverlapTitle';
import { IconButton } from '@/app/components/ui/Button';
import { layoutStyles } from '@/app/components/ui/layoutStyles';
import { TimeText } from '@/app/components/ui/TimeText';
import { Touchable } from '@/app/components/ui/Touchable';
import { TOUCH_TARGET_SIZE } from '@/app/constants/theme';
import { formatCompactDuration } from '@/app/domain/format/duration';
import { formatOverlap } from '@/app/domain/format/overlap';
import { expandAbbreviations } from '@/app/domain/format/speech';
import { formatCount } from '@/app/domain/format/text';
import { formatOutlook } from '@/app/domain/format/outlook';
import { getDurationMinutes } from '@/app/domain/intervals';
import { getOverlapOutlook } from '@/app/domain/planner/outlook';
import type { EpochDay } from '@/app/domain/time/calendar';
import type { TimelineDay } from '@/app/domain/timeline';
import { MINUTES_PER_DAY } from '@/app/domain/time/units';
import { useSetting } from '@/app/hooks/useAppState';
import { useUnavailableZoneCount } from '@/app/hooks/useAvailableZones';
import { useCurrentMinute, useToday } from '@/app/hooks/useClock';

interface OverlapSummaryProps {
  timelineDay: TimelineDay;
  onOpenPlanner: (plannerDay: EpochDay) => void;
}

export function OverlapSummary({ timelineDay, onOpenPlanner }: OverlapSummaryProps): ReactNode {
  const { participants, deviceTzId, overlap } = timelineDay;
  const now = useCurrentMinute();
  const unavailableZoneCount = useUnavailableZoneCount();
  const today = useToday();
  const clockFormat = useSetting('clockFormat');
  const durationMinutes = useSetting('plannerDurationMinutes');
  const outlook = useMemo(
    () => getOverlapOutlook({ zones: participants, deviceTzId, now, durationMinutes }),
    [participants, deviceTzId, now, durationMinutes],
  );

  const title = formatOverlap(deviceTzId, overlap, clockFormat);
  const details = outlook ? [formatOutlook(outlook, deviceTzId, clockFormat)] : [];
  const dayMinutes = getDurationMinutes(timelineDay.range);
  if (dayMinutes !== MINUTES_PER_DAY) {
    details.push(`Clocks change: today has ${formatCompactDuration(dayMinutes)}`);
  }
  if (unavailableZoneCount > 0) {
    details.push(`${formatCount(unavailableZoneCount, 'zone')} left out`);
  }

  function openPlanner(): void {
    onOpenPlanner(outlook?.day ?? today);
  }

  return (
    <View style={layoutStyles.row}>
      <Touchable
        label={expandAbbreviations([title, ...details].join('. '))}
        accessibilityHint="Opens the planner on that day"
        onPress={openPlanner}
        style={styles.text}
      >
        <OverlapTitle timelineDay={timelineDay} testID="overlap-summary" />
        {details.map((detail, index) => (
          <TimeText key={index} variant="caption" color="secondary">
            {detail}
          </TimeText>
        ))}
      </Touchable>
      <IconButton label="Plan a call" icon="calendar-outline" onPress={openPlanner} />
    </View>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
});
