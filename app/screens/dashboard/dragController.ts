import type { FlashListRef } from '@shopify/flash-list';

import type { Zone } from '@/app/domain/zone';
import type { Haptics } from '@/app/services/haptics';

import { type DragState, findNearestCell, getAutoScrollVelocity } from './dragLayout';

/** A long press near an edge does not scroll until the pointer has moved this far. */
const MIN_DRAG_DISTANCE = 8;
/** Limits the scroll distance after a slow frame. */
const MAX_FRAME_MS = 50;

interface DragControllerOptions {
  list: FlashListRef<Zone>;
  haptics: Haptics;
  getPointerY: () => number;
  onChange: (drag: DragState | null) => void;
  onDrop: (zoneId: string, targetIndex: number) => void;
}

interface DragController {
  startDrag: (y: number) => void;
  /** Commits the target index if isDropped is true, and cancels the drag otherwise. */
  endDrag: (isDropped: boolean) => void;
}

/** Tracks the target index of a drag and scrolls list at its edges, once per frame. */
export function createDragController({
  list,
  haptics,
  getPointerY,
  onChange,
  onDrop,
}: DragControllerOptions): DragController {
  let drag: DragState | null = null;
  let startY = 0;
  let frameId = 0;

  function setDrag(nextDrag: DragState | null): void {
    drag = nextDrag;
    onChange(nextDrag);
  }

  function updateTargetIndex(y: number): void {
    const cell = findNearestCell(list, y);
    if (!drag || !cell || cell.index === drag.targetIndex) return;
    haptics.playTick();
    setDrag({ ...drag, targetIndex: cell.index });
  }

  function scrollAtEdge(y: number, elapsedMs: number): void {
    const distance = getAutoScrollVelocity(y, list.getWindowSize().height) * elapsedMs;
    if (distance === 0 || Math.abs(y - startY) < MIN_DRAG_DISTANCE) return;
    list.scrollToOffset({
      offset: Math.max(list.getAbsoluteLastScrollOffset() + distance, 0),
      animated: false,
    });
  }

  function requestFrame(previousTime?: number): void {
    frameId = requestAnimationFrame((time) => {
      const y = getPointerY();
      updateTargetIndex(y);
      scrollAtEdge(y, Math.min(time - (previousTime ?? time), MAX_FRAME_MS));
      requestFrame(time);
    });
  }

  function startDrag(y: number): void {
    const cell = findNearestCell(list, y);
    const zone = cell && list.props.data?.[cell.index];
    if (!zone || y < cell.top || y >= cell.top + cell.height) return;
    startY = y;
    haptics.playLongPress();
    setDrag({
      zone,
      sourceIndex: cell.index,
      targetIndex: cell.index,
      cellHeight: cell.height,
      pointerOffset: y - cell.top,
    });
    requestFrame();
  }

  function endDrag(isDropped: boolean): void {
    if (!drag) return;
    cancelAnimationFrame(frameId);
    if (isDropped) {
      updateTargetIndex(getPointerY());
      onDrop(drag.zone.id, drag.targetIndex);
    }
    setDrag(null);
  }

  return { startDrag, endDrag };
}
