import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/app/components/ui/Button';
import { colors, radii, spacing, TOUCH_TARGET_SIZE } from '@/app/constants/theme';

interface QuizProgressProps {
  stepIndex: number;
  stepCount: number;
  onCancel?: () => void;
}

export function QuizProgress({ stepIndex, stepCount, onCancel }: QuizProgressProps): ReactNode {
  return (
    <View style={styles.container}>
      {Array.from({ length: stepCount }, (_, index) => (
        <View key={index} style={[styles.segment, index <= stepIndex && styles.activeSegment]} />
      ))}
      {onCancel && (
        <Button
          label="Cancel"
          variant="plain"
          isCompact
          onPress={onCancel}
          style={styles.cancelButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.md,
  },
  segment: {
    flex: 1,
    height: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.control,
  },
  activeSegment: { backgroundColor: colors.amber },
  cancelButton: { paddingRight: 0 },
});
