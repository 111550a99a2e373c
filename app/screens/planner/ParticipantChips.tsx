import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/app/components/ui/Icon';
import { layoutStyles } from '@/app/components/ui/layoutStyles';
import { FIXED_SCROLL_POSITION } from '@/app/components/ui/RowList';
import { Text } from '@/app/components/ui/Text';
import { Touchable } from '@/app/components/ui/Touchable';
import { colors, radii, spacing, TOUCH_TARGET_SIZE } from '@/app/constants/theme';
import type { Participant } from '@/app/domain/participant';

import { ParticipantCheckbox } from './ParticipantCheckbox';
import { ParticipantSheet } from './ParticipantSheet';
import type { ParticipantSelection } from './useParticipants';

export function ParticipantChips({ selection }: { selection: ParticipantSelection }): ReactNode {
  const { participants, selectedParticipants, excludedIds } = selection;
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  // Deselected chips sort last. The order updates when the sheet closes, not when a chip is pressed.
  const [trailingIds, setTrailingIds] = useState(excludedIds);
  const orderedParticipants = useMemo(
    () => [
      ...participants.filter(({ id }) => !trailingIds.has(id)),
      ...participants.filter(({ id }) => trailingIds.has(id)),
    ],
    [participants, trailingIds],
  );
  const countText = `${selectedParticipants.length} of ${participants.length}`;

  function closeSheet(): void {
    setIsSheetVisible(false);
    setTrailingIds(excludedIds);
  }

  function renderChip({ item }: { item: Participant }): ReactElement {
    const isSelected = !excludedIds.has(item.id);
    return (
      <ParticipantCheckbox
        testID="participant-chip"
        participant={item}
        selection={selection}
        style={styles.touchTarget}
      >
        <View style={[styles.chip, isSelected && layoutStyles.selected]}>
          <Text
            variant="caption"
            color={isSelected ? 'text' : 'secondary'}
            isBold={isSelected}
            numberOfLines={1}
            style={styles.label}
          >
            {item.label}
          </Text>
        </View>
      </ParticipantCheckbox>
    );
  }

  return (
    <View style={styles.container}>
      <FlashList
        horizontal
        data={orderedParticipants}
        keyExtractor={(participant) => participant.id}
        renderItem={renderChip}
        ListHeaderComponent={
          <Touchable
            label={`Participants, ${countText}`}
            onPress={() => setIsSheetVisible(true)}
            style={[styles.touchTarget, styles.firstTouchTarget]}
          >
            <View style={[styles.chip, styles.countChip]}>
              <Icon name="people-outline" color="amber" size={14} />
              <Text variant="caption">{countText}</Text>
            </View>
          </Touchable>
        }
        showsHorizontalScrollIndicator={false}
        maintainVisibleContentPosition={FIXED_SCROLL_POSITION}
      />
      <ParticipantSheet isVisible={isSheetVisible} selection={selection} onClose={closeSheet} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: -spacing.xs, marginBottom: spacing.xs },
  touchTarget: {
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    paddingRight: 6,
    paddingVertical: 6,
  },
  firstTouchTarget: { marginLeft: spacing.md },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.smd,
    paddingVertical: 6,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.control,
  },
  countChip: { backgroundColor: colors.raised },
  label: { maxWidth: 216 },
});
