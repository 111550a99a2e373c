import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';

import { type ColorName, colors, fonts, maxFontScales, typography } from '@/app/constants/theme';
import { formatClockDigits, formatDayPeriod, padTwoDigits } from '@/app/domain/format/time';
import { getMinuteOfDay } from '@/app/domain/time/calendar';
import { MS_PER_MINUTE, MS_PER_SECOND } from '@/app/domain/time/units';
import { getWallTime } from '@/app/domain/time/wallTime';
import { useSetting } from '@/app/hooks/useAppState';
import { useCurrentSecond } from '@/app/hooks/useClock';

import { Text } from './ui/Text';
import { NO_BREAK_SPACE } from './ui/TimeText';

const VARIANTS = {
  display: { secondsFontSize: typography.header.fontSize, maxScale: maxFontScales.deviceClock },
  title: { secondsFontSize: typography.input.fontSize, maxScale: maxFontScales.clock },
};

interface ClockTextProps {
  tzId: string;
  variant: keyof typeof VARIANTS;
  color?: ColorName;
  /** Pads "9:59" to the width of "10:00", so that adjacent text does not reflow. */
  hasFixedWidth?: boolean;
}

/** The live HH:MM:SS of tzId. No other component renders on every tick. */
export function ClockText({
  tzId,
  variant,
  color,
  hasFixedWidth = false,
}: ClockTextProps): ReactNode {
  const { secondsFontSize, maxScale } = VARIANTS[variant];
  const clockFormat = useSetting('clockFormat');
  const wallTime = getWallTime(tzId, useCurrentSecond());
  const minuteOfDay = getMinuteOfDay(wallTime);
  const digits = formatClockDigits(minuteOfDay, clockFormat);
  const second = (wallTime % MS_PER_MINUTE) / MS_PER_SECOND;
  return (
    <Text variant={variant} color={color} maxFontSizeMultiplier={maxScale} style={styles[variant]}>
      {hasFixedWidth ? digits.padStart('10:00'.length, NO_BREAK_SPACE) : digits}
      <NativeText
        maxFontSizeMultiplier={maxScale}
        style={[styles.seconds, { fontSize: secondsFontSize }]}
      >
        {`:${padTwoDigits(second)}`}
      </NativeText>
      {clockFormat === '12h' && (
        <NativeText maxFontSizeMultiplier={maxScale} style={styles.dayPeriod}>
          {` ${formatDayPeriod(minuteOfDay)}`}
        </NativeText>
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  // iOS centers text only in a line of at least the font's own height. The margins remove the excess.
  display: { lineHeight: 52, marginVertical: -5 },
  title: { lineHeight: 40, marginVertical: -4 },
  seconds: { fontFamily: fonts.regular, color: colors.secondary, letterSpacing: 0 },
  dayPeriod: { fontSize: typography.caption.fontSize, letterSpacing: 0 },
});
