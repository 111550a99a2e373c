import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { layoutStyles } from '@/app/components/ui/layoutStyles';
import { Section } from '@/app/components/ui/Section';
import { Text } from '@/app/components/ui/Text';
import { fieldStyles } from '@/app/components/ui/TextField';
import { Touchable } from '@/app/components/ui/Touchable';
import { spacing } from '@/app/constants/theme';
import { getCountryName } from '@/app/domain/search/catalog';

interface LocationFieldProps {
  cityName: string;
  countryCode: string;
  onPress: () => void;
}

export function LocationField({ cityName, countryCode, onPress }: LocationFieldProps): ReactNode {
  const country = getCountryName(countryCode);
  const location = ['', cityName].includes(country) ? cityName : `${cityName}, ${country}`;
  return (
    <Section title="Location">
      <Touchable
        label="Change location"
        accessibilityHint={`Currently ${location}`}
        onPress={onPress}
        style={[fieldStyles.frame, layoutStyles.wrappingRow, styles.field]}
      >
        <Text style={layoutStyles.shrink}>{location}</Text>
        <Text variant="caption" color="amber" isBold>
          Change location
        </Text>
      </Touchable>
    </Section>
  );
}

const styles = StyleSheet.create({
  field: { alignContent: 'center', paddingVertical: spacing.sm },
});
