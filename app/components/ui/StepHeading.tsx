import type { ReactNode } from 'react';
import { View } from 'react-native';

import { layoutStyles } from './layoutStyles';
import { Text } from './Text';

interface StepHeadingProps {
  step: string;
  title: string;
  description: string;
}

export function StepHeading({ step, title, description }: StepHeadingProps): ReactNode {
  return (
    <View style={layoutStyles.stack}>
      <Text variant="overline" color="amber">
        {step}
      </Text>
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text color="secondary">{description}</Text>
    </View>
  );
}
