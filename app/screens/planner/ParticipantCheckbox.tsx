import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';

import { Touchable } from '@/app/components/ui/Touchable';
import type { Participant } from '@/app/domain/participant';

import type { ParticipantSelection } from './useParticipants';

interface ParticipantCheckboxProps extends Pick<ViewProps, 'children' | 'style' | 'testID'> {
  participant: Participant;
  selection: ParticipantSelection;
}

export function ParticipantCheckbox({
  participant,
  selection,
  ...props
}: ParticipantCheckboxProps): ReactNode {
  const isSelected = !selection.excludedIds.has(participant.id);
  return (
    <Touchable
      role="checkbox"
      label={participant.label}
      aria-checked={isSelected}
      onPress={() => selection.setSelected([participant], !isSelected)}
      {...props}
    />
  );
}
