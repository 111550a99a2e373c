import { memo, type ReactNode, useCallback } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import {
  getTint,
  maxFontScales,
  PRESSED_OPACITY,
  radii,
  spacing,
  TOUCH_TARGET_SIZE,
} from '@/app/constants/theme';
import { useServices } from '@/app/contexts/AppContext';
import { formatTime } from '@/app/domain/format/time';
import { MINUTES_PER_DAY, STEP_MINUTES } from '@/app/domain/time/units';
import { useSetting } from '@/app/hooks/useAppState';
import { useScreenLayout } from '@/app/hooks/useScreenLayout';
import { useSnapScroll } from '@/app/hooks/useSnapScroll';

import { getAdjustableProps } from '../ui/adjustableProps';
import { Text } from '../ui/Text';

const ROW_HEIGHT = TOUCH_TARGET_SIZE;
const ROW_COUNT = MINUTES_PER_DAY / STEP_MINUTES;

/** Android truncates snapToInterval to whole pixels, and the error grows with each row. */
const ROW_OFFSETS = Array.from({ length: ROW_COUNT }, (_, index) => index * ROW_HEIGHT);

interface TimeWheelProps {
  label: string;
  value: number;
  /** A new function re-renders every row. */
  onChange: (minuteOfDay: number) => void;
}

export function TimeWheel({ label, value, onChange }: TimeWheelProps): ReactNode {
  const { haptics } = useServices();
  const clockFormat = useSetting('clockFormat');
  const padding = ROW_HEIGHT * (useScreenLayout().scaledHeight >= 640 ? 2 : 1);
  const selectedIndex = value / STEP_MINUTES;

  const handleChange = useCallback(
    (index: number) => {
      haptics.playTick();
      onChange(index * STEP_MINUTES);
    },
    [haptics, onChange],
  );
  const { scrollViewProps, selectIndex } = useSnapScroll({
    axis: 'y',
    itemSize: ROW_HEIGHT,
    itemCount: ROW_COUNT,
    index: selectedIndex,
    onChange: handleChange,
  });
  const adjustableProps = getAdjustableProps(label, formatTime(value, clockFormat), (direction) =>
    selectIndex((selectedIndex + direction + ROW_COUNT) % ROW_COUNT),
  );

  return (
    <View style={styles.wheel} {...adjustableProps}>
      <Text variant="overline" color="secondary" align="center">
        {label.toUpperCase()}
      </Text>
      <View
        importantForAccessibility="no-hide-descendants"
        style={{ height: ROW_HEIGHT + 2 * padding }}
      >
        <View style={[styles.selection, { top: padding }]} />
        <ScrollView
          testID="time-wheel"
          nestedScrollEnabled
          scrollsToTop={false}
          showsVerticalScrollIndicator={false}
          snapToOffsets={ROW_OFFSETS}
          contentContainerStyle={{ paddingVertical: padding }}
          {...scrollViewProps}
        >
          {ROW_OFFSETS.map((_, index) => (
            <WheelRow
              key={index}
              index={index}
              text={formatTime(index * STEP_MINUTES, clockFormat)}
              isSelected={index === selectedIndex}
              onSelect={selectIndex}
            />
          ))}
        </ScrollView>
      </View>
    </View>
  );
}

interface WheelRowProps {
  index: number;
  text: string;
  isSelected: boolean;
  onSelect: (index: number) => void;
}

const WheelRow = memo(function WheelRow({
  index,
  text,
  isSelected,
  onSelect,
}: WheelRowProps): ReactNode {
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={isSelected ? undefined : () => onSelect(index)}
      style={({ pressed }) => [styles.row, pressed && styles.pressedRow]}
    >
      <Text
        variant={isSelected ? 'header' : 'input'}
        color={isSelected ? 'amber' : 'secondary'}
        maxFontSizeMultiplier={maxFontScales.wheel}
      >
        {text}
      </Text>
    </Pressable>
  );
});

const styles = StyleSheet.create({
  wheel: { flex: 1, gap: spacing.xs },
  selection: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: ROW_HEIGHT,
    borderRadius: radii.md,
    borderWidth: 1,
    ...getTint('amber'),
  },
  row: { height: ROW_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  pressedRow: { opacity: PRESSED_OPACITY },
});
