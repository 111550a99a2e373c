import { type ReactNode, useDeferredValue, useState } from 'react';

import { StorageNotices } from '@/app/components/StorageNotices';
import { Button, IconButton } from '@/app/components/ui/Button';
import { ScreenEmptyState } from '@/app/components/ui/EmptyState';
import { IconCircle } from '@/app/components/ui/Icon';
import { Screen, ScreenHeader } from '@/app/components/ui/Screen';
import { useToday } from '@/app/hooks/useClock';
import { useScreenLayout } from '@/app/hooks/useScreenLayout';
import type { ScreenProps } from '@/app/navigation/routes';

import { ParticipantChips } from './ParticipantChips';
import { useParticipants } from './useParticipants';
import { WeekPlan } from './WeekPlan';

export function PlannerScreen({ navigation, route }: ScreenProps<'Planner'>): ReactNode {
  const today = useToday();
  const { isLargeText } = useScreenLayout();
  const [selectedDay, setSelectedDay] = useState(route.params.day);
  const selection = useParticipants();
  // A chip responds before the week is recomputed.
  const participants = useDeferredValue(selection.selectedParticipants);

  return (
    <Screen>
      <ScreenHeader title="Plan a call" onBack={navigation.goBack}>
        {isLargeText ? (
          <IconButton label="Today" icon="today-outline" onPress={() => setSelectedDay(today)} />
        ) : (
          <Button label="Today" isCompact onPress={() => setSelectedDay(today)} />
        )}
      </ScreenHeader>
      <StorageNotices />
      <ParticipantChips selection={selection} />
      {participants.length > 0 ? (
        <WeekPlan
          participants={participants}
          selectedDay={selectedDay}
          onSelectDay={setSelectedDay}
        />
      ) : (
        <ScreenEmptyState
          illustration={<IconCircle name="people-outline" accent="amber" />}
          title="Who is joining?"
          message="Pick at least one participant to see the best times."
        >
          <Button
            label="Select everyone"
            variant="primary"
            onPress={() => selection.setSelected(selection.participants, true)}
          />
        </ScreenEmptyState>
      )}
    </Screen>
  );
}
