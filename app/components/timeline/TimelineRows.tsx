import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTint } from '@/app/constants/theme';
import type { TimelineDay } from '@/app/domain/timeline';
import { useScreenLayout } from '@/app/hooks/useScreenLayout';

import { getVisibleRowCount, RowList } from '../ui/RowList';
import { getTrackExtent } from './geometry';
import { TimelineRow } from './TimelineRow';

const ROW_HEIGHT = 18;

function getMaxRowCount(scaledHeight: number): number {
  if (scaledHeight >= 760) return 7;
  if (scaledHeight >= 640) return 5;
  if (scaledHeight >= 520) return 4;
  return scaledHeight >= 400 ? 3 : 2;
}

interface TimelineRowsProps {
  timelineDay: TimelineDay;
  labelWidth: number;
}

export const TimelineRows = memo(function TimelineRows({
  timelineDay,
  labelWidth,
}: TimelineRowsProps): ReactNode {
  const { fontScale, scaledHeight } = useScreenLayout();
  const rowHeight = Math.ceil(ROW_HEIGHT * fontScale);
  const rowCount = getVisibleRowCount(
    timelineDay.participants.length,
    getMaxRowCount(scaledHeight),
  );
  return (
    <View>
      <View style={[StyleSheet.absoluteFill, { left: labelWidth }]}>
        {timelineDay.overlap.intervals.map((interval) => {
          const { x, width } = getTrackExtent(interval, timelineDay.range);
          return <View key={x} style={[styles.overlapColumn, { left: x, width }]} />;
        })}
      </View>
      <RowList
        height={rowCount * rowHeight}
        data={timelineDay.participants}
        keyExtractor={(participant) => participant.id}
        renderItem={({ item }) => (
          <TimelineRow
            participant={item}
            timelineDay={timelineDay}
            height={rowHeight}
            labelWidth={labelWidth}
          />
        )}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  overlapColumn: { position: 'absolute', top: 0, bottom: 0, ...getTint('amber') },
});
