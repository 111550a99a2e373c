import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, type BadgeProps } from '@/app/components/ui/Badge';
import { layoutStyles } from '@/app/components/ui/layoutStyles';
import { TimeText } from '@/app/components/ui/TimeText';
import { spacing } from '@/app/constants/theme';

export function getAttendanceBadge(participantCount: number, affectedCount: number): BadgeProps {
  if (affectedCount === 0) return { text: 'Everyone in hours', accent: 'amber' };
  return { text: `${participantCount - affectedCount} of ${participantCount} in hours` };
}

export function SlotHeader({ times, badge }: { times: string; badge: BadgeProps }): ReactNode {
  return (
    <View style={[layoutStyles.wrappingRow, styles.header]}>
      <TimeText variant="label" style={layoutStyles.shrink}>
        {times}
      </TimeText>
      <Badge {...badge} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: spacing.xs },
});
