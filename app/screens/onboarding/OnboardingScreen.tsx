import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Logo } from '@/app/components/Logo';
import { StorageNotices } from '@/app/components/StorageNotices';
import { Button } from '@/app/components/ui/Button';
import { Heading } from '@/app/components/ui/Heading';
import { layoutStyles } from '@/app/components/ui/layoutStyles';
import { Screen, ScreenFooter } from '@/app/components/ui/Screen';
import { colors, radii, spacing } from '@/app/constants/theme';
import { useAnnouncement } from '@/app/hooks/useAnnouncement';
import { useActions } from '@/app/hooks/useAppState';
import { useBackButton } from '@/app/hooks/useBackButton';
import { useSnapScroll } from '@/app/hooks/useSnapScroll';

import { ONBOARDING_PAGES, OnboardingPage } from './OnboardingPage';

export function OnboardingScreen(): ReactNode {
  const { updateSettings } = useActions();
  const { width } = useWindowDimensions();
  const [pageIndex, setPageIndex] = useState(0);
  const { scrollViewProps, selectIndex } = useSnapScroll({
    axis: 'x',
    itemSize: width,
    itemCount: ONBOARDING_PAGES.length,
    index: pageIndex,
    onChange: setPageIndex,
  });
  useAnnouncement(ONBOARDING_PAGES[pageIndex].title);
  useBackButton(pageIndex > 0, () => selectIndex(pageIndex - 1));

  function finishOnboarding(): void {
    updateSettings({ onboardingDone: true });
  }

  function showNextPage(): void {
    if (pageIndex === ONBOARDING_PAGES.length - 1) finishOnboarding();
    else selectIndex(pageIndex + 1);
  }

  return (
    <Screen>
      <View style={[layoutStyles.row, styles.header]}>
        <Logo size={26} />
        <Heading variant="label" numberOfLines={1} style={layoutStyles.fill}>
          Amberline
        </Heading>
        <Button label="Skip" variant="plain" isCompact onPress={finishOnboarding} />
      </View>
      <StorageNotices />
      <ScrollView
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        testID="onboarding-pager"
        {...scrollViewProps}
      >
        {ONBOARDING_PAGES.map((page, index) => (
          <View key={page.title} aria-hidden={index !== pageIndex} style={[styles.page, { width }]}>
            <OnboardingPage index={index} />
          </View>
        ))}
      </ScrollView>
      <ScreenFooter>
        <View style={styles.dots}>
          {ONBOARDING_PAGES.map((page, index) => (
            <View key={page.title} style={[styles.dot, index === pageIndex && styles.activeDot]} />
          ))}
        </View>
        <Button label="Next" variant="primary" onPress={showNextPage} />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: spacing.md, paddingRight: spacing.xs, paddingVertical: spacing.sm },
  page: { height: '100%' },
  dots: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.sm,
    marginBottom: spacing.md,
  },
  dot: {
    width: spacing.sm,
    height: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.selectedControl,
  },
  activeDot: { width: spacing.lg, backgroundColor: colors.amber },
});
