import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';

import { Button } from '@/app/components/ui/Button';
import { EmptyState } from '@/app/components/ui/EmptyState';
import { layoutStyles } from '@/app/components/ui/layoutStyles';
import { Section } from '@/app/components/ui/Section';
import { type Segment, SegmentedControl } from '@/app/components/ui/SegmentedControl';
import type { Participant } from '@/app/domain/participant';
import { rankMeetingSlots } from '@/app/domain/planner/meetingSlots';
import type { MeetingDuration } from '@/app/domain/settings';
import type { EpochDay } from '@/app/domain/time/calendar';
import { useActions, useSetting } from '@/app/hooks/useAppState';
import { useCurrentMinute, useDeviceTzId, useToday } from '@/app/hooks/useClock';
import type { ScreenProps } from '@/app/navigation/routes';

import { BetterDayNotice } from './BetterDayNotice';
import { OverlapWithoutMeNotice } from './OverlapWithoutMeNotice';
import { SlotCard } from './SlotCard';

const DURATIONS: Segment<MeetingDuration>[] = [
  { value: 30, label: '30m', accessibilityHint: '30 minutes' },
  { value: 60, label: '1h', accessibilityHint: '1 hour' },
  { value: 90, label: '90m', accessibilityHint: '90 minutes' },
  { value: 120, label: '2h', accessibilityHint: '2 hours' },
];

interface BestTimesProps {
  participants: Participant[];
  day: EpochDay;
  onSelectDay: (day: EpochDay) => void;
  /** Shown below the best slot, where they are visible without scrolling. */
  notices: ReactNode;
}

export function BestTimes({ participants, day, onSelectDay, notices }: BestTimesProps): ReactNode {
  const navigation = useNavigation<ScreenProps<'Planner'>['navigation']>();
  const { updateSettings } = useActions();
  const durationMinutes = useSetting('plannerDurationMinutes');
  const now = useCurrentMinute();
  const today = useToday();
  const deviceTzId = useDeviceTzId();
  const query = useMemo(
    () => ({ participants, deviceTzId, day, durationMinutes, now }),
    [participants, deviceTzId, day, durationMinutes, now],
  );
  const slots = useMemo(() => rankMeetingSlots(query), [query]);
  const [bestCard, ...otherCards] = slots.map((slot, index) => (
    <SlotCard
      key={index}
      slot={slot}
      participants={participants}
      isBest={index === 0}
      onPress={() => navigation.navigate('SlotDetail', { startUtc: slot.startUtc })}
    />
  ));
  const isPast = day < today;

  return (
    <Section
      title="Best times"
      accessory={
        <SegmentedControl
          label="Duration"
          segments={DURATIONS}
          value={durationMinutes}
          onChange={(value) => updateSettings({ plannerDurationMinutes: value })}
        />
      }
    >
      {slots.length > 0 && (
        <BetterDayNotice query={query} bestCost={slots[0].cost} onSelectDay={onSelectDay} />
      )}
      {bestCard}
      {slots.length === 0 && (
        <View style={layoutStyles.card}>
          <EmptyState
            icon="time-outline"
            title={isPast ? 'This day has passed' : 'No good time left on this day'}
            message="A later day works better."
          >
            <Button
              label={isPast ? 'Show today' : 'Show next day'}
              onPress={() => onSelectDay(isPast ? today : day + 1)}
            />
          </EmptyState>
        </View>
      )}
      {slots.length > 0 && <OverlapWithoutMeNotice participants={participants} day={day} />}
      {notices}
      {otherCards}
    </Section>
  );
}
