import { useMemo } from 'react';

import { createDeviceParticipant, type Participant } from '@/app/domain/participant';
import { useActions, useDefaultHours, useSetting } from '@/app/hooks/useAppState';
import { useAvailableZones } from '@/app/hooks/useAvailableZones';
import { useDeviceTzId } from '@/app/hooks/useClock';

export interface ParticipantSelection {
  /** "Me", followed by the available zones. */
  participants: Participant[];
  selectedParticipants: Participant[];
  excludedIds: Set<string>;
  setSelected: (participants: Participant[], isSelected: boolean) => void;
}

export function useParticipants(): ParticipantSelection {
  const { updateSettings } = useActions();
  const zones = useAvailableZones();
  const deviceTzId = useDeviceTzId();
  const defaultHours = useDefaultHours();
  const storedExcludedIds = useSetting('plannerExcludedIds');

  return useMemo(() => {
    const participants = [createDeviceParticipant(deviceTzId, defaultHours), ...zones];
    const excludedIds = new Set(storedExcludedIds);

    function setSelected(changedParticipants: Participant[], isSelected: boolean): void {
      const nextExcludedIds = new Set(excludedIds);
      for (const { id } of changedParticipants) {
        if (isSelected) nextExcludedIds.delete(id);
        else nextExcludedIds.add(id);
      }
      updateSettings({ plannerExcludedIds: [...nextExcludedIds] });
    }

    const selectedParticipants = participants.filter(({ id }) => !excludedIds.has(id));
    return { participants, selectedParticipants, excludedIds, setSelected };
  }, [zones, deviceTzId, defaultHours, storedExcludedIds, updateSettings]);
}
