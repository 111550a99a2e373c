import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '@/app/constants/theme';

import { IconButton } from './Button';
import { Heading } from './Heading';
import { layoutStyles } from './layoutStyles';

interface ScreenProps {
  children: ReactNode;
  /** True if the last child is a BottomPanel, which applies the bottom inset itself. */
  hasBottomPanel?: boolean;
}

/** Keeps children inside the safe area and above the keyboard. */
export function Screen({ children, hasBottomPanel = false }: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const padding = {
    paddingTop: insets.top,
    paddingBottom: hasBottomPanel ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    // The keyboard covers the bottom inset, so the offset subtracts it.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-padding.paddingBottom}
      style={styles.screen}
    >
      <View style={[layoutStyles.fill, padding]}>{children}</View>
    </KeyboardAvoidingView>
  );
}

interface ScreenHeaderProps {
  title: string;
  onBack: () => void;
  children?: ReactNode;
}

export function ScreenHeader({ title, onBack, children }: ScreenHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <IconButton label="Back" icon="chevron-back" onPress={onBack} />
      <Heading style={layoutStyles.fill}>{title}</Heading>
      {children}
    </View>
  );
}

/** Holds the screen's main action below its scrolling content. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.footer}>{children}</View>;
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.smd,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.smd,
  },
  footer: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});
