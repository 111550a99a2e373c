import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { radii, spacing } from '@/app/constants/theme';
import { formatTimeDifference, formatUtcOffset } from '@/app/domain/format/duration';
import { describeZoneTime, formatWorkStatus } from '@/app/domain/format/schedule';
import { isTimeZoneAvailable } from '@/app/domain/time/utcOffset';
import type { ZoneDraft } from '@/app/domain/zone';
import { getZoneTime, type ZoneTime } from '@/app/domain/zoneTime';
import { useSetting } from '@/app/hooks/useAppState';
import { useCurrentMinute, useDeviceTzId } from '@/app/hooks/useClock';
import { useScreenLayout } from '@/app/hooks/useScreenLayout';

import { ClockText } from './ClockText';
import { DateBadge } from './DateBadge';
import { StatusIndicator } from './StatusIndicator';
import { layoutStyles } from './ui/layoutStyles';
import { Text } from './ui/Text';
import { Touchable } from './ui/Touchable';

const UNAVAILABLE_ZONE_MESSAGE = 'Timezone unavailable on this device';

interface ZoneTileProps extends Pick<
  ViewProps,
  'style' | 'testID' | 'accessibilityHint' | 'accessibilityActions' | 'onAccessibilityAction'
> {
  zone: ZoneDraft;
  onPress?: () => void;
}

export function ZoneTile({ zone, onPress, style, ...props }: ZoneTileProps): ReactNode {
  const now = useCurrentMinute();
  const deviceTzId = useDeviceTzId();
  const clockFormat = useSetting('clockFormat');

  const time = isTimeZoneAvailable(zone.tzId) ? getZoneTime(zone, deviceTzId, now) : null;
  const name = zone.label === zone.cityName ? zone.label : `${zone.label}, ${zone.cityName}`;
  const label = `${name}, ${time ? describeZoneTime(zone, time, clockFormat) : UNAVAILABLE_ZONE_MESSAGE}`;
  const content = time ? (
    <LiveContent zone={zone} time={time} />
  ) : (
    <UnavailableContent zone={zone} />
  );
  const tileStyle = [layoutStyles.card, styles.tile, style];

  return onPress ? (
    <Touchable label={label} onPress={onPress} style={tileStyle} {...props}>
      {content}
    </Touchable>
  ) : (
    <View accessible aria-label={label} style={tileStyle} {...props}>
      {content}
    </View>
  );
}

function LiveContent({ zone, time }: { zone: ZoneDraft; time: ZoneTime }): ReactNode {
  const clockFormat = useSetting('clockFormat');
  const { isLargeText } = useScreenLayout();
  const offset = formatUtcOffset(time.offsetMinutes);
  return (
    <>
      <View style={!isLargeText && layoutStyles.row}>
        <Text variant="label" style={!isLargeText && layoutStyles.fill}>
          {zone.label}
        </Text>
        <ClockText
          tzId={zone.tzId}
          hasFixedWidth={!isLargeText}
          variant="title"
          color={time.status.kind === 'on' ? 'text' : 'dimmed'}
        />
      </View>
      <View style={!isLargeText && styles.location}>
        <Text
          variant="caption"
          color="secondary"
          numberOfLines={isLargeText ? undefined : 1}
          style={layoutStyles.shrink}
        >
          {zone.cityName}
        </Text>
        <View style={[layoutStyles.wrappingRow, styles.offsets]}>
          <Text variant="caption" color="secondary">
            {isLargeText ? offset : ` · ${offset}`}
          </Text>
          {time.differenceMinutes !== 0 && (
            <Text variant="caption" color="secondary">
              {formatTimeDifference(time.differenceMinutes)}
            </Text>
          )}
        </View>
      </View>
      <View style={[layoutStyles.wrappingRow, styles.footer]}>
        <StatusIndicator
          kind={time.status.kind}
          {...formatWorkStatus(zone, time.status, clockFormat)}
        />
        <DateBadge epochDay={time.epochDay} dayDifference={time.dayDifference} />
      </View>
    </>
  );
}

function UnavailableContent({ zone }: { zone: ZoneDraft }): ReactNode {
  return (
    <View style={styles.unavailable}>
      <Text variant="label">{zone.label}</Text>
      <Text variant="caption" color="secondary">
        {zone.cityName}
      </Text>
      <Text variant="status" color="red">
        {UNAVAILABLE_ZONE_MESSAGE}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { paddingTop: 6, paddingBottom: spacing.sm, borderRadius: radii.md },
  location: { flexDirection: 'row' },
  offsets: { flexGrow: 1 },
  footer: { marginTop: spacing.xxs, rowGap: spacing.xxs },
  unavailable: { gap: spacing.xxs, paddingVertical: spacing.xs },
});
