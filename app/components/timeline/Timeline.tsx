import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/app/constants/theme';
import type { TimelineDay } from '@/app/domain/timeline';
import { useScreenLayout } from '@/app/hooks/useScreenLayout';

import { layoutStyles } from '../ui/layoutStyles';
import { Text } from '../ui/Text';
import { CurrentTimeMarker } from './CurrentTimeMarker';
import { AXIS_HEIGHT } from './TimelineAxis';
import { BAR_HEIGHT, TimelineBar } from './TimelineBar';
import { TimelineRows } from './TimelineRows';

const LABEL_WIDTH = 76;
const MAX_LABEL_WIDTH = 116;

interface TimelineProps {
  timelineDay: TimelineDay;
  /** Replaces the static bar. */
  bar?: ReactNode;
  /** Drawn over the rows and the bar, in a box that spans exactly the day. */
  cursor?: ReactNode;
}

export function Timeline({
  timelineDay,
  bar = <TimelineBar timelineDay={timelineDay} />,
  cursor,
}: TimelineProps): ReactNode {
  const labelWidth = Math.min(LABEL_WIDTH * useScreenLayout().fontScale, MAX_LABEL_WIDTH);
  return (
    <View style={styles.timeline}>
      <TimelineRows timelineDay={timelineDay} labelWidth={labelWidth} />
      <View style={styles.barRow}>
        <View aria-hidden style={[styles.barLabel, { width: labelWidth }]}>
          <Text variant="status" isBold numberOfLines={1}>
            Local
          </Text>
        </View>
        <View style={layoutStyles.fill}>{bar}</View>
      </View>
      <View style={[styles.overlay, { left: labelWidth }]}>
        <CurrentTimeMarker range={timelineDay.range} />
        {cursor}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The margin keeps the end of the bar out of the system's edge gestures.
  timeline: { gap: spacing.xs, marginRight: spacing.smd },
  barRow: { flexDirection: 'row', alignItems: 'flex-start' },
  barLabel: { minHeight: BAR_HEIGHT, justifyContent: 'center' },
  overlay: { position: 'absolute', top: 0, right: 0, bottom: AXIS_HEIGHT, pointerEvents: 'none' },
});
