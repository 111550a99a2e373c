import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldMessage } from '@/app/components/ui/FieldMessage';
import { Notice } from '@/app/components/ui/Notice';
import { Section } from '@/app/components/ui/Section';
import { Text } from '@/app/components/ui/Text';
import { Touchable } from '@/app/components/ui/Touchable';
import { layoutStyles } from '@/app/components/ui/layoutStyles';
import { colors, radii, spacing, TOUCH_TARGET_SIZE } from '@/app/constants/theme';
import { WEEKDAY_NAMES } from '@/app/domain/format/date';
import { formatWorkWeek } from '@/app/domain/format/schedule';
import { getCountryName, getUsualWorkDays } from '@/app/domain/search/catalog';
import { WEEKDAY_ABBREVIATIONS, WEEKDAYS_FROM_MONDAY } from '@/app/domain/time/calendar';
import { toggleWorkDay } from '@/app/domain/zoneDraft';
import { useScreenLayout } from '@/app/hooks/useScreenLayout';

const FRIDAY = 5;

interface WorkingDaysFieldProps {
  workDays: number[];
  countryCode: string;
  error?: string;
  onChange: (workDays: number[]) => void;
}

export function WorkingDaysField({
  workDays,
  countryCode,
  error,
  onChange,
}: WorkingDaysFieldProps): ReactNode {
  const { isLargeText } = useScreenLayout();
  const usualWorkDays = getUsualWorkDays(countryCode);
  const hasSuggestion = !usualWorkDays.includes(FRIDAY) && usualWorkDays.join() !== workDays.join();

  return (
    <Section title="Working days">
      <View style={styles.days}>
        {WEEKDAYS_FROM_MONDAY.map((weekday) => {
          const isSelected = workDays.includes(weekday);
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              label={WEEKDAY_NAMES[weekday]}
              aria-checked={isSelected}
              onPress={() => onChange(toggleWorkDay(workDays, weekday))}
              style={[styles.touchTarget, isLargeText ? styles.quarterWidth : layoutStyles.fill]}
            >
              <View
                style={[
                  layoutStyles.card,
                  styles.day,
                  isSelected && layoutStyles.selected,
                  error !== undefined && styles.invalidDay,
                ]}
              >
                <Text
                  variant="caption"
                  color={isSelected ? 'amber' : 'secondary'}
                  isBold={isSelected}
                >
                  {WEEKDAY_ABBREVIATIONS[weekday]}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
      {error !== undefined && <FieldMessage message={error} />}
      {hasSuggestion && (
        <Notice
          icon="calendar-outline"
          accent="blue"
          message={`${getCountryName(countryCode)} usually works ${formatWorkWeek(usualWorkDays)}`}
          action={{ label: 'Apply', onPress: () => onChange(usualWorkDays) }}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  days: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xxs },
  touchTarget: { padding: spacing.xxs },
  quarterWidth: { minWidth: '25%' },
  day: {
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xxs,
    borderRadius: radii.md,
  },
  invalidDay: { borderColor: colors.red },
});
