import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { ClockChangeNotices } from '@/app/components/ClockChangeNotices';
import { Notice } from '@/app/components/ui/Notice';
import { spacing } from '@/app/constants/theme';
import { listUpcomingClockChanges } from '@/app/domain/planner/clockChanges';
import type { Zone } from '@/app/domain/zone';
import { useCurrentMinute, useDeviceTzId, useIsDeviceZoneAvailable } from '@/app/hooks/useClock';

interface ZoneListHeaderProps {
  zones: Zone[];
  children: ReactNode;
}

/** The content that scrolls with the tiles: children, then the notices about time. */
export function ZoneListHeader({ zones, children }: ZoneListHeaderProps): ReactNode {
  const now = useCurrentMinute();
  const deviceTzId = useDeviceTzId();
  const isDeviceZoneAvailable = useIsDeviceZoneAvailable();
  const changes = useMemo(
    () => listUpcomingClockChanges({ zones, deviceTzId, now }),
    [zones, deviceTzId, now],
  );
  if (!children && isDeviceZoneAvailable && changes.length === 0) return null;

  return (
    <View style={styles.header}>
      {children}
      {!isDeviceZoneAvailable && (
        <Notice
          icon="warning"
          accent="red"
          message="This device's timezone isn't recognized, so local times are shown in UTC. Check its date and time settings."
        />
      )}
      <ClockChangeNotices changes={changes} tense="future" />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
});
