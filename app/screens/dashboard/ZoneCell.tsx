import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { type AccessibilityActionEvent, AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { ZoneTile } from '@/app/components/ZoneTile';
import { spacing, TRANSITION_MS } from '@/app/constants/theme';
import type { Zone } from '@/app/domain/zone';
import { useActions } from '@/app/hooks/useAppState';
import type { ScreenProps } from '@/app/navigation/routes';

const MOVE_UP = { name: 'moveUp', label: 'Move up' };
const MOVE_DOWN = { name: 'moveDown', label: 'Move down' };

interface EditableTileProps {
  zone: Zone;
  index: number;
  isLast: boolean;
}

const EditableTile = memo(function EditableTile({
  zone,
  index,
  isLast,
}: EditableTileProps): ReactNode {
  const navigation = useNavigation<ScreenProps<'Dashboard'>['navigation']>();
  const { moveZone } = useActions();

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const targetIndex = nativeEvent.actionName === MOVE_UP.name ? index - 1 : index + 1;
    moveZone(zone.id, targetIndex);
    AccessibilityInfo.announceForAccessibility(
      `${zone.label} moved to position ${targetIndex + 1}`,
    );
  }

  return (
    <ZoneTile
      zone={zone}
      testID="zone-tile"
      accessibilityHint="Opens the editor"
      accessibilityActions={[...(index > 0 ? [MOVE_UP] : []), ...(isLast ? [] : [MOVE_DOWN])]}
      onAccessibilityAction={handleAccessibilityAction}
      onPress={() => navigation.navigate('ZoneForm', { initialDraft: zone, zoneId: zone.id })}
    />
  );
});

interface ZoneCellProps extends EditableTileProps {
  isDragged: boolean;
  /** The translation that makes space for the dragged tile, or null outside a drag. */
  dragOffset: number | null;
}

export const ZoneCell = memo(function ZoneCell({
  isDragged,
  dragOffset,
  ...tileProps
}: ZoneCellProps): ReactNode {
  // A drop reorders the list and resets dragOffset in one commit, which must not animate.
  const isAnimated = !useReducedMotion() && dragOffset !== null;
  return (
    <Animated.View
      style={[
        styles.cell,
        { opacity: isDragged ? 0 : 1, transform: [{ translateY: dragOffset ?? 0 }] },
        isAnimated && { transitionProperty: 'transform', transitionDuration: TRANSITION_MS },
      ]}
    >
      <EditableTile {...tileProps} />
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  cell: { paddingHorizontal: spacing.md, paddingBottom: 6 },
});
