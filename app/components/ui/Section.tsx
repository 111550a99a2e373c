import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layoutStyles } from './layoutStyles';
import { Text } from './Text';

interface SectionProps {
  title: string;
  /** A control at the end of the title line. */
  accessory?: ReactNode;
  children: ReactNode;
}

export function Section({ title, accessory, children }: SectionProps): ReactNode {
  return (
    <View style={layoutStyles.stack}>
      <View style={layoutStyles.wrappingRow}>
        <Text role="heading" variant="overline" color="secondary" style={styles.title}>
          {title}
        </Text>
        {accessory}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { flexShrink: 1, textTransform: 'uppercase' },
});
