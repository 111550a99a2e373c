import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/app/components/ui/Button';
import { Heading } from '@/app/components/ui/Heading';
import { Icon } from '@/app/components/ui/Icon';
import { layoutStyles } from '@/app/components/ui/layoutStyles';
import { Sheet, SheetBody } from '@/app/components/ui/Sheet';
import { Text } from '@/app/components/ui/Text';
import { Touchable } from '@/app/components/ui/Touchable';
import { TOUCH_TARGET_SIZE } from '@/app/constants/theme';
import { formatWeek } from '@/app/domain/format/date';
import { type EpochDay, getWeekStart } from '@/app/domain/time/calendar';
import { DAYS_PER_WEEK } from '@/app/domain/time/units';
import { useToday } from '@/app/hooks/useClock';

import { MonthCalendar } from './MonthCalendar';
import { Pager } from './Pager';

interface WeekPagerProps {
  selectedDay: EpochDay;
  onSelectDay: (day: EpochDay) => void;
}

export function WeekPager({ selectedDay, onSelectDay }: WeekPagerProps): ReactNode {
  const today = useToday();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const weekStart = getWeekStart(selectedDay);

  function jumpToDay(day: EpochDay): void {
    setIsSheetVisible(false);
    onSelectDay(day);
  }

  return (
    <>
      <Pager
        unit="week"
        hasPrevious={weekStart > today}
        onStep={(direction) =>
          onSelectDay(Math.max(selectedDay + direction * DAYS_PER_WEEK, today))
        }
      >
        <Touchable
          label={`${formatWeek(weekStart)}, jump to a date`}
          onPress={() => setIsSheetVisible(true)}
          style={[layoutStyles.row, styles.title]}
        >
          <Text isBold align="center" style={layoutStyles.shrink}>
            {formatWeek(weekStart)}
          </Text>
          <Icon name="chevron-down" color="amber" size={14} />
        </Touchable>
      </Pager>
      <Sheet isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)}>
        <SheetBody>
          <Heading>Jump to a date</Heading>
          <MonthCalendar today={today} selectedDay={selectedDay} onSelectDay={jumpToDay} />
        </SheetBody>
        <Button label="Cancel" onPress={() => setIsSheetVisible(false)} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  title: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
});
