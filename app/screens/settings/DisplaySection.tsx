import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { type Segment, SegmentedControl } from '@/app/components/ui/SegmentedControl';
import { Touchable } from '@/app/components/ui/Touchable';
import { colors } from '@/app/constants/theme';
import { formatZoneTime } from '@/app/domain/format/time';
import type { ClockFormat } from '@/app/domain/settings';
import { useActions, useSetting } from '@/app/hooks/useAppState';
import { useCurrentMinute, useDeviceTzId } from '@/app/hooks/useClock';

import { SettingsDivider, SettingsRow, SettingsSection } from './SettingsRow';

const CLOCK_FORMATS: Segment<ClockFormat>[] = [
  { value: '12h', label: '12h', accessibilityHint: '12-hour clock' },
  { value: '24h', label: '24h', accessibilityHint: '24-hour clock' },
];

export function DisplaySection(): ReactNode {
  const { updateSettings } = useActions();
  const clockFormat = useSetting('clockFormat');
  const keepAwake = useSetting('keepAwake');
  const currentTime = formatZoneTime(useDeviceTzId(), useCurrentMinute(), clockFormat);

  return (
    <SettingsSection title="Display">
      <SettingsRow
        icon="time-outline"
        accent="amber"
        title="Clock format"
        description={currentTime}
      >
        <SegmentedControl
          label="Clock format"
          segments={CLOCK_FORMATS}
          value={clockFormat}
          onChange={(value) => updateSettings({ clockFormat: value })}
        />
      </SettingsRow>
      <SettingsDivider />
      <Touchable
        role="switch"
        label="Keep screen awake"
        aria-checked={keepAwake}
        onPress={() => updateSettings({ keepAwake: !keepAwake })}
      >
        <SettingsRow
          icon="sunny-outline"
          accent="amber"
          title="Keep screen awake"
          description="While the app is open"
        >
          {/* The whole row is the control, because a Switch is smaller than a touch target. */}
          <View aria-hidden style={styles.indicator}>
            <Switch
              value={keepAwake}
              thumbColor={colors.text}
              trackColor={{ false: colors.selectedControl, true: colors.amber }}
              ios_backgroundColor={colors.selectedControl}
            />
          </View>
        </SettingsRow>
      </Touchable>
    </SettingsSection>
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
