import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { type CSSAnimationProperties, useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing, TRANSITION_MS } from '@/app/constants/theme';

import { BottomPanel } from './BottomPanel';
import { layoutStyles } from './layoutStyles';
import { TapGuard } from './TapGuard';

export interface SheetProps {
  isVisible: boolean;
  /** Called for the backdrop, Android's back button and the screen reader's escape gesture. */
  onClose: () => void;
}

const SLIDE_IN = {
  animationName: {
    from: { transform: [{ translateY: spacing.xxl }] },
    to: { transform: [{ translateY: 0 }] },
  },
  animationDuration: TRANSITION_MS,
  animationTimingFunction: 'ease-out',
} satisfies CSSAnimationProperties;

export function Sheet({
  isVisible,
  onClose,
  children,
}: SheetProps & { children: ReactNode }): ReactNode {
  const paddingTop = useSafeAreaInsets().top + spacing.sm;
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.backdrop, { paddingTop }]}>
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View style={[layoutStyles.shrink, !isMotionReduced && SLIDE_IN]}>
          <BottomPanel
            accessibilityViewIsModal
            onAccessibilityEscape={onClose}
            style={styles.panel}
          >
            <View style={styles.content}>{children}</View>
          </BottomPanel>
        </Animated.View>
        <TapGuard />
      </KeyboardAvoidingView>
    </Modal>
  );
}

/** The part of a sheet that scrolls when the sheet is taller than the screen. */
export function SheetBody({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      persistentScrollbar
      contentContainerStyle={layoutStyles.stack}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.backdrop },
  panel: { backgroundColor: colors.raised },
  content: { flexShrink: 1, gap: spacing.md, paddingVertical: spacing.sm },
});
