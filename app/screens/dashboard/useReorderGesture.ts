import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useServices } from '@/app/contexts/AppContext';
import type { Zone } from '@/app/domain/zone';
import { useActions } from '@/app/hooks/useAppState';

import { createDragController } from './dragController';
import type { DragState } from './dragLayout';

const LONG_PRESS_MS = 350;

interface ReorderGesture {
  gesture: PanGesture;
  drag: DragState | null;
  /** Relative to the viewport of the list. Updated on the UI thread. */
  pointerY: SharedValue<number>;
}

export function useReorderGesture(list: FlashListRef<Zone> | null): ReorderGesture {
  const { haptics } = useServices();
  const { moveZone } = useActions();
  const [drag, setDrag] = useState<DragState | null>(null);
  const pointerY = useSharedValue(0);

  const controller = useMemo(
    () =>
      list &&
      createDragController({
        list,
        haptics,
        getPointerY: () => pointerY.get(),
        onChange: setDrag,
        onDrop: moveZone,
      }),
    [list, haptics, pointerY, moveZone],
  );
  useEffect(() => () => controller?.endDrag(false), [controller]);

  const gesture = useMemo(() => {
    const pan = Gesture.Pan()
      .withTestId('reorder-gesture')
      .activateAfterLongPress(LONG_PRESS_MS)
      .maxPointers(1);
    if (!controller) return pan;
    const { startDrag, endDrag } = controller;
    return pan
      .onStart(({ y }) => {
        'worklet';
        pointerY.set(y);
        scheduleOnRN(startDrag, y);
      })
      .onUpdate(({ y }) => {
        'worklet';
        pointerY.set(y);
      })
      .onEnd((_event, isDropped) => {
        'worklet';
        scheduleOnRN(endDrag, isDropped);
      });
  }, [controller, pointerY]);

  return { gesture, drag, pointerY };
}
