import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { BadgeProps } from '@/app/components/ui/Badge';
import { layoutStyles } from '@/app/components/ui/layoutStyles';
import { Text } from '@/app/components/ui/Text';
import { Touchable } from '@/app/components/ui/Touchable';
import { describeFit } from '@/app/domain/format/meeting';
import { expandAbbreviations } from '@/app/domain/format/speech';
import { formatInterval } from '@/app/domain/format/time';
import { useSetting } from '@/app/hooks/useAppState';
import { useDeviceTzId } from '@/app/hooks/useClock';

import { FitRow } from './FitRow';
import { getAttendanceBadge, SlotHeader } from './SlotHeader';
import type { SlotProps } from './slotProps';
import { useParticipantFits } from './useParticipantFits';

interface SlotCardProps extends SlotProps {
  isBest: boolean;
  onPress: () => void;
}

function formatCollapsedCount(collapsedCount: number, affectedCount: number): string {
  const detail = affectedCount > 0 ? `${affectedCount} outside hours` : 'all in hours';
  return `+${collapsedCount} more, ${detail}`;
}

export function SlotCard({ slot, participants, isBest, onPress }: SlotCardProps): ReactNode {
  const clockFormat = useSetting('clockFormat');
  const times = formatInterval(useDeviceTzId(), slot, clockFormat);
  const { fits, visibleFits, affectedCount } = useParticipantFits(participants, slot);

  const badge: BadgeProps =
    isBest && affectedCount > 0
      ? { text: 'Closest fit', accent: 'blue' }
      : getAttendanceBadge(fits.length, affectedCount);
  const collapsedCount = fits.length - visibleFits.length;
  const collapsedText =
    collapsedCount > 0 && formatCollapsedCount(collapsedCount, affectedCount - visibleFits.length);
  const sentences = [
    expandAbbreviations(times),
    badge.text,
    ...visibleFits.map((fit) => describeFit(fit, slot.startUtc, clockFormat)),
    collapsedText,
  ];

  return (
    <Touchable
      testID="planner-slot"
      label={sentences.filter(Boolean).join('. ')}
      accessibilityHint="Opens the details"
      onPress={onPress}
      style={layoutStyles.card}
    >
      <SlotHeader times={times} badge={badge} hasChevron />
      <View importantForAccessibility="no-hide-descendants">
        {visibleFits.map((fit, index) => (
          <FitRow key={index} fit={fit} startUtc={slot.startUtc} />
        ))}
      </View>
      {collapsedText && (
        <Text variant="caption" color="secondary" isBold>
          {collapsedText}
        </Text>
      )}
    </Touchable>
  );
}
