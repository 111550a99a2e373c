import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, colors, radii } from '@/app/constants/theme';
import type { WorkStatus } from '@/app/domain/workStatus';

import { layoutStyles } from './ui/layoutStyles';
import { Text } from './ui/Text';

const STATUS_COLORS: Record<WorkStatus['kind'], ColorName> = {
  on: 'green',
  startingSoon: 'blue',
  off: 'secondary',
};

interface StatusIndicatorProps {
  kind: WorkStatus['kind'];
  title: string;
  detail?: string;
}

export const StatusIndicator = memo(function StatusIndicator({
  kind,
  title,
  detail = '',
}: StatusIndicatorProps): ReactNode {
  const color = STATUS_COLORS[kind];
  return (
    <View style={styles.container}>
      <View
        style={[styles.dot, { borderColor: colors[color] }, kind === 'on' && styles.filledDot]}
      />
      <Text variant="status" color="secondary" style={layoutStyles.shrink}>
        <Text variant="status" color={color} isBold>
          {title}
        </Text>
        {detail !== '' && ` ${detail}`}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  container: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: 7, height: 7, borderRadius: radii.full, borderWidth: 1 },
  filledDot: { backgroundColor: colors.green },
});
