import { type ReactNode, useDeferredValue } from 'react';
import { View } from 'react-native';

import { Logo } from '@/app/components/Logo';
import { StorageNotices } from '@/app/components/StorageNotices';
import { Button } from '@/app/components/ui/Button';
import { ScreenEmptyState } from '@/app/components/ui/EmptyState';
import { layoutStyles } from '@/app/components/ui/layoutStyles';
import { Screen } from '@/app/components/ui/Screen';
import { useAppState } from '@/app/hooks/useAppState';
import { useAvailableZones } from '@/app/hooks/useAvailableZones';
import { useToday } from '@/app/hooks/useClock';
import { useScreenLayout } from '@/app/hooks/useScreenLayout';
import { useTimelineDay } from '@/app/hooks/useTimelineDay';
import type { ScreenProps } from '@/app/navigation/routes';

import { DashboardHeader } from './DashboardHeader';
import { OverlapSummary } from './OverlapSummary';
import { TimelinePanel } from './TimelinePanel';
import { ZoneList } from './ZoneList';
import { ZoneListHeader } from './ZoneListHeader';

export function DashboardScreen({ navigation }: ScreenProps<'Dashboard'>): ReactNode {
  const zones = useAppState((state) => state.zones);
  const availableZones = useAvailableZones();
  // After an edit, the tiles update before the timeline and the outlook are recomputed.
  const timelineZones = useDeferredValue(availableZones);
  const timelineDay = useTimelineDay(timelineZones, useToday());
  const isSummaryPinned = !useScreenLayout().isShort;
  const hasTimeline = timelineZones.length > 0;

  const summary = (
    <OverlapSummary
      timelineDay={timelineDay}
      onOpenPlanner={(plannerDay) => navigation.navigate('Planner', { day: plannerDay })}
    />
  );

  return (
    <Screen hasBottomPanel={hasTimeline}>
      <DashboardHeader
        onOpenSettings={() => navigation.navigate('Settings')}
        onAddZone={() => navigation.navigate('AddZone')}
      />
      <StorageNotices />
      {zones.length === 0 ? (
        <ScreenEmptyState
          illustration={<Logo size={84} />}
          title="No zones yet"
          message="Add the places you work with to see when your hours line up."
        >
          <Button
            label="Add zone"
            icon="add"
            variant="primary"
            onPress={() => navigation.navigate('AddZone')}
          />
          <Button
            label="Retake quiz"
            onPress={() => navigation.navigate('RetakeQuiz', { isFromSettings: false })}
          />
        </ScreenEmptyState>
      ) : (
        <ZoneList
          zones={zones}
          header={
            <ZoneListHeader zones={timelineZones}>
              {hasTimeline && !isSummaryPinned && <View style={layoutStyles.card}>{summary}</View>}
            </ZoneListHeader>
          }
        />
      )}
      {hasTimeline && (
        <TimelinePanel timelineDay={timelineDay}>{isSummaryPinned && summary}</TimelinePanel>
      )}
    </Screen>
  );
}
