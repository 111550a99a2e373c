import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { layoutStyles } from '@/app/components/ui/layoutStyles';
import { Section } from '@/app/components/ui/Section';
import { Text } from '@/app/components/ui/Text';
import { formatMeetingTimes } from '@/app/domain/format/meeting';
import { useSetting } from '@/app/hooks/useAppState';

import type { SlotProps } from './slotProps';

export const MeetingTimesText = memo(function MeetingTimesText({
  slot,
  participants,
}: SlotProps): ReactNode {
  const clockFormat = useSetting('clockFormat');
  return (
    <Section
      title="For the invite"
      accessory={
        <Text variant="status" color="secondary">
          Hold to copy
        </Text>
      }
    >
      <View style={layoutStyles.card}>
        <Text selectable variant="caption" testID="meeting-times">
          {formatMeetingTimes(participants, slot, clockFormat)}
        </Text>
      </View>
    </Section>
  );
});
