import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layoutStyles } from '@/app/components/ui/layoutStyles';
import { Text } from '@/app/components/ui/Text';
import { colors, spacing, typography } from '@/app/constants/theme';
import { describeFit, formatFit } from '@/app/domain/format/meeting';
import { formatWeekdayTime } from '@/app/domain/format/time';
import type { ParticipantFit } from '@/app/domain/planner/slotFit';
import { useSetting } from '@/app/hooks/useAppState';
import { useScreenLayout } from '@/app/hooks/useScreenLayout';

export const FIT_ROW_HEIGHT = typography.caption.lineHeight + 2 * spacing.xxs;

/** One participant's local time for a meeting that starts at startUtc. */
export function FitRow({ fit, startUtc }: { fit: ParticipantFit; startUtc: number }): ReactNode {
  const clockFormat = useSetting('clockFormat');
  const { isLargeText } = useScreenLayout();
  return (
    <View
      accessible
      aria-label={describeFit(fit, startUtc, clockFormat)}
      style={isLargeText ? styles.stackedRow : [styles.row, layoutStyles.row]}
    >
      <Text
        variant="caption"
        color="secondary"
        numberOfLines={1}
        style={!isLargeText && styles.label}
      >
        {fit.participant.label}
      </Text>
      <View
        style={[isLargeText ? layoutStyles.wrappingRow : layoutStyles.row, layoutStyles.shrink]}
      >
        {fit.penalty > 0 && (
          <Text variant="caption" color={fit.isDayOff ? 'red' : 'blue'} style={layoutStyles.shrink}>
            {formatFit(fit)}
          </Text>
        )}
        <Text variant="caption" align="right" style={styles.time}>
          {formatWeekdayTime(fit.participant.tzId, startUtc, clockFormat)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.xxs },
  stackedRow: { paddingVertical: spacing.sm, borderTopWidth: 1, borderColor: colors.border },
  time: { flexGrow: 1 },
  label: { flex: 1, minWidth: spacing.xxl },
});
