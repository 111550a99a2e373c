import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { colors, radii } from '@/app/constants/theme';

import { BAR_HEIGHT } from './TimelineBar';

const HANDLE_WIDTH = 12;

interface ScrubCursorProps {
  minute: SharedValue<number | null>;
  pointsPerMinute: number;
  /** The length of the highlighted range that starts at the cursor. */
  rangeMinutes: number;
}

export function ScrubCursor({
  minute,
  pointsPerMinute,
  rangeMinutes,
}: ScrubCursorProps): ReactNode {
  const positionStyle = useAnimatedStyle(() => ({
    opacity: minute.get() === null ? 0 : 1,
    transform: [{ translateX: (minute.get() ?? 0) * pointsPerMinute }],
  }));
  return (
    <Animated.View style={[styles.column, positionStyle]}>
      <View style={[styles.column, styles.range, { width: rangeMinutes * pointsPerMinute }]} />
      <View style={[styles.column, styles.line]} />
      <View style={styles.handle} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  column: { position: 'absolute', top: 0, bottom: 0, left: 0 },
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
