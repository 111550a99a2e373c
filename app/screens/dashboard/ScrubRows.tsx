import { memo, type ReactNode } from 'react';

import { getVisibleRowCount, RowList } from '@/app/components/ui/RowList';
import type { TimelineDay } from '@/app/domain/timeline';
import { useScreenLayout } from '@/app/hooks/useScreenLayout';

import { SCRUB_ROW_HEIGHT, ScrubRow } from './ScrubRow';

const MAX_ROW_COUNT = 7;

interface ScrubRowsProps {
  timelineDay: TimelineDay;
  instant: number;
}

export const ScrubRows = memo(function ScrubRows({
  timelineDay,
  instant,
}: ScrubRowsProps): ReactNode {
  const { participants, deviceTzId } = timelineDay;
  const { fontScale, isLargeText } = useScreenLayout();
  const rowHeight = SCRUB_ROW_HEIGHT * Math.max(fontScale, 1) * (isLargeText ? 2 : 1);
  return (
    <RowList
      height={getVisibleRowCount(participants.length, MAX_ROW_COUNT) * rowHeight}
      data={participants}
      keyExtractor={(participant) => participant.id}
      renderItem={({ item }) => (
        <ScrubRow participant={item} deviceTzId={deviceTzId} instant={instant} />
      )}
    />
  );
});
