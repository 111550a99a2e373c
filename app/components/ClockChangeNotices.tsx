import type { ReactNode } from 'react';

import type { ClockChange } from '@/app/domain/planner/clockChanges';
import { formatClockChange } from '@/app/domain/format/clockChange';

import { Notice } from './ui/Notice';

export function ClockChangeNotices({ changes }: { changes: ClockChange[] }): ReactNode {
  return changes.map((change) => (
    <Notice
      key={change.key}
      icon="swap-horizontal"
      accent="blue"
      message={formatClockChange(change)}
    />
  ));
}
