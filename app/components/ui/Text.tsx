import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';

import { type ColorName, colors, fonts, type TextVariant, typography } from '@/app/constants/theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isBold?: boolean;
  /** Always explicit, so that a right-to-left label keeps its column. */
  align?: 'left' | 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  isBold = false,
  align = 'left',
  style,
  ...props
}: TextProps): ReactNode {
  return (
    <NativeText
      style={[styles[variant], colorStyles[color], styles[align], isBold && styles.bold, style]}
      {...props}
    />
  );
}

const colorStyles = StyleSheet.create(
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);

const styles = StyleSheet.create({
  ...typography,
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  bold: { fontFamily: fonts.bold },
});
