import { useMemo, useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { snapCursorMinute } from '@/app/domain/timeline';

interface ScrubGestureOptions {
  trackWidth: number;
  dayMinutes: number;
  /** Called when a touch starts, and once per change of the snapped minute. */
  onSnap: (cursorMinute: number) => void;
}

interface ScrubGesture {
  gesture: PanGesture;
  isScrubbing: boolean;
  /** The snapped minute under the pointer. Updated on the UI thread. */
  pointerMinute: SharedValue<number>;
}

export function useScrubGesture({
  trackWidth,
  dayMinutes,
  onSnap,
}: ScrubGestureOptions): ScrubGesture {
  const [isScrubbing, setIsScrubbing] = useState(false);
  const pointerMinute = useSharedValue(0);

  const gesture = useMemo(() => {
    function getMinuteAt(x: number): number {
      'worklet';
      return snapCursorMinute((x * dayMinutes) / trackWidth, dayMinutes);
    }

    function moveCursor(minute: number): void {
      'worklet';
      pointerMinute.set(minute);
      scheduleOnRN(onSnap, minute);
    }

    return Gesture.Pan()
      .withTestId('scrub-gesture')
      .enabled(trackWidth > 0)
      .minDistance(0)
      .maxPointers(1)
      .onBegin(({ x }) => {
        moveCursor(getMinuteAt(x));
        scheduleOnRN(setIsScrubbing, true);
      })
      .onUpdate(({ x }) => {
        const minute = getMinuteAt(x);
        if (minute !== pointerMinute.get()) moveCursor(minute);
      })
      .onFinalize(() => scheduleOnRN(setIsScrubbing, false));
  }, [trackWidth, dayMinutes, onSnap, pointerMinute]);

  return { gesture, isScrubbing, pointerMinute };
}
