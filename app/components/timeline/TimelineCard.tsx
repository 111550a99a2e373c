import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { TimelineDay } from '@/app/domain/timeline';

import { layoutStyles } from '../ui/layoutStyles';
import { OverlapTitle } from './OverlapTitle';
import { Timeline } from './Timeline';

/** A timeline with its summary and without a scrubber. */
export function TimelineCard({ day }: { day: TimelineDay }): ReactNode {
  return (
    <View style={[layoutStyles.card, layoutStyles.stack]}>
      <OverlapTitle day={day} />
      <Timeline day={day} />
    </View>
  );
}
