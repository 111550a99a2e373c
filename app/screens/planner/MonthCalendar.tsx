import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/app/components/ui/Text';
import { Touchable } from '@/app/components/ui/Touchable';
import { colors, radii, TOUCH_TARGET_SIZE } from '@/app/constants/theme';
import { formatLongDate, formatMonth, formatWeekday } from '@/app/domain/format/date';
import {
  type EpochDay,
  getMonthStart,
  getWeekStart,
  listWeekDays,
} from '@/app/domain/time/calendar';
import { DAYS_PER_WEEK } from '@/app/domain/time/units';
import { useScreenLayout } from '@/app/hooks/useScreenLayout';

import { Pager } from './Pager';

/** Every month has this many rows, so that the pager buttons do not move. */
const WEEK_COUNT = 6;

interface MonthCalendarProps {
  today: EpochDay;
  selectedDay: EpochDay;
  onSelectDay: (day: EpochDay) => void;
}

export function MonthCalendar({ today, selectedDay, onSelectDay }: MonthCalendarProps): ReactNode {
  const { isLargeText } = useScreenLayout();
  const [monthStart, setMonthStart] = useState(getMonthStart(selectedDay));
  const weeks = Array.from({ length: WEEK_COUNT }, (_, index) =>
    listWeekDays(getWeekStart(monthStart) + index * DAYS_PER_WEEK),
  );

  function renderDay(day: EpochDay): ReactNode {
    if (getMonthStart(day) !== monthStart) return <View key={day} style={styles.cell} />;
    const isSelected = day === selectedDay;
    return (
      <Touchable
        key={day}
        label={formatLongDate(day)}
        aria-selected={isSelected}
        disabled={day < today}
        onPress={() => onSelectDay(day)}
        style={[styles.cell, day === today && styles.today, isSelected && styles.selectedDay]}
      >
        <Text
          variant={isLargeText ? 'status' : 'body'}
          color={isSelected ? 'onAccent' : 'text'}
          isBold={isSelected}
        >
          {day - monthStart + 1}
        </Text>
      </Touchable>
    );
  }

  return (
    <View>
      <Pager
        unit="month"
        hasPrevious={monthStart > today}
        onStep={(direction) => setMonthStart(getMonthStart(monthStart, direction))}
      >
        <Text isBold align="center">
          {formatMonth(monthStart)}
        </Text>
      </Pager>
      <View aria-hidden style={styles.week}>
        {weeks[0].map((day) => (
          <Text key={day} variant="status" color="secondary" align="center" style={styles.weekday}>
            {formatWeekday(day).slice(0, 2)}
          </Text>
        ))}
      </View>
      {weeks.map((days) => (
        <View key={days[0]} style={styles.week}>
          {days.map(renderDay)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row' },
  weekday: { flex: 1, paddingVertical: 4 },
  cell: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.transparent,
  },
  today: { borderColor: colors.amber },
  selectedDay: { backgroundColor: colors.amber },
});
