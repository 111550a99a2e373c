import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { colors, radii } from '@/app/constants/theme';

import { BAR_HEIGHT } from './TimelineBar';

const HANDLE_WIDTH = 12;

interface CursorProps<Minute> {
  minute: Minute;
  pointsPerMinute: number;
  /** The width of the highlighted range that starts at the cursor. */
  rangeWidth: number;
}

function CursorShape({ rangeWidth }: { rangeWidth: number }): ReactNode {
  return (
    <>
      <View style={[styles.column, styles.range, { width: rangeWidth }]} />
      <View style={[styles.column, styles.line]} />
      <View style={styles.handle} />
    </>
  );
}

/** The cursor between touches. State positions it, so it always matches the displayed times. */
export function StaticCursor({
  minute,
  pointsPerMinute,
  rangeWidth,
}: CursorProps<number>): ReactNode {
  return (
    <View style={[styles.column, { left: minute * pointsPerMinute }]}>
      <CursorShape rangeWidth={rangeWidth} />
    </View>
  );
}

/** The cursor during a touch. The UI thread positions it. */
export function DraggedCursor({
  minute,
  pointsPerMinute,
  rangeWidth,
}: CursorProps<SharedValue<number>>): ReactNode {
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: minute.get() * pointsPerMinute }],
  }));
  return (
    <Animated.View style={[styles.column, positionStyle]}>
      <CursorShape rangeWidth={rangeWidth} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  column: { position: 'absolute', top: 0, bottom: 0, left: 0, width: HANDLE_WIDTH },
  range: { backgroundColor: colors.text, opacity: 0.3 },
  line: { left: -1, width: 2, backgroundColor: colors.text },
  handle: {
    position: 'absolute',
    bottom: -4,
    left: -HANDLE_WIDTH / 2,
    width: HANDLE_WIDTH,
    height: BAR_HEIGHT + 8,
    borderRadius: radii.sm,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.text,
  },
});
