import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { layoutStyles } from './layoutStyles';

/** By default FlashList scrolls to follow its first visible item when the data is reordered. */
export const FIXED_SCROLL_POSITION = { disabled: true };

interface RowListProps<Item> extends FlashListProps<Item> {
  /** The preferred height. The list shrinks if its parent has less space. */
  height: number;
}

/** A list of more than maxRowCount rows ends in half a row, which shows that it scrolls. */
export function getVisibleRowCount(rowCount: number, maxRowCount: number): number {
  return rowCount <= maxRowCount ? rowCount : maxRowCount - 0.5;
}

/** A virtualized list inside a panel or a sheet. */
export function RowList<Item>({ height, ...props }: RowListProps<Item>): ReactNode {
  return (
    <View style={[layoutStyles.shrink, { height }]}>
      <FlashList
        nestedScrollEnabled
        alwaysBounceVertical={false}
        drawDistance={height / 4}
        indicatorStyle="white"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={FIXED_SCROLL_POSITION}
        {...props}
      />
    </View>
  );
}
