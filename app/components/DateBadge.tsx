import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDayDifference, formatWeekday } from '@/app/domain/format/date';
import type { ZoneTime } from '@/app/domain/zoneTime';

import { Badge } from './ui/Badge';
import { Text } from './ui/Text';

/** The weekday of a zone, and the difference between its date and the device's. */
export const DateBadge = memo(function DateBadge({
  epochDay,
  dayDifference,
}: Pick<ZoneTime, 'epochDay' | 'dayDifference'>): ReactNode {
  return (
    <View style={styles.container}>
      <Text variant="status">{formatWeekday(epochDay)}</Text>
      <Badge
        text={formatDayDifference(dayDifference)}
        accent={dayDifference === 0 ? undefined : 'blue'}
        style={styles.badge}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  // The width of "same day", so that the weekdays of a list form a column.
  badge: { minWidth: 66 },
});
