import { memo, type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/app/components/ui/Button';
import { Heading } from '@/app/components/ui/Heading';
import { layoutStyles } from '@/app/components/ui/layoutStyles';
import { RowList } from '@/app/components/ui/RowList';
import { Sheet } from '@/app/components/ui/Sheet';
import { spacing } from '@/app/constants/theme';
import { formatInterval } from '@/app/domain/format/time';
import { useSetting } from '@/app/hooks/useAppState';
import { useDeviceTzId } from '@/app/hooks/useClock';

import { FIT_ROW_HEIGHT, FitRow } from './FitRow';
import { getAttendanceBadge, SlotHeader } from './SlotHeader';
import type { SlotProps } from './slotProps';
import { useParticipantFits } from './useParticipantFits';

export const SlotParticipants = memo(function SlotParticipants({
  slot,
  participants,
}: SlotProps): ReactNode {
  const times = formatInterval(useDeviceTzId(), slot, useSetting('clockFormat'));
  const { height, fontScale } = useWindowDimensions();
  const { fits, visibleFits, affectedCount } = useParticipantFits(participants, slot);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <View style={layoutStyles.card}>
      <SlotHeader times={times} badge={getAttendanceBadge(fits.length, affectedCount)} />
      {visibleFits.map((fit, index) => (
        <FitRow key={index} fit={fit} startUtc={slot.startUtc} />
      ))}
      {fits.length > visibleFits.length && (
        <Button
          label={`Show all ${fits.length}`}
          isCompact
          onPress={() => setIsSheetVisible(true)}
          style={styles.showAllButton}
        />
      )}
      <Sheet isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)}>
        <Heading>{times}</Heading>
        <RowList
          height={Math.min(fits.length * FIT_ROW_HEIGHT * fontScale, height)}
          data={fits}
          keyExtractor={(fit) => fit.participant.id}
          renderItem={({ item }) => <FitRow fit={item} startUtc={slot.startUtc} />}
        />
        <Button label="Done" variant="primary" onPress={() => setIsSheetVisible(false)} />
      </Sheet>
    </View>
  );
});

const styles = StyleSheet.create({
  showAllButton: { marginTop: spacing.sm },
});
