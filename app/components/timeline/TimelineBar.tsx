import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Rect } from 'react-native-svg';

import { colors, radii } from '@/app/constants/theme';
import { listHourTicks, type TimelineDay } from '@/app/domain/timeline';
import { useScreenLayout } from '@/app/hooks/useScreenLayout';

import { getTrackExtent, getTrackPosition } from './geometry';
import { TrackSvg } from './TrackSvg';
import { TimelineAxis } from './TimelineAxis';

export const BAR_HEIGHT = 32;

/** The device day, with its hour ticks, its axis and the amber band. */
export const TimelineBar = memo(function TimelineBar({
  timelineDay,
}: {
  timelineDay: TimelineDay;
}): ReactNode {
  const { deviceTzId, range, overlap } = timelineDay;
  const { isLargeText } = useScreenLayout();
  const ticks = listHourTicks(deviceTzId, range, isLargeText ? 6 : 3);
  return (
    <>
      <View style={styles.bar}>
        <TrackSvg height={BAR_HEIGHT}>
          {ticks.slice(1, -1).map(({ instant, hasLabel }) => {
            const height = hasLabel ? 14 : 6;
            return (
              <Rect
                key={instant}
                x={getTrackPosition(instant, range)}
                y={(BAR_HEIGHT - height) / 2}
                width={1}
                height={height}
                fill={colors.span}
              />
            );
          })}
          {overlap.intervals.map((interval) => (
            <Rect
              key={interval.startUtc}
              testID="overlap-band"
              {...getTrackExtent(interval, range)}
              height={BAR_HEIGHT}
              fill={colors.amber}
            />
          ))}
        </TrackSvg>
      </View>
      <TimelineAxis ticks={ticks} range={range} />
    </>
  );
});

const styles = StyleSheet.create({
  bar: { overflow: 'hidden', borderRadius: radii.sm, backgroundColor: colors.control },
});
