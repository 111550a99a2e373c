import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/app/components/ui/Button';
import { layoutStyles } from '@/app/components/ui/layoutStyles';

interface PagerProps {
  unit: 'week' | 'month';
  hasPrevious: boolean;
  onStep: (direction: 1 | -1) => void;
  children: ReactNode;
}

export function Pager({ unit, hasPrevious, onStep, children }: PagerProps): ReactNode {
  return (
    <View style={styles.pager}>
      <IconButton
        label={`Previous ${unit}`}
        icon="chevron-back"
        variant="plain"
        disabled={!hasPrevious}
        onPress={() => onStep(-1)}
      />
      <View style={layoutStyles.fill}>{children}</View>
      <IconButton
        label={`Next ${unit}`}
        icon="chevron-forward"
        variant="plain"
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center' },
});
