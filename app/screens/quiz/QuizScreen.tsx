import { type ReactNode, useCallback, useMemo, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { StorageNotices } from '@/app/components/StorageNotices';
import { Button, ButtonRow, buttonWidths } from '@/app/components/ui/Button';
import { layoutStyles } from '@/app/components/ui/layoutStyles';
import { Screen, ScreenFooter } from '@/app/components/ui/Screen';
import { StepHeading } from '@/app/components/ui/StepHeading';
import { WorkingHoursPicker } from '@/app/components/workingHours/WorkingHoursPicker';
import { PRESETS } from '@/app/constants/presets';
import { formatWorkWeek } from '@/app/domain/format/schedule';
import { formatWorkingHours } from '@/app/domain/format/time';
import { MONDAY_TO_FRIDAY, type WorkingHours } from '@/app/domain/shifts';
import type { ZoneDraft } from '@/app/domain/zone';
import { createDraft } from '@/app/domain/zoneDraft';
import { useAnnouncement } from '@/app/hooks/useAnnouncement';
import { useActions, useAppState, useDefaultHours, useSetting } from '@/app/hooks/useAppState';
import { useBackButton } from '@/app/hooks/useBackButton';
import type { ScreenProps } from '@/app/navigation/routes';

import { PresetOptions } from './PresetOptions';
import { QuizPreview } from './QuizPreview';
import { QuizProgress } from './QuizProgress';
import { ReplaceZonesSheet } from './ReplaceZonesSheet';

export function QuizScreen({ navigation, route }: ScreenProps<'Quiz' | 'RetakeQuiz'>): ReactNode {
  const isRetake = route.name === 'RetakeQuiz';
  const { finishQuiz } = useActions();
  const zoneCount = useAppState((state) => state.zones.length);
  const clockFormat = useSetting('clockFormat');
  const [stepIndex, setStepIndex] = useState(0);
  const [hours, setHours] = useState(useDefaultHours());
  const [presetId, setPresetId] = useState(useSetting('presetChosen') ?? 'none');
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const preset = PRESETS[presetId];
  const drafts = useMemo(
    () => preset.zones.map((zone) => createDraft(zone, hours)),
    [preset, hours],
  );
  const changeHours = useCallback(
    (change: Partial<WorkingHours>) => setHours((previous) => ({ ...previous, ...change })),
    [],
  );

  const steps = [
    {
      title: 'When do you work?',
      description: 'New zones start with these hours. You can change each one later.',
      content: (
        <View style={layoutStyles.card}>
          <WorkingHoursPicker hours={hours} onChange={changeHours} />
        </View>
      ),
    },
    {
      title: 'Where is your team?',
      description: 'Pick a starting set. You can add more places any time.',
      content: <PresetOptions selectedId={presetId} onSelect={setPresetId} />,
    },
    {
      title: 'Ready to go',
      description: [
        preset.name,
        formatWorkingHours(hours, clockFormat),
        formatWorkWeek(MONDAY_TO_FRIDAY),
      ].join(' · '),
      content: <QuizPreview drafts={drafts} />,
    },
  ];
  const { title, description, content } = steps[stepIndex];
  const stepText = `Step ${stepIndex + 1} of ${steps.length}`;
  const isLastStep = stepIndex === steps.length - 1;

  useAnnouncement(`${stepText}. ${title}`);
  useBackButton(stepIndex > 0, () => setStepIndex(stepIndex - 1));

  function saveAnswers(replacementDrafts: ZoneDraft[] | null): void {
    setIsSheetVisible(false);
    finishQuiz(
      { defaultStart: hours.workStart, defaultEnd: hours.workEnd, presetChosen: presetId },
      replacementDrafts,
    );
    if (isRetake) navigation.popTo('Dashboard');
  }

  function completeStep(): void {
    if (!isLastStep) setStepIndex(stepIndex + 1);
    else if (route.params?.isFromSettings || zoneCount > 0) setIsSheetVisible(true);
    else saveAnswers(drafts);
  }

  return (
    <Screen>
      <QuizProgress
        stepIndex={stepIndex}
        stepCount={steps.length}
        onCancel={isRetake ? navigation.goBack : undefined}
      />
      <StorageNotices />
      <ScrollView
        key={stepIndex}
        alwaysBounceVertical={false}
        contentContainerStyle={layoutStyles.scrollContent}
      >
        <StepHeading step={stepText.toUpperCase()} title={title} description={description} />
        {content}
      </ScrollView>
      <ScreenFooter>
        <ButtonRow>
          {stepIndex > 0 && (
            <Button
              label="Back"
              onPress={() => setStepIndex(stepIndex - 1)}
              style={buttonWidths.narrow}
            />
          )}
          <Button
            label={isLastStep ? 'Finish' : 'Next'}
            variant="primary"
            onPress={completeStep}
            style={buttonWidths.wide}
          />
        </ButtonRow>
      </ScreenFooter>
      <ReplaceZonesSheet
        isVisible={isSheetVisible}
        zoneCount={zoneCount}
        preset={preset}
        onReplace={() => saveAnswers(drafts)}
        onKeep={() => saveAnswers(null)}
        onClose={() => setIsSheetVisible(false)}
      />
    </Screen>
  );
}
