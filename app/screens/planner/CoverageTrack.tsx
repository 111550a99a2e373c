import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Rect } from 'react-native-svg';

import { CurrentTimeMarker } from '@/app/components/timeline/CurrentTimeMarker';
import { getTrackExtent } from '@/app/components/timeline/geometry';
import { TrackSvg } from '@/app/components/timeline/TrackSvg';
import { colors, coverageShades } from '@/app/constants/theme';
import { type Interval, mergeIntervals } from '@/app/domain/intervals';
import type { CoverageSegment } from '@/app/domain/planner/dayCoverage';
import type { EpochDay } from '@/app/domain/time/calendar';
import { getDayRange, getWallTime } from '@/app/domain/time/wallTime';
import { useDeviceTzId } from '@/app/hooks/useClock';

const TRACK_HEIGHT = 16;
const FILLS = [...coverageShades, colors.amber];

interface CoverageTrackProps {
  day: EpochDay;
  segments: CoverageSegment[];
  participantCount: number;
}

/** Shades a day by the share of participants who work. Only a share of 1 is amber. */
export const CoverageTrack = memo(function CoverageTrack({
  day,
  segments,
  participantCount,
}: CoverageTrackProps): ReactNode {
  const deviceTzId = useDeviceTzId();
  // Positions are wall times, so that a 23- or 25-hour day matches the shared axis.
  const wallRange = getDayRange('UTC', day);

  function listWallIntervals(fillIndex: number): Interval[] {
    const matches = segments.filter(
      ({ workingCount }) =>
        Math.floor((coverageShades.length * workingCount) / participantCount) === fillIndex,
    );
    return mergeIntervals(matches)
      .map(({ startUtc, endUtc }) => ({
        startUtc: getWallTime(deviceTzId, startUtc),
        endUtc: getWallTime(deviceTzId, endUtc - 1) + 1,
      }))
      .filter(({ startUtc, endUtc }) => startUtc < endUtc);
  }

  return (
    <>
      <View style={styles.track}>
        <TrackSvg height={TRACK_HEIGHT}>
          {FILLS.map((fill, fillIndex) =>
            listWallIntervals(fillIndex).map((interval, index) => (
              <Rect
                key={index}
                {...getTrackExtent(interval, wallRange)}
                height={TRACK_HEIGHT}
                fill={fill}
              />
            )),
          )}
        </TrackSvg>
      </View>
      <CurrentTimeMarker range={wallRange} tzId={deviceTzId} />
    </>
  );
});

const styles = StyleSheet.create({
  track: { overflow: 'hidden', borderRadius: 4, backgroundColor: colors.raised },
});
