import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Button, ButtonRow, buttonWidths } from '@/app/components/ui/Button';
import { Heading } from '@/app/components/ui/Heading';
import { EmptyState } from '@/app/components/ui/EmptyState';
import { Icon } from '@/app/components/ui/Icon';
import { layoutStyles } from '@/app/components/ui/layoutStyles';
import { RowList } from '@/app/components/ui/RowList';
import { SearchField } from '@/app/components/ui/SearchField';
import { Sheet, type SheetProps } from '@/app/components/ui/Sheet';
import { Text } from '@/app/components/ui/Text';
import { colors, TOUCH_TARGET_SIZE } from '@/app/constants/theme';
import { formatZoneTime } from '@/app/domain/format/time';
import { filterByLabel } from '@/app/domain/label';
import type { Participant } from '@/app/domain/participant';
import { useSetting } from '@/app/hooks/useAppState';
import { useCurrentMinute } from '@/app/hooks/useClock';

import { ParticipantCheckbox } from './ParticipantCheckbox';
import type { ParticipantSelection } from './useParticipants';

/** Leaves space for the empty state. */
const MIN_ROW_COUNT = 4;

export function ParticipantSheet({
  selection,
  isVisible,
  onClose,
}: SheetProps & { selection: ParticipantSelection }): ReactNode {
  const { participants, excludedIds, setSelected } = selection;
  const now = useCurrentMinute();
  const clockFormat = useSetting('clockFormat');
  const { height } = useWindowDimensions();
  const [filter, setFilter] = useState('');
  const matches = useMemo(() => filterByLabel(participants, filter), [participants, filter]);

  function closeSheet(): void {
    setFilter('');
    onClose();
  }

  function renderRow({ item }: { item: Participant }): ReactElement {
    const isSelected = !excludedIds.has(item.id);
    return (
      <ParticipantCheckbox
        testID="participant-row"
        participant={item}
        selection={selection}
        style={[layoutStyles.row, styles.row]}
      >
        <Icon
          name={isSelected ? 'checkbox' : 'square-outline'}
          color={isSelected ? 'amber' : 'secondary'}
        />
        <Text numberOfLines={1} style={layoutStyles.fill}>
          {item.label}
        </Text>
        <Text variant="caption" color="secondary">
          {formatZoneTime(item.tzId, now, clockFormat)}
        </Text>
      </ParticipantCheckbox>
    );
  }

  return (
    <Sheet isVisible={isVisible} onClose={closeSheet}>
      <Heading>Participants</Heading>
      <SearchField
        label="Filter by label"
        placeholder="Filter by label"
        value={filter}
        onChangeText={setFilter}
      />
      <RowList
        height={Math.min(Math.max(participants.length, MIN_ROW_COUNT) * TOUCH_TARGET_SIZE, height)}
        data={matches}
        keyExtractor={(participant) => participant.id}
        renderItem={renderRow}
        ListEmptyComponent={
          <EmptyState
            icon="search"
            title="No label matches"
            message="Check the spelling, or clear the filter."
          />
        }
      />
      <ButtonRow>
        <Button
          label="All"
          accessibilityHint="Selects everyone listed"
          isCompact
          onPress={() => setSelected(matches, true)}
          style={buttonWidths.narrow}
        />
        <Button
          label="None"
          accessibilityHint="Deselects everyone listed"
          isCompact
          onPress={() => setSelected(matches, false)}
          style={buttonWidths.narrow}
        />
        <Button
          label="Done"
          variant="primary"
          isCompact
          onPress={closeSheet}
          style={buttonWidths.wide}
        />
      </ButtonRow>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET_SIZE, borderBottomWidth: 1, borderColor: colors.border },
});
