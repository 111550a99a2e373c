import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { CursorControls } from '@/app/components/timeline/CursorControls';
import { Button } from '@/app/components/ui/Button';
import { getVisibleRowCount, RowList } from '@/app/components/ui/RowList';
import { spacing } from '@/app/constants/theme';
import { containsInstant } from '@/app/domain/intervals';
import { computeDayCoverage } from '@/app/domain/planner/dayCoverage';
import { getCursorInstant, type TimelineDay } from '@/app/domain/timeline';
import { useScreenLayout } from '@/app/hooks/useScreenLayout';

import { SCRUB_ROW_HEIGHT, ScrubRow } from './ScrubRow';

const MAX_ROW_COUNT = 7;

interface ScrubPanelProps {
  timelineDay: TimelineDay;
  cursorMinute: number;
  onChange: (cursorMinute: number | null) => void;
}

export function ScrubPanel({ timelineDay, cursorMinute, onChange }: ScrubPanelProps): ReactNode {
  const { participants, range, deviceTzId } = timelineDay;
  const { fontScale, isLargeText } = useScreenLayout();
  const { segments } = useMemo(
    () => computeDayCoverage(participants, range),
    [participants, range],
  );

  const instant = getCursorInstant(range, cursorMinute);
  const workingCount =
    segments.find((segment) => containsInstant(segment, instant))?.workingCount ?? 0;
  const rowHeight = SCRUB_ROW_HEIGHT * Math.max(fontScale, 1) * (isLargeText ? 2 : 1);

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
      <RowList
        height={getVisibleRowCount(participants.length, MAX_ROW_COUNT) * rowHeight}
        data={participants}
        keyExtractor={(participant) => participant.id}
        renderItem={({ item }) => (
          <ScrubRow participant={item} deviceTzId={deviceTzId} instant={instant} />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flexShrink: 1, gap: spacing.xs, overflow: 'hidden' },
});
