import { type ReactNode, useCallback, useState } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useServices } from '@/app/contexts/AppContext';
import { formatZoneTime } from '@/app/domain/format/time';
import { getDurationMinutes } from '@/app/domain/intervals';
import { STEP_MINUTES } from '@/app/domain/time/units';
import {
  getCursorInstant,
  getCursorMinute,
  snapCursorMinute,
  type TimelineDay,
} from '@/app/domain/timeline';
import { useSetting } from '@/app/hooks/useAppState';
import { useCurrentMinute } from '@/app/hooks/useClock';

import { getAdjustableProps } from '../ui/adjustableProps';
import { DraggedCursor, StaticCursor } from './ScrubCursor';
import { Timeline } from './Timeline';
import { TimelineBar } from './TimelineBar';
import { useScrubGesture } from './useScrubGesture';

interface ScrubberProps {
  timelineDay: TimelineDay;
  cursorMinute: number | null;
  onChange: (cursorMinute: number) => void;
  /** Highlights a meeting of this length from the cursor on. */
  durationMinutes?: number;
}

/** A Timeline with a cursor that a tap, a drag or a screen reader sets. */
export function Scrubber({
  timelineDay,
  cursorMinute,
  onChange,
  durationMinutes = 0,
}: ScrubberProps): ReactNode {
  const { haptics } = useServices();
  const clockFormat = useSetting('clockFormat');
  const now = useCurrentMinute();
  const [trackWidth, setTrackWidth] = useState(0);
  const dayMinutes = getDurationMinutes(timelineDay.range);

  const handleSnap = useCallback(
    (minute: number) => {
      haptics.playTick();
      onChange(minute);
    },
    [haptics, onChange],
  );
  const { gesture, isScrubbing, pointerMinute } = useScrubGesture({
    trackWidth,
    dayMinutes,
    onSnap: handleSnap,
  });

  const minute = cursorMinute ?? getCursorMinute(timelineDay.range, now);
  const time = formatZoneTime(
    timelineDay.deviceTzId,
    getCursorInstant(timelineDay.range, minute),
    clockFormat,
  );
  // Snapping floors, so one minute earlier gives the previous snap point.
  const adjustableProps = getAdjustableProps(
    'Timeline',
    cursorMinute === null ? `Now, ${time}` : time,
    (direction) =>
      handleSnap(snapCursorMinute(minute + (direction > 0 ? STEP_MINUTES : -1), dayMinutes)),
  );

  const pointsPerMinute = trackWidth / dayMinutes;
  const rangeWidth = Math.min(durationMinutes, dayMinutes - minute) * pointsPerMinute;
  const cursorSize = { pointsPerMinute, rangeWidth };

  return (
    <Timeline
      timelineDay={timelineDay}
      bar={
        <GestureDetector gesture={gesture}>
          <View
            testID="timeline-bar"
            onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width)}
            {...adjustableProps}
          >
            <TimelineBar timelineDay={timelineDay} />
          </View>
        </GestureDetector>
      }
      cursor={
        isScrubbing ? (
          <DraggedCursor minute={pointerMinute} {...cursorSize} />
        ) : (
          cursorMinute !== null && <StaticCursor minute={cursorMinute} {...cursorSize} />
        )
      }
    />
  );
}
