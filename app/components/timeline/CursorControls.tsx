import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { maxFontScales, spacing } from '@/app/constants/theme';
import { formatZoneTime } from '@/app/domain/format/time';
import { getDurationMinutes } from '@/app/domain/intervals';
import { STEP_MINUTES } from '@/app/domain/time/units';
import { getCursorInstant, type TimelineDay } from '@/app/domain/timeline';
import { useSetting } from '@/app/hooks/useAppState';
import { useScreenLayout } from '@/app/hooks/useScreenLayout';

import { Button } from '../ui/Button';
import { layoutStyles } from '../ui/layoutStyles';
import { Text } from '../ui/Text';

interface CursorControlsProps {
  timelineDay: TimelineDay;
  cursorMinute: number;
  onChange: (cursorMinute: number) => void;
  caption: string;
  /** Further buttons. */
  children?: ReactNode;
}

/** The time at the cursor, with the buttons that step it. */
export function CursorControls({
  timelineDay,
  cursorMinute,
  onChange,
  caption,
  children,
}: CursorControlsProps): ReactNode {
  const clockFormat = useSetting('clockFormat');
  const { isLargeText } = useScreenLayout();
  const nextMinute = cursorMinute + STEP_MINUTES;
  return (
    <View style={!isLargeText && layoutStyles.row}>
      <View accessible style={!isLargeText && layoutStyles.fill}>
        <Text variant="title" maxFontSizeMultiplier={maxFontScales.clock}>
          {formatZoneTime(
            timelineDay.deviceTzId,
            getCursorInstant(timelineDay.range, cursorMinute),
            clockFormat,
          )}
        </Text>
        <Text variant="caption" color="secondary" numberOfLines={1}>
          {caption}
        </Text>
      </View>
      <View style={styles.buttons}>
        <Button
          label="−15"
          accessibilityHint="15 minutes earlier"
          isCompact
          disabled={cursorMinute === 0}
          onPress={() => onChange(cursorMinute - STEP_MINUTES)}
        />
        <Button
          label="+15"
          accessibilityHint="15 minutes later"
          isCompact
          disabled={nextMinute >= getDurationMinutes(timelineDay.range)}
          onPress={() => onChange(nextMinute)}
        />
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
