import { useEffect, useMemo } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { snapCursorMinute } from '@/app/domain/timeline';

interface ScrubGestureOptions {
  trackWidth: number;
  dayMinutes: number;
  cursorMinute: number | null;
  /** Called once per change of the snapped minute. */
  onSnap: (cursorMinute: number) => void;
}

interface ScrubGesture {
  gesture: PanGesture;
  /** Follows the pointer on the UI thread during a gesture, and cursorMinute otherwise. */
  displayedMinute: SharedValue<number | null>;
}

export function useScrubGesture({
  trackWidth,
  dayMinutes,
  cursorMinute,
  onSnap,
}: ScrubGestureOptions): ScrubGesture {
  const displayedMinute = useSharedValue(cursorMinute);
  const isScrubbing = useSharedValue(false);

  useEffect(() => {
    if (cursorMinute === null || !isScrubbing.get()) displayedMinute.set(cursorMinute);
  }, [cursorMinute, displayedMinute, isScrubbing]);

  const gesture = useMemo(() => {
    function moveCursor({ x }: { x: number }): void {
      'worklet';
      const minute = snapCursorMinute((x * dayMinutes) / trackWidth, dayMinutes);
      isScrubbing.set(true);
      if (minute === displayedMinute.get()) return;
      displayedMinute.set(minute);
      scheduleOnRN(onSnap, minute);
    }

    return Gesture.Pan()
      .withTestId('scrub-gesture')
      .enabled(trackWidth > 0)
      .minDistance(0)
      .maxPointers(1)
      .onBegin(moveCursor)
      .onUpdate(moveCursor)
      .onFinalize(() => isScrubbing.set(false));
  }, [trackWidth, dayMinutes, onSnap, displayedMinute, isScrubbing]);

  return { gesture, displayedMinute };
}
