import type { FlashListRef } from '@shopify/flash-list';

import type { Zone } from '@/app/domain/zone';

export interface DragState {
  zone: Zone;
  sourceIndex: number;
  targetIndex: number;
  cellHeight: number;
  /** The distance from the top of the dragged cell to the pointer. */
  pointerOffset: number;
}

interface CellLayout {
  index: number;
  /** Relative to the viewport of the list. */
  top: number;
  height: number;
}

const AUTO_SCROLL_EDGE_HEIGHT = 64;
/** In points per millisecond, with the pointer at the edge of the viewport. */
const AUTO_SCROLL_SPEED = 0.8;
const MAX_AUTO_SCROLL_SPEED = 2.4;

/** Returns the visible cell nearest to y, which is relative to the viewport of list. */
export function findNearestCell(list: FlashListRef<Zone>, y: number): CellLayout | null {
  const contentTop = list.getFirstItemOffset() - list.getAbsoluteLastScrollOffset();
  const { startIndex, endIndex } = list.computeVisibleIndices();
  let cell: CellLayout | null = null;
  for (let index = startIndex; index <= endIndex; index += 1) {
    const layout = list.getLayout(index);
    if (!layout) break;
    cell = { index, top: contentTop + layout.y, height: layout.height };
    if (y < cell.top + cell.height) break;
  }
  return cell;
}

/** Returns the translation of the cell at index that leaves a gap at targetIndex. */
export function getCellOffset(
  { sourceIndex, targetIndex, cellHeight }: DragState,
  index: number,
): number {
  if (index > sourceIndex && index <= targetIndex) return -cellHeight;
  if (index < sourceIndex && index >= targetIndex) return cellHeight;
  return 0;
}

/** Returns points per millisecond: negative near the top edge, positive near the bottom edge. */
export function getAutoScrollVelocity(pointerY: number, viewportHeight: number): number {
  const edgeHeight = Math.min(AUTO_SCROLL_EDGE_HEIGHT, viewportHeight / 4);
  const topDepth = Math.max(edgeHeight - pointerY, 0);
  const bottomDepth = Math.max(pointerY - (viewportHeight - edgeHeight), 0);
  const depthRatio = (bottomDepth - topDepth) / edgeHeight;
  return (
    Math.sign(depthRatio) * Math.min(AUTO_SCROLL_SPEED * depthRatio ** 2, MAX_AUTO_SCROLL_SPEED)
  );
}
