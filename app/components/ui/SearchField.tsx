import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/app/constants/theme';
import { useScreenLayout } from '@/app/hooks/useScreenLayout';

import { IconButton } from './Button';
import { Text } from './Text';
import { TextField } from './TextField';

interface SearchFieldProps {
  label: string;
  placeholder: string;
  value: string;
  onChangeText: (value: string) => void;
  autoFocus?: boolean;
  testID?: string;
}

export function SearchField({ placeholder, ...props }: SearchFieldProps): ReactNode {
  const { isLargeText } = useScreenLayout();
  return (
    <TextField
      placeholder={isLargeText ? 'Search' : placeholder}
      autoCapitalize="none"
      returnKeyType="search"
      prefix={
        <Text aria-hidden variant="input" color="amber" isBold>
          {'>'}
        </Text>
      }
      suffix={
        props.value !== '' && (
          <View style={styles.clearButton}>
            <IconButton
              label="Clear"
              icon="close-circle"
              variant="plain"
              onPress={() => props.onChangeText('')}
            />
          </View>
        )
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  clearButton: { marginRight: -spacing.sm },
});
