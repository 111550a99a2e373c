import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '@/app/constants/theme';
import { containsInstant, type Interval } from '@/app/domain/intervals';
import { getWallTime } from '@/app/domain/time/wallTime';
import { useCurrentMinute } from '@/app/hooks/useClock';

import { getTrackPosition } from './geometry';

const DOT_SIZE = 5;

interface CurrentTimeMarkerProps {
  range: Interval;
  /** The zone in whose wall time range is given. In UTC, wall times equal instants. */
  tzId?: string;
}

export function CurrentTimeMarker({ range, tzId = 'UTC' }: CurrentTimeMarkerProps): ReactNode {
  const now = getWallTime(tzId, useCurrentMinute());
  if (!containsInstant(range, now)) return null;
  return (
    <View
      testID="current-time-marker"
      style={[styles.marker, { left: getTrackPosition(now, range) }]}
    >
      <View style={styles.dot} />
      <View style={styles.line} />
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    top: -2,
    bottom: 0,
    marginLeft: -DOT_SIZE / 2,
    alignItems: 'center',
  },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radii.full,
    backgroundColor: colors.green,
  },
  line: { flex: 1, width: 1, backgroundColor: colors.green },
});
