import { usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { ConfirmationSheet } from '@/app/components/ui/ConfirmationSheet';
import { Screen, ScreenHeader } from '@/app/components/ui/Screen';
import { changeLocation, type ZoneLocation } from '@/app/domain/zoneDraft';
import { useActions } from '@/app/hooks/useAppState';
import type { ScreenProps } from '@/app/navigation/routes';

import { CitySearch } from './CitySearch';
import { ZoneForm } from './ZoneForm';

type Confirmation = 'delete' | 'discard';

export function ZoneFormScreen({ navigation, route }: ScreenProps<'ZoneForm'>): ReactNode {
  // A tap on a second tile during the transition replaces route.params, but not draft.
  const [{ initialDraft, zoneId }] = useState(route.params);
  const { addZone, updateZone, deleteZone } = useActions();
  const [draft, setDraft] = useState(initialDraft);
  const [isSearching, setIsSearching] = useState(false);
  const [confirmation, setConfirmation] = useState<Confirmation | null>(null);
  /** A ref, because the second tap of a double tap can arrive before the next render. */
  const isClosingRef = useRef(false);

  const hasChanges = JSON.stringify(draft) !== JSON.stringify(initialDraft);

  // iOS cannot present the confirmation while it cancels a back swipe.
  useEffect(() => navigation.setOptions({ gestureEnabled: !hasChanges }), [navigation, hasChanges]);

  function openConfirmation(kind: Confirmation): void {
    Keyboard.dismiss();
    setConfirmation(kind);
  }

  usePreventRemove(hasChanges || isSearching, ({ data }) => {
    if (isClosingRef.current) navigation.dispatch(data.action);
    else if (isSearching) setIsSearching(false);
    else openConfirmation('discard');
  });

  function closeForm(commitChanges?: () => void): void {
    if (isClosingRef.current) return;
    isClosingRef.current = true;
    setConfirmation(null);
    commitChanges?.();
    if (commitChanges) navigation.popTo('Dashboard');
    else navigation.goBack();
  }

  function selectLocation(location: ZoneLocation): void {
    setDraft(changeLocation(draft, location));
    setIsSearching(false);
  }

  if (isSearching) {
    return (
      <Screen>
        <ScreenHeader title="Change location" onBack={navigation.goBack} />
        <CitySearch onSelect={selectLocation} />
      </Screen>
    );
  }

  return (
    <Screen>
      <ScreenHeader title={zoneId ? 'Edit zone' : 'Add zone'} onBack={navigation.goBack} />
      <ZoneForm
        draft={draft}
        zoneId={zoneId}
        onChange={(changes) => setDraft((previous) => ({ ...previous, ...changes }))}
        onChangeLocation={() => setIsSearching(true)}
        onSave={() => closeForm(() => (zoneId ? updateZone(zoneId, draft) : addZone(draft)))}
        onDelete={() => openConfirmation('delete')}
      />
      {zoneId !== undefined && (
        <ConfirmationSheet
          isVisible={confirmation === 'delete'}
          icon="trash-outline"
          title={`Delete ${initialDraft.label}?`}
          message="Its clock and working hours are removed from the dashboard."
          confirmLabel="Delete"
          onConfirm={() => closeForm(() => deleteZone(zoneId))}
          onClose={() => setConfirmation(null)}
        />
      )}
      <ConfirmationSheet
        isVisible={confirmation === 'discard'}
        icon="arrow-undo-outline"
        title="Discard changes?"
        message="You haven't saved your changes to this zone."
        cancelLabel="Keep editing"
        confirmLabel="Discard"
        onConfirm={() => closeForm()}
        onClose={() => setConfirmation(null)}
      />
    </Screen>
  );
}
