import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '@/app/constants/theme';
import { useScreenLayout } from '@/app/hooks/useScreenLayout';

import { Heading } from './Heading';
import { IconCircle, type IconName } from './Icon';
import { Text } from './Text';

interface MessageProps {
  title: string;
  message: string;
  /** The buttons that resolve the state. */
  children?: ReactNode;
}

/** Replaces the content of a whole screen. */
export function ScreenEmptyState({
  illustration,
  title,
  message,
  children,
}: MessageProps & { illustration: ReactNode }): ReactNode {
  const { isShort } = useScreenLayout();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={[styles.container, styles.screen]}
    >
      {!isShort && <View style={styles.illustration}>{illustration}</View>}
      <Heading variant="title" align="center">
        {title}
      </Heading>
      <Text color="secondary" align="center">
        {message}
      </Text>
      <View style={styles.screenActions}>{children}</View>
    </ScrollView>
  );
}

/** Replaces the content of a list or a card. */
export function EmptyState({
  icon,
  title,
  message,
  children,
}: MessageProps & { icon: IconName }): ReactNode {
  return (
    <View style={styles.container}>
      <IconCircle name={icon} accent="blue" />
      <Text isBold align="center">
        {title}
      </Text>
      <Text variant="caption" color="secondary" align="center">
        {message}
      </Text>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.sm, padding: spacing.md },
  screen: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xxl,
  },
  illustration: { marginBottom: spacing.smd },
  actions: { marginTop: spacing.sm },
  screenActions: { alignSelf: 'stretch', gap: spacing.sm, marginTop: spacing.md },
});
