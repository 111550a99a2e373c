import { type ReactNode, useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SearchField } from '@/app/components/ui/SearchField';
import { spacing } from '@/app/constants/theme';
import type { ZoneLocation } from '@/app/domain/zoneDraft';

import { CityResults } from './CityResults';

export function CitySearch({
  onSelect,
}: {
  onSelect: (location: ZoneLocation) => void;
}): ReactNode {
  const [query, setQuery] = useState('');
  // Typing does not wait for the results to render.
  const deferredQuery = useDeferredValue(query.trim());
  return (
    <>
      <View style={styles.field}>
        <SearchField
          label="Search for a city"
          placeholder="City, country or UTC+2"
          testID="city-search-input"
          autoFocus
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <CityResults query={deferredQuery} onSelect={onSelect} />
    </>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.md, paddingBottom: spacing.xs },
});
