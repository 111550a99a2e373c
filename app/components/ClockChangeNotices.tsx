import type { ReactNode } from 'react';

import type { ClockChange } from '@/app/domain/planner/clockChanges';
import { formatClockChange, type Tense } from '@/app/domain/format/clockChange';

import { Notice } from './ui/Notice';

export function ClockChangeNotices({
  changes,
  tense,
}: {
  changes: ClockChange[];
  tense?: Tense;
}): ReactNode {
  return changes.map((change) => (
    <Notice
      key={change.key}
      icon="swap-horizontal"
      accent="blue"
      message={formatClockChange(change, tense)}
    />
  ));
}
