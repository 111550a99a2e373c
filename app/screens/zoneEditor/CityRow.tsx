import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, View } from 'react-native';

import { layoutStyles } from '@/app/components/ui/layoutStyles';
import { Text } from '@/app/components/ui/Text';
import { Touchable } from '@/app/components/ui/Touchable';
import { colors, spacing } from '@/app/constants/theme';
import { formatUtcOffset } from '@/app/domain/format/duration';
import { formatZoneTime } from '@/app/domain/format/time';
import { getCountryName } from '@/app/domain/search/catalog';
import type { City } from '@/app/domain/search/city';
import { getMatchedPrefixLength } from '@/app/domain/search/highlight';
import { getUtcOffsetMinutes, isTimeZoneAvailable } from '@/app/domain/time/utcOffset';
import { useSetting } from '@/app/hooks/useAppState';
import { useScreenLayout } from '@/app/hooks/useScreenLayout';

interface CityRowProps {
  city: City;
  query: string;
  now: number;
  onPress: () => void;
}

function HighlightedText({ text, query }: { text: string; query: string }): ReactNode {
  const prefixLength = getMatchedPrefixLength(text, query);
  if (prefixLength === 0) return text;
  return (
    <>
      <NativeText style={styles.match}>{text.slice(0, prefixLength)}</NativeText>
      {text.slice(prefixLength)}
    </>
  );
}

export function CityRow({ city, query, now, onPress }: CityRowProps): ReactNode {
  const clockFormat = useSetting('clockFormat');
  const { isLargeText } = useScreenLayout();
  const country = getCountryName(city.countryCode);
  const region = [city.name, country].includes(city.region) ? '' : city.region;
  const areaQuery = getMatchedPrefixLength(city.name, query) > 0 ? '' : query;
  const isAvailable = isTimeZoneAvailable(city.tzId);
  const time = isAvailable ? formatZoneTime(city.tzId, now, clockFormat) : '--:--';
  const offset = isAvailable ? formatUtcOffset(getUtcOffsetMinutes(city.tzId, now)) : 'Unavailable';

  return (
    <Touchable
      testID="city-result"
      label={[city.name, region, country, time, offset].filter(Boolean).join(', ')}
      onPress={onPress}
      style={[styles.row, !isLargeText && layoutStyles.row]}
    >
      <View style={!isLargeText && layoutStyles.fill}>
        <Text variant="input" isBold>
          <HighlightedText text={city.name} query={query} />
        </Text>
        <Text variant="caption" color="secondary">
          <HighlightedText text={region} query={areaQuery} />
          {region !== '' && country !== '' && ', '}
          <HighlightedText text={country} query={areaQuery} />
        </Text>
      </View>
      <View style={isLargeText ? layoutStyles.wrappingRow : styles.time}>
        <Text variant="input" isBold>
          {time}
        </Text>
        <Text variant="caption" color="secondary">
          {offset}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    marginHorizontal: spacing.md,
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderColor: colors.raised,
  },
  time: { alignItems: 'flex-end' },
  match: { color: colors.amber },
});
