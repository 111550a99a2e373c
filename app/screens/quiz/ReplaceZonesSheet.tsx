import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/app/components/ui/Button';
import { Heading } from '@/app/components/ui/Heading';
import { layoutStyles } from '@/app/components/ui/layoutStyles';
import { Sheet, SheetBody, type SheetProps } from '@/app/components/ui/Sheet';
import { Text } from '@/app/components/ui/Text';
import type { Preset } from '@/app/constants/presets';
import { formatCount, formatList } from '@/app/domain/format/text';

interface ReplaceZonesSheetProps extends SheetProps {
  zoneCount: number;
  preset: Preset;
  onReplace: () => void;
  onKeep: () => void;
}

function formatReplacement(zoneCount: number, preset: Preset): string {
  const labels = preset.zones.map((zone) => zone.cityName);
  const result = labels.length > 0 ? `adds ${formatList(labels)}` : 'leaves the dashboard empty';
  if (zoneCount === 0) return `Replacing ${result}.`;
  return `Replacing deletes ${zoneCount === 1 ? 'it' : 'them'} and ${result}.`;
}

export function ReplaceZonesSheet({
  zoneCount,
  preset,
  onReplace,
  onKeep,
  ...sheetProps
}: ReplaceZonesSheetProps): ReactNode {
  const title =
    zoneCount === 0
      ? 'You have no zones yet'
      : `You already have ${formatCount(zoneCount, 'zone')}`;
  return (
    <Sheet {...sheetProps}>
      <SheetBody>
        <Heading>{title}</Heading>
        <Text color="secondary">{formatReplacement(zoneCount, preset)}</Text>
      </SheetBody>
      <View style={layoutStyles.stack}>
        <Button
          label="Replace zones with preset"
          variant={zoneCount === 0 ? 'primary' : 'secondaryDestructive'}
          onPress={onReplace}
        />
        <Button
          label="Keep my zones"
          variant={zoneCount === 0 ? 'secondary' : 'primary'}
          onPress={onKeep}
        />
      </View>
    </Sheet>
  );
}
