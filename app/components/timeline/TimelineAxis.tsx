import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { maxFontScales } from '@/app/constants/theme';
import { formatAxisHour } from '@/app/domain/format/time';
import type { Interval } from '@/app/domain/intervals';
import type { HourTick } from '@/app/domain/timeline';
import { useSetting } from '@/app/hooks/useAppState';

import { Text } from '../ui/Text';
import { getTrackPosition } from './geometry';

export const AXIS_HEIGHT = 22;
const LABEL_WIDTH = 32;

export function AxisLabel({ hour }: { hour: number }): ReactNode {
  const clockFormat = useSetting('clockFormat');
  return (
    <Text
      aria-hidden
      variant="status"
      color="secondary"
      align="center"
      maxFontSizeMultiplier={maxFontScales.axis}
    >
      {formatAxisHour(hour, clockFormat)}
    </Text>
  );
}

export function TimelineAxis({ ticks, range }: { ticks: HourTick[]; range: Interval }): ReactNode {
  return (
    <View style={styles.axis}>
      {ticks
        .filter((tick) => tick.hasLabel)
        .map(({ hour, instant }) => (
          <View key={hour} style={[styles.label, { left: getTrackPosition(instant, range) }]}>
            <AxisLabel hour={hour} />
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { height: AXIS_HEIGHT },
  label: { position: 'absolute', bottom: 0, width: LABEL_WIDTH, marginLeft: -LABEL_WIDTH / 2 },
});
