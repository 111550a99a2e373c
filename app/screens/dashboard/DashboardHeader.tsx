import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ClockText } from '@/app/components/ClockText';
import { IconButton } from '@/app/components/ui/Button';
import { layoutStyles } from '@/app/components/ui/layoutStyles';
import { Text } from '@/app/components/ui/Text';
import { spacing } from '@/app/constants/theme';
import { formatLongDate, formatShortDate } from '@/app/domain/format/date';
import { formatUtcOffset } from '@/app/domain/format/duration';
import { formatZoneTime } from '@/app/domain/format/time';
import { getUtcOffsetMinutes } from '@/app/domain/time/utcOffset';
import { useSetting } from '@/app/hooks/useAppState';
import {
  useCurrentMinute,
  useDeviceTzId,
  useIsDeviceZoneAvailable,
  useToday,
} from '@/app/hooks/useClock';

interface DashboardHeaderProps {
  onOpenSettings: () => void;
  onAddZone: () => void;
}

export function DashboardHeader({ onOpenSettings, onAddZone }: DashboardHeaderProps): ReactNode {
  const now = useCurrentMinute();
  const today = useToday();
  const deviceTzId = useDeviceTzId();
  const clockFormat = useSetting('clockFormat');
  const zoneName = useIsDeviceZoneAvailable() ? 'Local' : 'UTC';
  const offset = formatUtcOffset(getUtcOffsetMinutes(deviceTzId, now));

  return (
    <View style={styles.header}>
      <View style={layoutStyles.row}>
        <View
          accessible
          aria-label={`${zoneName} time ${formatZoneTime(deviceTzId, now, clockFormat)}`}
          testID="device-clock"
          style={layoutStyles.fill}
        >
          <ClockText tzId={deviceTzId} variant="display" />
        </View>
        <IconButton label="Settings" icon="settings-outline" onPress={onOpenSettings} />
        <IconButton label="Add zone" icon="add" variant="primary" onPress={onAddZone} />
      </View>
      <Text variant="caption" color="secondary" aria-label={`${formatLongDate(today)}, ${offset}`}>
        <Text variant="caption" color="amber" isBold>
          {zoneName.toUpperCase()}
        </Text>
        {` ${formatShortDate(today)} · ${offset}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});
