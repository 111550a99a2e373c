import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Logo } from '@/app/components/Logo';
import { Text } from '@/app/components/ui/Text';
import { spacing } from '@/app/constants/theme';

import { SettingsRow, SettingsSection } from './SettingsRow';

const CREDITS = [
  'City data: GeoNames, CC BY 4.0',
  'Country data: Unicode CLDR',
  'Font: Space Mono, OFL 1.1',
];

export function AboutSection(): ReactNode {
  return (
    <>
      <SettingsSection title="About">
        <SettingsRow
          icon="lock-closed-outline"
          accent="green"
          title="Private by design"
          description="Everything is stored and computed on this device."
        />
      </SettingsSection>
      <View style={styles.credits}>
        <Logo size={28} />
        <Text variant="status" isBold align="center">
          {`Amberline ${Constants.expoConfig?.version}`}
        </Text>
        <Text variant="status" color="secondary" align="center">
          {CREDITS.join('\n')}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  credits: { alignItems: 'center', gap: spacing.xs },
});
