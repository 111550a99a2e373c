import { type ReactNode, useCallback, useDeferredValue, useMemo, useState } from 'react';
import { ScrollView } from 'react-native';

import { CursorControls } from '@/app/components/timeline/CursorControls';
import { Scrubber } from '@/app/components/timeline/Scrubber';
import { BottomPanel } from '@/app/components/ui/BottomPanel';
import { layoutStyles } from '@/app/components/ui/layoutStyles';
import { Notice } from '@/app/components/ui/Notice';
import { Screen, ScreenHeader } from '@/app/components/ui/Screen';
import { formatShortDate } from '@/app/domain/format/date';
import { formatCompactDuration } from '@/app/domain/format/duration';
import { MS_PER_MINUTE } from '@/app/domain/time/units';
import { getZoneDay } from '@/app/domain/time/wallTime';
import { getCursorInstant, getCursorMinute } from '@/app/domain/timeline';
import { useSetting } from '@/app/hooks/useAppState';
import { useCurrentMinute, useDeviceTzId } from '@/app/hooks/useClock';
import { useScreenLayout } from '@/app/hooks/useScreenLayout';
import { useTimelineDay } from '@/app/hooks/useTimelineDay';
import type { ScreenProps } from '@/app/navigation/routes';

import { MeetingTimesText } from './MeetingTimesText';
import { SlotParticipants } from './SlotParticipants';
import { useParticipants } from './useParticipants';
import { WeeklyRepeat } from './WeeklyRepeat';

export function SlotDetailScreen({ navigation, route }: ScreenProps<'SlotDetail'>): ReactNode {
  const now = useCurrentMinute();
  const durationMinutes = useSetting('plannerDurationMinutes');
  const participants = useParticipants().selectedParticipants;
  const { isShort } = useScreenLayout();
  const [startUtc, setStartUtc] = useState(route.params.startUtc);
  const epochDay = getZoneDay(useDeviceTzId(), startUtc);
  const timelineDay = useTimelineDay(participants, epochDay);

  // The cursor moves before the details are recomputed.
  const deferredStartUtc = useDeferredValue(startUtc);
  const slot = useMemo(
    () => ({
      startUtc: deferredStartUtc,
      endUtc: deferredStartUtc + durationMinutes * MS_PER_MINUTE,
    }),
    [deferredStartUtc, durationMinutes],
  );

  const cursorMinute = getCursorMinute(timelineDay.range, startUtc);
  const moveCursor = useCallback(
    (minute: number) => setStartUtc(getCursorInstant(timelineDay.range, minute)),
    [timelineDay.range],
  );
  const controls = (
    <CursorControls
      timelineDay={timelineDay}
      cursorMinute={cursorMinute}
      onChange={moveCursor}
      caption={`Start of a ${formatCompactDuration(durationMinutes)} call`}
    />
  );

  return (
    <Screen hasBottomPanel>
      <ScreenHeader title={formatShortDate(epochDay)} onBack={navigation.goBack} />
      <ScrollView style={layoutStyles.fill} contentContainerStyle={layoutStyles.scrollContent}>
        {isShort && controls}
        <SlotParticipants slot={slot} participants={participants} />
        {startUtc < now && (
          <Notice icon="time-outline" accent="blue" message="This time has already passed." />
        )}
        <MeetingTimesText slot={slot} participants={participants} />
        <WeeklyRepeat slot={slot} participants={participants} />
      </ScrollView>
      <BottomPanel>
        {!isShort && controls}
        <Scrubber
          timelineDay={timelineDay}
          cursorMinute={cursorMinute}
          onChange={moveCursor}
          durationMinutes={durationMinutes}
        />
      </BottomPanel>
    </Screen>
  );
}
