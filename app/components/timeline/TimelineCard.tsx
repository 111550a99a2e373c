import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { TimelineDay } from '@/app/domain/timeline';

import { layoutStyles } from '../ui/layoutStyles';
import { OverlapTitle } from './OverlapTitle';
import { Timeline } from './Timeline';

/** A timeline with its summary and without a scrubber. */
export function TimelineCard({ timelineDay }: { timelineDay: TimelineDay }): ReactNode {
  return (
    <View style={[layoutStyles.card, layoutStyles.stack]}>
      <OverlapTitle timelineDay={timelineDay} />
      <Timeline timelineDay={timelineDay} />
    </View>
  );
}
