import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, IconCircle, type IconName } from '@/app/components/ui/Icon';
import { layoutStyles } from '@/app/components/ui/layoutStyles';
import { Section } from '@/app/components/ui/Section';
import { Text } from '@/app/components/ui/Text';
import { Touchable } from '@/app/components/ui/Touchable';
import { type AccentName, colors, spacing } from '@/app/constants/theme';
import { useScreenLayout } from '@/app/hooks/useScreenLayout';

interface SettingsRowProps {
  icon: IconName;
  accent: AccentName;
  title: string;
  description: string;
}

export function SettingsSection({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  return (
    <Section title={title}>
      <View style={[layoutStyles.card, styles.card]}>{children}</View>
    </Section>
  );
}

export function SettingsDivider(): ReactNode {
  return <View style={styles.divider} />;
}

export function SettingsRow({
  icon,
  accent,
  title,
  description,
  children,
}: SettingsRowProps & { children?: ReactNode }): ReactNode {
  const { isLargeText } = useScreenLayout();
  return (
    <View style={styles.row}>
      {!isLargeText && <IconCircle name={icon} accent={accent} />}
      <View style={[layoutStyles.fill, isLargeText && styles.largeText]}>
        <Text isBold color={accent === 'red' ? 'red' : 'text'}>
          {title}
        </Text>
        <Text variant="caption" color="secondary">
          {description}
        </Text>
      </View>
      {children}
    </View>
  );
}

export function SettingsButton({
  onPress,
  ...props
}: SettingsRowProps & { onPress: () => void }): ReactNode {
  return (
    <Touchable label={props.title} accessibilityHint={props.description} onPress={onPress}>
      <SettingsRow {...props}>
        <Icon name="chevron-forward" color="secondary" />
      </SettingsRow>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
  divider: { height: 1, backgroundColor: colors.border },
  largeText: { minWidth: '60%' },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.smd,
    paddingVertical: spacing.smd,
  },
});
