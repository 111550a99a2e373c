import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Rect } from 'react-native-svg';

import { colors, spacing } from '@/app/constants/theme';
import { formatIntervals } from '@/app/domain/format/overlap';
import { expandAbbreviations } from '@/app/domain/format/speech';
import type { Participant } from '@/app/domain/participant';
import { buildShiftIntervals } from '@/app/domain/shifts';
import type { TimelineDay } from '@/app/domain/timeline';
import { useSetting } from '@/app/hooks/useAppState';

import { layoutStyles } from '../ui/layoutStyles';
import { Text } from '../ui/Text';
import { getTrackExtent } from './geometry';
import { TrackSvg } from './TrackSvg';

const SPAN_HEIGHT = 6;

interface TimelineRowProps {
  participant: Participant;
  timelineDay: TimelineDay;
  height: number;
  labelWidth: number;
}

export function TimelineRow({
  participant,
  timelineDay,
  height,
  labelWidth,
}: TimelineRowProps): ReactNode {
  const { deviceTzId, range, overlap } = timelineDay;
  const clockFormat = useSetting('clockFormat');
  const spans = buildShiftIntervals(participant, range);
  const description =
    spans.length === 0
      ? 'does not work on this day'
      : `works ${expandAbbreviations(formatIntervals(deviceTzId, spans, clockFormat))} local time`;

  return (
    <View
      accessible
      aria-label={`${participant.label} ${description}`}
      testID="timeline-row"
      style={[styles.row, { height }]}
    >
      <Text
        variant="status"
        color="secondary"
        numberOfLines={1}
        style={[styles.label, { width: labelWidth }]}
      >
        {participant.label}
      </Text>
      <View style={layoutStyles.fill}>
        <TrackSvg height={SPAN_HEIGHT}>
          <Rect y={2} width="100%" height={2} fill={colors.border} />
          {spans.map((span, index) => (
            <Rect
              key={index}
              testID="working-span"
              {...getTrackExtent(span, range)}
              height={SPAN_HEIGHT}
              rx={SPAN_HEIGHT / 2}
              fill={colors.span}
            />
          ))}
          {overlap.intervals.map((interval, index) => (
            <Rect
              key={index}
              {...getTrackExtent(interval, range)}
              height={SPAN_HEIGHT}
              fill={colors.amber}
            />
          ))}
        </TrackSvg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  label: { paddingRight: spacing.sm },
});
