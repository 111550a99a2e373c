import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Heading } from './Heading';
import { layoutStyles } from './layoutStyles';
import { Text } from './Text';
import { TimeText } from './TimeText';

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
      <Heading variant="title">{title}</Heading>
      <TimeText color="secondary">{description}</TimeText>
    </View>
  );
}
