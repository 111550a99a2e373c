import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/app/components/ui/Text';
import { Touchable } from '@/app/components/ui/Touchable';
import { colors, radii } from '@/app/constants/theme';
import { formatLongDate, formatWeekday } from '@/app/domain/format/date';
import { formatDuration } from '@/app/domain/format/duration';
import { expandAbbreviations } from '@/app/domain/format/speech';
import type { DayCoverage } from '@/app/domain/planner/dayCoverage';
import { type EpochDay, getCalendarDate } from '@/app/domain/time/calendar';
import { useToday } from '@/app/hooks/useClock';

import { CoverageTrack } from './CoverageTrack';
import { GridColumns } from './GridColumns';

interface DayRowProps {
  day: EpochDay;
  coverage: DayCoverage;
  participantCount: number;
  isSelected: boolean;
  onPress: () => void;
}

function formatTotal(
  { overlapMinutes, maxWorkingCount }: DayCoverage,
  participantCount: number,
): string {
  if (overlapMinutes > 0) return formatDuration(overlapMinutes);
  if (maxWorkingCount === 0) return '–';
  // The column fits eight characters.
  return [maxWorkingCount, participantCount].join(participantCount < 100 ? ' of ' : '/');
}

function describeTotal(
  { overlapMinutes, maxWorkingCount }: DayCoverage,
  participantCount: number,
): string {
  if (overlapMinutes > 0) {
    return expandAbbreviations(`everyone works for ${formatDuration(overlapMinutes)}`);
  }
  if (maxWorkingCount === 0) return 'nobody works';
  return `at most ${maxWorkingCount} of ${participantCount} working`;
}

export function DayRow({
  day,
  coverage,
  participantCount,
  isSelected,
  onPress,
}: DayRowProps): ReactNode {
  const today = useToday();
  const date = `${formatWeekday(day)} ${getCalendarDate(day).dayOfMonth}`;
  const dateColor = isSelected ? 'text' : 'secondary';
  return (
    <Touchable
      role="radio"
      label={`${formatLongDate(day)}, ${describeTotal(coverage, participantCount)}`}
      accessibilityHint={day === today ? 'Today' : undefined}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      <GridColumns
        date={
          <Text variant="caption" color={day === today ? 'green' : dateColor} isBold={isSelected}>
            {date}
          </Text>
        }
        total={
          <Text
            variant="status"
            color={coverage.overlapMinutes > 0 ? 'amber' : 'secondary'}
            align="right"
          >
            {formatTotal(coverage, participantCount)}
          </Text>
        }
      >
        <View style={day < today && styles.pastTrack}>
          <CoverageTrack
            day={day}
            segments={coverage.segments}
            participantCount={participantCount}
          />
        </View>
      </GridColumns>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pastTrack: { opacity: 0.35 },
  // A full-width row needs less than TOUCH_TARGET_SIZE, which keeps the best time on the screen.
  row: { minHeight: 32, justifyContent: 'center', borderRadius: radii.md },
  selectedRow: { backgroundColor: colors.control },
});
