import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { type ColorName, colors, radii, spacing, TOUCH_TARGET_SIZE } from '@/app/constants/theme';

import { Icon, type IconName } from './Icon';
import { layoutStyles } from './layoutStyles';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { fill: 'amber', border: 'amber', content: 'onAccent' },
  secondary: { fill: 'border', border: 'border', content: 'text' },
  destructive: { fill: 'red', border: 'red', content: 'onAccent' },
  secondaryDestructive: { fill: 'control', border: 'border', content: 'red' },
  plain: { fill: 'transparent', border: 'transparent', content: 'secondary' },
} satisfies Record<string, Record<'fill' | 'border' | 'content', ColorName>>;

type ButtonVariant = keyof typeof VARIANTS;

interface CommonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  disabled?: boolean;
}

interface ButtonProps extends CommonProps {
  icon?: IconName;
  isCompact?: boolean;
  accessibilityHint?: string;
  style?: StyleProp<ViewStyle>;
}

function getVariantStyle(variant: ButtonVariant): ViewStyle {
  const { fill, border } = VARIANTS[variant];
  return { backgroundColor: colors[fill], borderColor: colors[border] };
}

export function Button({
  variant = 'secondary',
  icon,
  isCompact = false,
  style,
  ...props
}: ButtonProps): ReactNode {
  const color = VARIANTS[variant].content;
  return (
    <Touchable
      style={[
        styles.button,
        isCompact ? styles.compact : styles.regular,
        getVariantStyle(variant),
        style,
      ]}
      {...props}
    >
      {icon && <Icon name={icon} color={color} />}
      <Text
        variant={isCompact ? 'body' : 'input'}
        color={color}
        isBold
        align="center"
        style={layoutStyles.shrink}
      >
        {props.label}
      </Text>
    </Touchable>
  );
}

export function IconButton({
  variant = 'secondary',
  icon,
  ...props
}: CommonProps & { icon: IconName }): ReactNode {
  return (
    <Touchable style={[styles.button, getVariantStyle(variant)]} {...props}>
      <Icon name={icon} color={VARIANTS[variant].content} />
    </Touchable>
  );
}

/** Lays out buttons side by side, and on separate lines when their labels do not fit. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

/** The share of a ButtonRow that a button takes. */
export const buttonWidths = StyleSheet.create({
  narrow: { flexGrow: 1 },
  half: { flexGrow: 1, minWidth: '48%' },
  wide: { flexGrow: 5 },
});

const styles = StyleSheet.create({
  button: {
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radii.md,
    borderWidth: 1,
  },
  regular: {
    minHeight: 52,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.lg,
  },
  compact: { paddingHorizontal: 10 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
