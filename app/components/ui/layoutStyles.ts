import { StyleSheet } from 'react-native';

import { colors, getTint, radii, spacing } from '@/app/constants/theme';

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  /** A row whose children move to further lines when the text is large. */
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  stack: { gap: spacing.sm },
  card: {
    padding: spacing.smd,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { ...getTint('amber'), borderColor: colors.amber },
  scrollContent: { paddingHorizontal: spacing.md, paddingBottom: spacing.md, gap: spacing.md },
});
