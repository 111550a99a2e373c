import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/app/hooks/useAnnouncement';

import { Icon } from './Icon';
import { layoutStyles } from './layoutStyles';
import { Text } from './Text';

interface FieldMessageProps {
  message: string;
  severity?: 'error' | 'warning';
}

export function FieldMessage({ message, severity = 'error' }: FieldMessageProps): ReactNode {
  const isError = severity === 'error';
  const color = isError ? 'red' : 'blue';
  useAnnouncement(message);
  return (
    <View accessible role="alert" aria-label={message} style={layoutStyles.row}>
      <Icon name={isError ? 'alert-circle' : 'information-circle'} color={color} size={16} />
      <Text variant="caption" color={color} style={layoutStyles.fill}>
        {message}
      </Text>
    </View>
  );
}
