import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DateBadge } from '@/app/components/DateBadge';
import { StatusIndicator } from '@/app/components/StatusIndicator';
import { layoutStyles } from '@/app/components/ui/layoutStyles';
import { Text } from '@/app/components/ui/Text';
import { colors } from '@/app/constants/theme';
import { describeLocalTime } from '@/app/domain/format/schedule';
import { formatTime } from '@/app/domain/format/time';
import type { Participant } from '@/app/domain/participant';
import { getZoneTime } from '@/app/domain/zoneTime';
import { useSetting } from '@/app/hooks/useAppState';
import { useScreenLayout } from '@/app/hooks/useScreenLayout';

export const SCRUB_ROW_HEIGHT = 32;
const STATUS_WIDTH = 36;

interface ScrubRowProps {
  participant: Participant;
  deviceTzId: string;
  instant: number;
}

export function ScrubRow({ participant, deviceTzId, instant }: ScrubRowProps): ReactNode {
  const clockFormat = useSetting('clockFormat');
  const { fontScale, isLargeText } = useScreenLayout();
  const time = getZoneTime(participant, deviceTzId, instant);
  const isWorking = time.status.kind === 'on';
  const description = `${describeLocalTime(time, clockFormat)}, ${isWorking ? 'working' : 'off'}`;

  return (
    <View
      accessible
      aria-label={`${participant.label}, ${description}`}
      testID="scrub-row"
      style={[styles.row, !isLargeText && layoutStyles.row]}
    >
      <View style={[layoutStyles.row, !isLargeText && layoutStyles.fill]}>
        <Text variant="caption" numberOfLines={1} style={layoutStyles.fill}>
          {participant.label}
        </Text>
        <Text isBold>{formatTime(time.minuteOfDay, clockFormat)}</Text>
      </View>
      <View style={layoutStyles.wrappingRow}>
        <DateBadge epochDay={time.epochDay} dayDifference={time.dayDifference} />
        <View style={{ minWidth: STATUS_WIDTH * fontScale }}>
          <StatusIndicator kind={isWorking ? 'on' : 'off'} title={isWorking ? 'ON' : 'OFF'} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SCRUB_ROW_HEIGHT,
    paddingVertical: 4,
    borderBottomWidth: 1,
    borderColor: colors.raised,
  },
});
