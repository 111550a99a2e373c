import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatOverlap } from '@/app/domain/format/overlap';
import type { TimelineDay } from '@/app/domain/timeline';
import { useSetting } from '@/app/hooks/useAppState';

import { TimeText } from '../ui/TimeText';

export function OverlapTitle({
  timelineDay,
  testID,
}: {
  timelineDay: TimelineDay;
  testID?: string;
}): ReactNode {
  const clockFormat = useSetting('clockFormat');
  return (
    <TimeText
      testID={testID}
      color={timelineDay.overlap.totalMinutes > 0 ? 'amber' : 'text'}
      isBold
      style={styles.title}
    >
      {formatOverlap(timelineDay.deviceTzId, timelineDay.overlap, clockFormat)}
    </TimeText>
  );
}

const styles = StyleSheet.create({
  // One window in 24h format then fits one line on a 360 pt screen.
  title: { letterSpacing: -0.5 },
});
