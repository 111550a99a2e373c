import { type ReactNode, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { layoutStyles } from '@/app/components/ui/layoutStyles';
import { Section } from '@/app/components/ui/Section';
import { Text } from '@/app/components/ui/Text';
import { fieldStyles } from '@/app/components/ui/TextField';
import { Touchable } from '@/app/components/ui/Touchable';
import { ShiftBar } from '@/app/components/workingHours/ShiftBar';
import { WorkingHoursSheet } from '@/app/components/workingHours/WorkingHoursSheet';
import { maxFontScales, spacing } from '@/app/constants/theme';
import { formatTime } from '@/app/domain/format/time';
import type { WorkingHours } from '@/app/domain/shifts';
import { useSetting } from '@/app/hooks/useAppState';
import { useScreenLayout } from '@/app/hooks/useScreenLayout';

const TIME_FIELDS = [
  { label: 'Start', key: 'workStart' },
  { label: 'End', key: 'workEnd' },
] as const;

interface WorkingHoursFieldProps {
  hours: WorkingHours;
  cityName: string;
  onChange: (hours: WorkingHours) => void;
}

export function WorkingHoursField({
  hours,
  cityName,
  onChange,
}: WorkingHoursFieldProps): ReactNode {
  const clockFormat = useSetting('clockFormat');
  const { isLargeText } = useScreenLayout();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetVisible(true);
  }

  function closeSheet(selectedHours: WorkingHours): void {
    setIsSheetVisible(false);
    onChange(selectedHours);
  }

  return (
    <Section title="Working hours">
      <View style={layoutStyles.card}>
        <View style={isLargeText ? layoutStyles.stack : layoutStyles.row}>
          {TIME_FIELDS.map(({ label, key }) => {
            const time = formatTime(hours[key], clockFormat);
            return (
              <Touchable
                key={key}
                label={`${label} ${time}`}
                onPress={openSheet}
                style={[fieldStyles.frame, styles.field, !isLargeText && layoutStyles.fill]}
              >
                <Text variant="status" color="secondary">
                  {label}
                </Text>
                <Text variant="header" maxFontSizeMultiplier={maxFontScales.clock}>
                  {time}
                </Text>
              </Touchable>
            );
          })}
        </View>
        <ShiftBar hours={hours} />
      </View>
      <WorkingHoursSheet
        isVisible={isSheetVisible}
        title="Working hours"
        subtitle={`${cityName} time`}
        hours={hours}
        onClose={closeSheet}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'column',
    alignItems: 'flex-start',
    paddingTop: 6,
    paddingBottom: spacing.xs,
  },
});
