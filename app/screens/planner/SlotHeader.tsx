import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, type BadgeProps } from '@/app/components/ui/Badge';
import { Icon } from '@/app/components/ui/Icon';
import { layoutStyles } from '@/app/components/ui/layoutStyles';
import { TimeText } from '@/app/components/ui/TimeText';
import { spacing } from '@/app/constants/theme';

export function getAttendanceBadge(participantCount: number, affectedCount: number): BadgeProps {
  if (affectedCount === 0) return { text: 'Everyone in hours', accent: 'amber' };
  return { text: `${participantCount - affectedCount} of ${participantCount} in hours` };
}

interface SlotHeaderProps {
  times: string;
  badge: BadgeProps;
  hasChevron?: boolean;
}

export function SlotHeader({ times, badge, hasChevron = false }: SlotHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <View style={[layoutStyles.wrappingRow, layoutStyles.fill, styles.content]}>
        <TimeText variant="label" style={layoutStyles.shrink}>
          {times}
        </TimeText>
        <Badge {...badge} />
      </View>
      {hasChevron && <Icon name="chevron-forward" color="secondary" size={14} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    marginBottom: spacing.xs,
  },
  content: { rowGap: spacing.xs },
});
