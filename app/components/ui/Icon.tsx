import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type AccentName, type ColorName, colors, getTint, radii } from '@/app/constants/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

export function Icon({ name, color = 'text', size = 20 }: IconProps): ReactNode {
  return <Ionicons aria-hidden name={name} color={colors[color]} size={size} />;
}

export function IconCircle({ name, accent }: { name: IconName; accent: AccentName }): ReactNode {
  return (
    <View style={[styles.circle, getTint(accent)]}>
      <Icon name={name} color={accent} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 40,
    height: 40,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
