import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, type BadgeProps } from '@/app/components/ui/Badge';
import { layoutStyles } from '@/app/components/ui/layoutStyles';
import { Text } from '@/app/components/ui/Text';
import { spacing } from '@/app/constants/theme';

export function getAttendanceBadge(participantCount: number, affectedCount: number): BadgeProps {
  if (affectedCount === 0) return { text: 'Everyone in hours', accent: 'amber' };
  return { text: `${participantCount - affectedCount} of ${participantCount} in hours` };
}

export function SlotHeader({ times, badge }: { times: string; badge: BadgeProps }): ReactNode {
  return (
    <View style={[layoutStyles.wrappingRow, styles.header]}>
      <Text variant="label" style={layoutStyles.shrink}>
        {times}
      </Text>
      <Badge {...badge} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: spacing.xs },
});
