import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { type AccentName, colors, getTint, radii } from '@/app/constants/theme';

import { Text } from './Text';

export interface BadgeProps {
  text: string;
  accent?: AccentName;
  style?: StyleProp<ViewStyle>;
}

export function Badge({ text, accent, style }: BadgeProps): ReactNode {
  return (
    <View style={[styles.badge, accent && getTint(accent), style]}>
      <Text
        variant="status"
        color={accent ?? 'secondary'}
        isBold={accent !== undefined}
        align="center"
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: radii.sm,
    backgroundColor: colors.raised,
  },
});
