import { type ReactNode, useDeferredValue, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { CursorControls } from '@/app/components/timeline/CursorControls';
import { Button } from '@/app/components/ui/Button';
import { spacing } from '@/app/constants/theme';
import { containsInstant } from '@/app/domain/intervals';
import { computeDayCoverage } from '@/app/domain/planner/dayCoverage';
import { getCursorInstant, type TimelineDay } from '@/app/domain/timeline';

import { ScrubRows } from './ScrubRows';

interface ScrubPanelProps {
  timelineDay: TimelineDay;
  cursorMinute: number;
  onChange: (cursorMinute: number | null) => void;
}

export function ScrubPanel({ timelineDay, cursorMinute, onChange }: ScrubPanelProps): ReactNode {
  const { participants, range } = timelineDay;
  const { segments } = useMemo(
    () => computeDayCoverage(participants, range),
    [participants, range],
  );

  const instant = getCursorInstant(range, cursorMinute);
  // During a fast drag, the rows skip the steps that they have no time to render.
  const deferredInstant = useDeferredValue(instant);
  const workingCount =
    segments.find((segment) => containsInstant(segment, instant))?.workingCount ?? 0;

  return (
    <View style={styles.panel}>
      <CursorControls
        timelineDay={timelineDay}
        cursorMinute={cursorMinute}
        onChange={onChange}
        caption={`${workingCount} of ${participants.length} working`}
      >
        <Button label="Now" variant="primary" isCompact onPress={() => onChange(null)} />
      </CursorControls>
      <ScrubRows timelineDay={timelineDay} instant={deferredInstant} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flexShrink: 1, gap: spacing.xs, overflow: 'hidden' },
});
