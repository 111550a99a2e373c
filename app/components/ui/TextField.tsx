import { type ReactNode, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { colors, radii, spacing, typography } from '@/app/constants/theme';

const FIELD_HEIGHT = 50;

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  /** The accessible name. */
  label: string;
  hasError?: boolean;
  prefix?: ReactNode;
  suffix?: ReactNode;
  onFocusChange?: (isFocused: boolean) => void;
}

export function TextField({
  label,
  hasError = false,
  prefix,
  suffix,
  onFocusChange,
  ...props
}: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);

  function handleFocusChange(hasFocus: boolean): void {
    setIsFocused(hasFocus);
    onFocusChange?.(hasFocus);
  }

  return (
    <View style={[fieldStyles.frame, isFocused && fieldStyles.focused, hasError && styles.error]}>
      {prefix}
      <TextInput
        aria-label={label}
        autoCorrect={false}
        autoComplete="off"
        spellCheck={false}
        keyboardAppearance="dark"
        selectionColor={colors.amber}
        placeholderTextColor={colors.secondary}
        onFocus={() => handleFocusChange(true)}
        onBlur={() => handleFocusChange(false)}
        style={styles.input}
        {...props}
      />
      {suffix}
    </View>
  );
}

export const fieldStyles = StyleSheet.create({
  frame: {
    minHeight: FIELD_HEIGHT + 2,
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.smd,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.raised,
  },
  focused: { borderColor: colors.amber },
});

const styles = StyleSheet.create({
  error: { borderColor: colors.red },
  // No lineHeight: on iOS it moves the text of a single-line input off center.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: FIELD_HEIGHT,
    padding: 0,
    color: colors.text,
    fontFamily: typography.input.fontFamily,
    fontSize: typography.input.fontSize,
  },
});
