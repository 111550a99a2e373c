import type { ReactNode } from 'react';

import { Screen, ScreenHeader } from '@/app/components/ui/Screen';
import { createDraft } from '@/app/domain/zoneDraft';
import { useDefaultHours } from '@/app/hooks/useAppState';
import type { ScreenProps } from '@/app/navigation/routes';

import { CitySearch } from './CitySearch';

export function AddZoneScreen({ navigation }: ScreenProps<'AddZone'>): ReactNode {
  const defaultHours = useDefaultHours();
  return (
    <Screen>
      <ScreenHeader title="Add zone" onBack={navigation.goBack} />
      <CitySearch
        onSelect={(location) =>
          navigation.navigate('ZoneForm', { initialDraft: createDraft(location, defaultHours) })
        }
      />
    </Screen>
  );
}
