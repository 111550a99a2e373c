import { type ReactNode, useLayoutEffect } from 'react';

import { Scrubber } from '@/app/components/timeline/Scrubber';
import { BottomPanel } from '@/app/components/ui/BottomPanel';
import type { TimelineDay } from '@/app/domain/timeline';
import { useActions, useAppState } from '@/app/hooks/useAppState';

import { ScrubPanel } from './ScrubPanel';

interface TimelinePanelProps {
  day: TimelineDay;
  children: ReactNode;
}

/** The scrubber is the last child of a bottom-anchored panel, so ScrubPanel does not move it. */
export function TimelinePanel({ day, children }: TimelinePanelProps): ReactNode {
  const cursorMinute = useAppState((state) => state.cursorMinute);
  const { setCursorMinute } = useActions();

  // cursorMinute is relative to one date in one zone.
  useLayoutEffect(
    () => setCursorMinute(null),
    [setCursorMinute, day.deviceTzId, day.range.startUtc],
  );

  return (
    <BottomPanel>
      {cursorMinute !== null && (
        <ScrubPanel day={day} cursorMinute={cursorMinute} onChange={setCursorMinute} />
      )}
      {children}
      <Scrubber day={day} cursorMinute={cursorMinute} onChange={setCursorMinute} />
    </BottomPanel>
  );
}
