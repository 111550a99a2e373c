import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { layoutStyles } from '@/app/components/ui/layoutStyles';
import { StepHeading } from '@/app/components/ui/StepHeading';
import { padTwoDigits } from '@/app/domain/format/time';
import { useScreenLayout } from '@/app/hooks/useScreenLayout';

import { ClocksIllustration, LabelIllustration, TimelineIllustration } from './illustrations';

export const ONBOARDING_PAGES = [
  {
    Illustration: ClocksIllustration,
    title: 'Every clock,\none screen',
    description: 'Track as many places as you like, live to the second.',
  },
  {
    Illustration: LabelIllustration,
    title: 'Name it the way\nyou think of it',
    description: 'A team, a client or home. Each one keeps its own working hours.',
  },
  {
    Illustration: TimelineIllustration,
    title: 'Amber means\neveryone is in',
    description: 'Drag along the timeline to see any moment in every zone.',
  },
];

export function OnboardingPage({ index }: { index: number }): ReactNode {
  const { isLargeText } = useScreenLayout();
  const { Illustration, title, description } = ONBOARDING_PAGES[index];
  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={[
        layoutStyles.scrollContent,
        styles.content,
        isLargeText && styles.headingFirst,
      ]}
    >
      <View aria-hidden style={styles.illustration}>
        <Illustration />
      </View>
      <StepHeading
        step={`${padTwoDigits(index + 1)} / ${padTwoDigits(ONBOARDING_PAGES.length)}`}
        title={isLargeText ? title.replace('\n', ' ') : title}
        description={description}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  headingFirst: { flexDirection: 'column-reverse' },
  illustration: { flexGrow: 1, justifyContent: 'center', pointerEvents: 'none' },
});
