import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/app/components/ui/Icon';
import { layoutStyles } from '@/app/components/ui/layoutStyles';
import { Text } from '@/app/components/ui/Text';
import { Touchable } from '@/app/components/ui/Touchable';
import { PRESETS } from '@/app/constants/presets';
import { spacing } from '@/app/constants/theme';
import type { PresetId } from '@/app/domain/settings';

interface PresetOptionsProps {
  selectedId: PresetId;
  onSelect: (presetId: PresetId) => void;
}

export function PresetOptions({ selectedId, onSelect }: PresetOptionsProps): ReactNode {
  return (
    <View role="radiogroup" aria-label="Preset" style={layoutStyles.stack}>
      {Object.values(PRESETS).map(({ id, name, zones }) => {
        const isSelected = id === selectedId;
        const description = zones.map((zone) => zone.cityName).join(' · ') || 'Add your own places';
        return (
          <Touchable
            key={id}
            role="radio"
            label={name}
            accessibilityHint={description}
            aria-checked={isSelected}
            onPress={() => onSelect(id)}
            style={[
              layoutStyles.card,
              layoutStyles.row,
              styles.option,
              isSelected && layoutStyles.selected,
            ]}
          >
            <View style={styles.text}>
              <Text variant="label">{name}</Text>
              <Text variant="caption" color="secondary">
                {description}
              </Text>
            </View>
            <Icon
              name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
              color={isSelected ? 'amber' : 'secondary'}
              size={22}
            />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  option: { padding: spacing.md },
  text: { flex: 1, gap: spacing.xxs },
});
