import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/app/components/ui/Text';
import { Touchable } from '@/app/components/ui/Touchable';
import { colors, radii } from '@/app/constants/theme';
import { formatLongDate, formatWeekday } from '@/app/domain/format/date';
import { formatDuration } from '@/app/domain/format/duration';
import { expandAbbreviations } from '@/app/domain/format/speech';
import type { DayCoverage } from '@/app/domain/planner/dayCoverage';
import { type EpochDay, getCalendarDate } from '@/app/domain/time/calendar';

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
  return (
    <Touchable
      role="radio"
      label={`${formatLongDate(day)}, ${describeTotal(coverage, participantCount)}`}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      <GridColumns
        date={
          <Text variant="caption" color={isSelected ? 'text' : 'secondary'} isBold={isSelected}>
            {`${formatWeekday(day)} ${getCalendarDate(day).dayOfMonth}`}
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
        <CoverageTrack day={day} segments={coverage.segments} participantCount={participantCount} />
      </GridColumns>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 32, justifyContent: 'center', borderRadius: radii.md },
  selectedRow: { backgroundColor: colors.control },
});
