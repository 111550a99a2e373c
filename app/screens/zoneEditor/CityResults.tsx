import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, type ReactNode, useEffect, useMemo, useRef } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { EmptyState } from '@/app/components/ui/EmptyState';
import { FIXED_SCROLL_POSITION } from '@/app/components/ui/RowList';
import { Text } from '@/app/components/ui/Text';
import { spacing } from '@/app/constants/theme';
import type { City } from '@/app/domain/search/city';
import { MAX_QUERY_LENGTH, searchCities } from '@/app/domain/search/searchCities';
import { suggestCities } from '@/app/domain/search/suggestCities';
import { getCityLocation, type ZoneLocation } from '@/app/domain/zoneDraft';
import { useAnnouncement } from '@/app/hooks/useAnnouncement';
import { useCurrentMinute, useDeviceTzId } from '@/app/hooks/useClock';

import { CityRow } from './CityRow';

/** About one row. Every keystroke renders all mounted rows. */
const DRAW_DISTANCE = 60;

interface CityResultsProps {
  query: string;
  onSelect: (location: ZoneLocation) => void;
}

export const CityResults = memo(function CityResults({
  query,
  onSelect,
}: CityResultsProps): ReactNode {
  const now = useCurrentMinute();
  const deviceTzId = useDeviceTzId();
  const listRef = useRef<FlashListRef<City>>(null);
  const cities = useMemo(
    () => (query === '' ? suggestCities(deviceTzId) : searchCities(query, now)),
    [query, deviceTzId, now],
  );

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [query]);

  const emptyTitle =
    query.length > MAX_QUERY_LENGTH
      ? `Too long — use ${MAX_QUERY_LENGTH} characters or fewer.`
      : 'No match — try a country or region.';
  useAnnouncement(cities.length === 0 ? emptyTitle : null);

  function selectCity(city: City): void {
    Keyboard.dismiss();
    onSelect(getCityLocation(city));
  }

  return (
    <FlashList
      ref={listRef}
      data={cities}
      keyExtractor={(city) => city.id}
      renderItem={({ item }) => (
        <CityRow city={item} query={query} now={now} onPress={() => selectCity(item)} />
      )}
      ListHeaderComponent={
        query === '' ? (
          <Text role="heading" variant="overline" color="secondary" style={styles.heading}>
            SUGGESTED
          </Text>
        ) : null
      }
      ListEmptyComponent={
        <EmptyState
          icon="search"
          title={emptyTitle}
          message="Timezones work too: EST, UTC+5:30 or Europe/Lisbon."
        />
      }
      drawDistance={DRAW_DISTANCE}
      keyboardShouldPersistTaps="handled"
      indicatorStyle="white"
      maintainVisibleContentPosition={FIXED_SCROLL_POSITION}
    />
  );
});

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.md, paddingTop: spacing.smd },
});
