import { type ReactNode, useState } from 'react';
import { ScrollView } from 'react-native';

import { StorageNotices } from '@/app/components/StorageNotices';
import { ConfirmationSheet } from '@/app/components/ui/ConfirmationSheet';
import { layoutStyles } from '@/app/components/ui/layoutStyles';
import { Screen, ScreenHeader } from '@/app/components/ui/Screen';
import { WorkingHoursSheet } from '@/app/components/workingHours/WorkingHoursSheet';
import { formatWorkingHours } from '@/app/domain/format/time';
import type { WorkingHours } from '@/app/domain/shifts';
import { useActions, useDefaultHours, useSetting } from '@/app/hooks/useAppState';
import type { ScreenProps } from '@/app/navigation/routes';

import { AboutSection } from './AboutSection';
import { DisplaySection } from './DisplaySection';
import { SettingsButton, SettingsDivider, SettingsSection } from './SettingsRow';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const { updateSettings, resetRegistry } = useActions();
  const clockFormat = useSetting('clockFormat');
  const defaultHours = useDefaultHours();
  const [visibleSheet, setVisibleSheet] = useState<'hours' | 'reset' | null>(null);

  function saveDefaultHours({ workStart, workEnd }: WorkingHours): void {
    setVisibleSheet(null);
    updateSettings({ defaultStart: workStart, defaultEnd: workEnd });
  }

  return (
    <Screen>
      <ScreenHeader title="Settings" onBack={navigation.goBack} />
      <StorageNotices />
      <ScrollView contentContainerStyle={layoutStyles.scrollContent}>
        <DisplaySection />
        <SettingsSection title="Defaults">
          <SettingsButton
            icon="briefcase-outline"
            accent="blue"
            title="Default working hours"
            description={formatWorkingHours(defaultHours, clockFormat)}
            onPress={() => setVisibleSheet('hours')}
          />
          <SettingsDivider />
          <SettingsButton
            icon="refresh"
            accent="blue"
            title="Retake quiz"
            description="Choose hours and a preset"
            onPress={() => navigation.navigate('RetakeQuiz', { isFromSettings: true })}
          />
        </SettingsSection>
        <SettingsSection title="Data">
          <SettingsButton
            icon="trash-outline"
            accent="red"
            title="Reset registry"
            description="Delete all zones and settings"
            onPress={() => setVisibleSheet('reset')}
          />
        </SettingsSection>
        <AboutSection />
      </ScrollView>
      <WorkingHoursSheet
        isVisible={visibleSheet === 'hours'}
        title="Default working hours"
        subtitle="For new zones, and for you in the planner"
        hours={defaultHours}
        onClose={saveDefaultHours}
      />
      <ConfirmationSheet
        isVisible={visibleSheet === 'reset'}
        icon="trash-outline"
        title="Reset registry?"
        message="All zones are deleted and the default settings are restored. This can't be undone."
        confirmLabel="Reset"
        onConfirm={resetRegistry}
        onClose={() => setVisibleSheet(null)}
      />
    </Screen>
  );
}
