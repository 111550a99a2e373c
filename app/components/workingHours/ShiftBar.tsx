import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/app/constants/theme';
import { formatShiftLength } from '@/app/domain/format/schedule';
import { expandAbbreviations } from '@/app/domain/format/speech';
import { isOvernightShift, type WorkingHours } from '@/app/domain/shifts';
import { MINUTES_PER_DAY } from '@/app/domain/time/units';

import { AxisLabel } from '../timeline/TimelineAxis';
import { layoutStyles } from '../ui/layoutStyles';
import { Text } from '../ui/Text';

function ShiftSegment({
  startMinute,
  endMinute,
}: {
  startMinute: number;
  endMinute: number;
}): ReactNode {
  const left = (100 * startMinute) / MINUTES_PER_DAY;
  const width = (100 * (endMinute - startMinute)) / MINUTES_PER_DAY;
  return <View style={[styles.segment, { left: `${left}%`, width: `${width}%` }]} />;
}

/** Working hours on a 24-hour track, with their length. */
export function ShiftBar({ hours }: { hours: WorkingHours }): ReactNode {
  const isOvernight = isOvernightShift(hours);
  const length = formatShiftLength(hours);
  return (
    <View style={styles.container}>
      <View style={styles.track}>
        <ShiftSegment
          startMinute={hours.workStart}
          endMinute={isOvernight ? MINUTES_PER_DAY : hours.workEnd}
        />
        {isOvernight && <ShiftSegment startMinute={0} endMinute={hours.workEnd} />}
      </View>
      <View style={layoutStyles.row}>
        <AxisLabel hour={0} />
        <Text
          variant="status"
          align="center"
          aria-label={expandAbbreviations(length)}
          style={layoutStyles.fill}
        >
          {length}
        </Text>
        <AxisLabel hour={24} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs, marginTop: spacing.smd },
  track: { height: spacing.sm, borderRadius: radii.full, backgroundColor: colors.control },
  segment: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderRadius: radii.full,
    backgroundColor: colors.amber,
  },
});
