import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { ZoneTile } from '@/app/components/ZoneTile';
import { colors, spacing } from '@/app/constants/theme';

import type { DragState } from './dragLayout';

interface DraggedTileProps {
  drag: DragState;
  pointerY: SharedValue<number>;
}

/** An overlay, so that the dragged tile survives the recycling of its cell. */
export function DraggedTile({
  drag: { zone, pointerOffset },
  pointerY,
}: DraggedTileProps): ReactNode {
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: pointerY.get() - pointerOffset }, { scale: 1.03 }],
  }));
  return (
    <Animated.View testID="dragged-tile" style={[styles.overlay, positionStyle]}>
      <ZoneTile zone={zone} style={styles.tile} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    top: 0,
    left: spacing.md,
    right: spacing.md,
    pointerEvents: 'none',
  },
  tile: { borderColor: colors.amber, backgroundColor: colors.raised },
});
