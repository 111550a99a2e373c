import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';

import {
  type ColorName,
  colors,
  fonts,
  MAX_DIGIT_FONT_SCALE,
  typography,
} from '@/app/constants/theme';
import { formatClockDigits, formatDayPeriod, padTwoDigits } from '@/app/domain/format/time';
import { getMinuteOfDay } from '@/app/domain/time/calendar';
import { MS_PER_MINUTE, MS_PER_SECOND } from '@/app/domain/time/units';
import { getWallTime } from '@/app/domain/time/wallTime';
import { useSetting } from '@/app/hooks/useAppState';
import { useCurrentSecond } from '@/app/hooks/useClock';

import { Text } from './ui/Text';

const SECONDS_FONT_SIZES = {
  display: typography.header.fontSize,
  title: typography.input.fontSize,
};

interface ClockTextProps {
  tzId: string;
  variant: keyof typeof SECONDS_FONT_SIZES;
  color?: ColorName;
}

/** The live HH:MM:SS of tzId. No other component renders on every tick. */
export function ClockText({ tzId, variant, color }: ClockTextProps): ReactNode {
  const clockFormat = useSetting('clockFormat');
  const wallTime = getWallTime(tzId, useCurrentSecond());
  const minuteOfDay = getMinuteOfDay(wallTime);
  const second = (wallTime % MS_PER_MINUTE) / MS_PER_SECOND;
  return (
    <Text variant={variant} color={color} maxFontSizeMultiplier={MAX_DIGIT_FONT_SCALE}>
      {formatClockDigits(minuteOfDay, clockFormat)}
      <NativeText
        maxFontSizeMultiplier={MAX_DIGIT_FONT_SCALE}
        style={[styles.seconds, { fontSize: SECONDS_FONT_SIZES[variant] }]}
      >
        {`:${padTwoDigits(second)}`}
      </NativeText>
      {clockFormat === '12h' && (
        <NativeText maxFontSizeMultiplier={MAX_DIGIT_FONT_SCALE} style={styles.dayPeriod}>
          {` ${formatDayPeriod(minuteOfDay)}`}
        </NativeText>
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  seconds: { fontFamily: fonts.regular, color: colors.secondary, letterSpacing: 0 },
  dayPeriod: { fontSize: typography.caption.fontSize, letterSpacing: 0 },
});
