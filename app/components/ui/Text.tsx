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
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        isBold && styles.bold,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  bold: { fontFamily: fonts.bold },
});
