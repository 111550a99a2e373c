import { type ReactNode, useCallback } from 'react';
import { View } from 'react-native';

import type { WorkingHours } from '@/app/domain/shifts';

import { layoutStyles } from '../ui/layoutStyles';
import { ShiftBar } from './ShiftBar';
import { TimeWheel } from './TimeWheel';

interface WorkingHoursPickerProps {
  hours: WorkingHours;
  /** Receives only the changed field, because both wheels can scroll at once. */
  onChange: (change: Partial<WorkingHours>) => void;
}

export function WorkingHoursPicker({ hours, onChange }: WorkingHoursPickerProps): ReactNode {
  const changeStart = useCallback((workStart: number) => onChange({ workStart }), [onChange]);
  const changeEnd = useCallback((workEnd: number) => onChange({ workEnd }), [onChange]);
  return (
    <View>
      <View style={layoutStyles.row}>
        <TimeWheel label="Start" value={hours.workStart} onChange={changeStart} />
        <TimeWheel label="End" value={hours.workEnd} onChange={changeEnd} />
      </View>
      <ShiftBar hours={hours} />
    </View>
  );
}
