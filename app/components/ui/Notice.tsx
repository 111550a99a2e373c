import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type AccentName, getTint, radii, spacing, TOUCH_TARGET_SIZE } from '@/app/constants/theme';
import { useAnnouncement } from '@/app/hooks/useAnnouncement';
import { useScreenLayout } from '@/app/hooks/useScreenLayout';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TimeText } from './TimeText';
import { Touchable } from './Touchable';

interface NoticeProps {
  message: string;
  icon: IconName;
  accent: AccentName;
  action?: { label: string; onPress: () => void };
}

export function Notice({ message, icon, accent, action }: NoticeProps): ReactNode {
  const { isLargeText } = useScreenLayout();
  useAnnouncement(useIsFocused() ? message : null);
  return (
    <View testID="notice" style={[styles.notice, getTint(accent)]}>
      {!isLargeText && <Icon name={icon} color={accent} />}
      <TimeText role="alert" variant="caption" style={styles.message}>
        {message}
      </TimeText>
      {action && (
        <Touchable label={action.label} onPress={action.onPress} style={styles.action}>
          <Text variant="caption" color={accent} isBold>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.smd,
    borderRadius: radii.md,
    borderWidth: 1,
  },
  message: { flex: 1, paddingVertical: spacing.smd },
  action: {
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
