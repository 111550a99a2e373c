import { type Ref, useCallback, useRef } from 'react';
import type {
  NativeScrollEvent,
  NativeSyntheticEvent,
  ScrollView,
  ScrollViewProps,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

interface SnapScrollOptions {
  axis: 'x' | 'y';
  itemSize: number;
  itemCount: number;
  index: number;
  onChange: (index: number) => void;
}

interface SnapScroll {
  scrollViewProps: ScrollViewProps & { ref: Ref<ScrollView> };
  /** Calls onChange at once, then scrolls to the item. */
  selectIndex: (index: number) => void;
}

/** Keeps index equal to the item that a snapping ScrollView is nearest to. */
export function useSnapScroll({
  axis,
  itemSize,
  itemCount,
  index,
  onChange,
}: SnapScrollOptions): SnapScroll {
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  /** The destination of a programmatic scroll. The items that it passes are not selected. */
  const targetIndexRef = useRef<number | null>(null);

  const selectIndex = useCallback(
    (targetIndex: number) => {
      targetIndexRef.current = targetIndex;
      scrollViewRef.current?.scrollTo({
        [axis]: targetIndex * itemSize,
        animated: !isMotionReduced,
      });
      onChange(targetIndex);
    },
    [axis, itemSize, isMotionReduced, onChange],
  );

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    // An event that arrives after the ScrollView has unmounted has no valid offset.
    if (!scrollViewRef.current) return;
    const position = Math.round(nativeEvent.contentOffset[axis] / itemSize);
    const nearestIndex = Math.min(Math.max(position, 0), itemCount - 1);
    if (targetIndexRef.current === nearestIndex) targetIndexRef.current = null;
    else if (targetIndexRef.current === null && nearestIndex !== index) onChange(nearestIndex);
  }

  return {
    selectIndex,
    scrollViewProps: {
      ref: scrollViewRef,
      scrollEventThrottle: 16,
      onScroll: handleScroll,
      onScrollBeginDrag: () => {
        targetIndexRef.current = null;
      },
      onContentSizeChange: () =>
        scrollViewRef.current?.scrollTo({ [axis]: index * itemSize, animated: false }),
    },
  };
}
