import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';

import { TimelineCard } from '@/app/components/timeline/TimelineCard';
import { EmptyState } from '@/app/components/ui/EmptyState';
import { layoutStyles } from '@/app/components/ui/layoutStyles';
import { ZoneTile } from '@/app/components/ZoneTile';
import type { ZoneDraft } from '@/app/domain/zone';
import { useToday } from '@/app/hooks/useClock';
import { useTimelineDay } from '@/app/hooks/useTimelineDay';

/** The tiles and the timeline that the dashboard will show for drafts. */
export function QuizPreview({ drafts }: { drafts: ZoneDraft[] }): ReactNode {
  const participants = useMemo(
    () => drafts.map((draft) => ({ ...draft, id: draft.cityId })),
    [drafts],
  );
  const timelineDay = useTimelineDay(participants, useToday());

  if (drafts.length === 0) {
    return (
      <View style={layoutStyles.card}>
        <EmptyState
          icon="add"
          title="An empty dashboard"
          message="Tap + on the dashboard to add your first city."
        />
      </View>
    );
  }

  return (
    <>
      <View style={layoutStyles.stack}>
        {drafts.map((draft) => (
          <ZoneTile key={draft.cityId} zone={draft} />
        ))}
      </View>
      <TimelineCard timelineDay={timelineDay} />
    </>
  );
}
