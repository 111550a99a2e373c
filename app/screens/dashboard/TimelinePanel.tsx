import { type ReactNode, useLayoutEffect } from 'react';

import { Scrubber } from '@/app/components/timeline/Scrubber';
import { BottomPanel } from '@/app/components/ui/BottomPanel';
import type { TimelineDay } from '@/app/domain/timeline';
import { useActions, useAppState } from '@/app/hooks/useAppState';

import { ScrubPanel } from './ScrubPanel';

interface TimelinePanelProps {
  timelineDay: TimelineDay;
  children: ReactNode;
}

/** The scrubber is the last child of a bottom-anchored panel, so ScrubPanel does not move it. */
export function TimelinePanel({ timelineDay, children }: TimelinePanelProps): ReactNode {
  const cursorMinute = useAppState((state) => state.cursorMinute);
  const { setCursorMinute } = useActions();

  // cursorMinute is relative to one date in one zone, and ScrubPanel would cover an added tile.
  useLayoutEffect(
    () => setCursorMinute(null),
    [
      setCursorMinute,
      timelineDay.deviceTzId,
      timelineDay.range.startUtc,
      timelineDay.participants.length,
    ],
  );

  return (
    <BottomPanel>
      {cursorMinute !== null && (
        <ScrubPanel
          timelineDay={timelineDay}
          cursorMinute={cursorMinute}
          onChange={setCursorMinute}
        />
      )}
      {children}
      <Scrubber timelineDay={timelineDay} cursorMinute={cursorMinute} onChange={setCursorMinute} />
    </BottomPanel>
  );
}
