import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { layoutStyles } from '@/app/components/ui/layoutStyles';
import { Section } from '@/app/components/ui/Section';
import { Text } from '@/app/components/ui/Text';
import { TimeText } from '@/app/components/ui/TimeText';
import { formatShortDate } from '@/app/domain/format/date';
import { formatWeeklyChange } from '@/app/domain/format/meeting';
import { listWeeklyChanges, REPEAT_WEEK_COUNT } from '@/app/domain/planner/weeklyRepeat';
import { useSetting } from '@/app/hooks/useAppState';
import { useDeviceTzId } from '@/app/hooks/useClock';

import type { SlotProps } from './slotProps';

export const WeeklyRepeat = memo(function WeeklyRepeat({
  slot,
  participants,
}: SlotProps): ReactNode {
  const clockFormat = useSetting('clockFormat');
  const deviceTzId = useDeviceTzId();
  const changes = listWeeklyChanges({ participants, deviceTzId, slot });
  return (
    <Section title="If this repeats weekly">
      <View testID="weekly-repeat" style={[layoutStyles.card, layoutStyles.stack]}>
        {changes.length === 0 && (
          <Text variant="caption" color="secondary">
            {`Nobody's time changes in the next ${REPEAT_WEEK_COUNT} weeks.`}
          </Text>
        )}
        {changes.map((change) => (
          <View key={change.day} accessible>
            <Text variant="caption" color="blue" isBold>
              {`From ${formatShortDate(change.day)}`}
            </Text>
            <TimeText variant="caption">
              {formatWeeklyChange(change, clockFormat).join('\n')}
            </TimeText>
          </View>
        ))}
      </View>
    </Section>
  );
});
