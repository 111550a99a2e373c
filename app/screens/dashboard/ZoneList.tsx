import { useFocusEffect } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useCallback, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { FIXED_SCROLL_POSITION } from '@/app/components/ui/RowList';
import type { Zone } from '@/app/domain/zone';

import { DraggedTile } from './DraggedTile';
import { getCellOffset } from './dragLayout';
import { useReorderGesture } from './useReorderGesture';
import { ZoneCell } from './ZoneCell';

interface ZoneListProps {
  zones: Zone[];
  header: ReactElement;
}

export function ZoneList({ zones, header }: ZoneListProps): ReactNode {
  const [list, setList] = useState<FlashListRef<Zone> | null>(null);
  const previousCountRef = useRef(zones.length);
  const { gesture, drag, pointerY } = useReorderGesture(list);

  const scrollToAddedZone = useCallback(() => {
    if (zones.length === previousCountRef.current + 1) list?.scrollToEnd({ animated: false });
    previousCountRef.current = zones.length;
  }, [list, zones.length]);
  useFocusEffect(scrollToAddedZone);

  return (
    <GestureDetector gesture={gesture}>
      <View testID="zone-list" style={styles.container}>
        <FlashList
          ref={setList}
          data={zones}
          keyExtractor={(zone) => zone.id}
          renderItem={({ item, index }) => (
            <ZoneCell
              zone={item}
              index={index}
              isLast={index === zones.length - 1}
              isDragged={drag?.zone.id === item.id}
              dragOffset={drag && getCellOffset(drag, index)}
            />
          )}
          ListHeaderComponent={header}
          scrollEnabled={drag === null}
          indicatorStyle="white"
          maintainVisibleContentPosition={FIXED_SCROLL_POSITION}
        />
        {drag && <DraggedTile drag={drag} pointerY={pointerY} />}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
});
