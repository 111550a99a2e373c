import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatOverlap } from '@/app/domain/format/overlap';
import type { TimelineDay } from '@/app/domain/timeline';
import { useSetting } from '@/app/hooks/useAppState';

import { layoutStyles } from '../ui/layoutStyles';
import { Text } from '../ui/Text';
import { Timeline } from './Timeline';

/** A timeline with its summary and without a scrubber. */
export function TimelineCard({ day }: { day: TimelineDay }): ReactNode {
  const clockFormat = useSetting('clockFormat');
  return (
    <View style={[layoutStyles.card, layoutStyles.stack]}>
      <Text color={day.overlap.totalMinutes > 0 ? 'amber' : 'text'} isBold>
        {formatOverlap(day.deviceTzId, day.overlap, clockFormat)}
      </Text>
      <Timeline day={day} />
    </View>
  );
}
