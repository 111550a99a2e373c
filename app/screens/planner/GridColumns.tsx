import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layoutStyles } from '@/app/components/ui/layoutStyles';
import { spacing } from '@/app/constants/theme';
import { useScreenLayout } from '@/app/hooks/useScreenLayout';

const DATE_WIDTH = 48;
const TOTAL_WIDTH = 56;

interface GridColumnsProps {
  date?: ReactNode;
  total?: ReactNode;
  children: ReactNode;
}

/** The columns of the week grid. With large text, date and total are above the track. */
export function GridColumns({ date, total, children }: GridColumnsProps): ReactNode {
  const { fontScale, isLargeText } = useScreenLayout();
  if (isLargeText) {
    return (
      <View style={styles.stacked}>
        <View style={layoutStyles.wrappingRow}>
          {date}
          {total}
        </View>
        {children}
      </View>
    );
  }
  return (
    <View style={[layoutStyles.row, styles.columns]}>
      <View style={{ width: DATE_WIDTH * fontScale }}>{date}</View>
      <View style={layoutStyles.fill}>{children}</View>
      <View style={{ width: TOTAL_WIDTH * fontScale }}>{total}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { paddingHorizontal: spacing.sm },
  stacked: { paddingHorizontal: spacing.smd, paddingBottom: spacing.sm },
});
