import { type ReactNode, useCallback, useState } from 'react';

import type { WorkingHours } from '@/app/domain/shifts';

import { Button } from '../ui/Button';
import { Heading } from '../ui/Heading';
import { Sheet, SheetBody } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { WorkingHoursPicker } from './WorkingHoursPicker';

interface WorkingHoursSheetProps {
  isVisible: boolean;
  title: string;
  subtitle: string;
  hours: WorkingHours;
  /** Receives the selected hours, however the sheet is closed. */
  onClose: (hours: WorkingHours) => void;
}

export function WorkingHoursSheet({
  isVisible,
  title,
  subtitle,
  hours,
  onClose,
}: WorkingHoursSheetProps): ReactNode {
  const [changes, setChanges] = useState<Partial<WorkingHours>>({});
  const selectedHours = { workStart: hours.workStart, workEnd: hours.workEnd, ...changes };

  const handleChange = useCallback(
    (change: Partial<WorkingHours>) => {
      // A wheel can still be decelerating during the closing animation.
      if (isVisible) setChanges((previous) => ({ ...previous, ...change }));
    },
    [isVisible],
  );

  function handleClose(): void {
    setChanges({});
    onClose(selectedHours);
  }

  return (
    <Sheet isVisible={isVisible} onClose={handleClose}>
      <SheetBody>
        <Heading>{title}</Heading>
        <Text variant="caption" color="secondary">
          {subtitle}
        </Text>
        <WorkingHoursPicker hours={selectedHours} onChange={handleChange} />
      </SheetBody>
      <Button label="Done" variant="primary" onPress={handleClose} />
    </Sheet>
  );
}
