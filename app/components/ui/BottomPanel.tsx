import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, spacing } from '@/app/constants/theme';

/** A surface attached to the bottom edge of the screen. */
export function BottomPanel({ style, ...props }: ViewProps): ReactNode {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.sm);
  return <View style={[styles.panel, { paddingBottom }, style]} {...props} />;
}

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    gap: spacing.sm,
    paddingTop: spacing.smd,
    paddingHorizontal: spacing.md - 1,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
});
