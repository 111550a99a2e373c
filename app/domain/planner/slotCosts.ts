import type { Schedule } from '../shifts';
import { MS_PER_MINUTE, STEP_MINUTES } from '../time/units';
import { computePenalty, listNearbyShifts, type RelativeShift } from './slotFit';
import { addSquaredLine, createSquareSums, evaluateSquareSums } from './squareSums';

/** slotCount slots of durationMinutes that start 15 minutes apart, from firstStartUtc. */
export interface SlotGrid {
  firstStartUtc: number;
  slotCount: number;
  durationMinutes: number;
}

/** Returns the index of the first slot that starts at minute or later, clamped to the bounds. */
function getSlotIndex(minute: number, minIndex: number, maxIndex: number): number {
  if (minute <= minIndex * STEP_MINUTES) return minIndex;
  if (minute >= maxIndex * STEP_MINUTES) return maxIndex;
  return Math.ceil(minute / STEP_MINUTES);
}

/**
 * Returns the index of the first slot for which nextShift has a lower penalty than shift. That
 * also holds for every later slot, so a binary search finds it.
 */
function findCrossoverIndex(
  grid: SlotGrid,
  shift: RelativeShift,
  nextShift: RelativeShift,
): number {
  let lowIndex = getSlotIndex(shift.startMinute, 0, grid.slotCount);
  let highIndex = getSlotIndex(nextShift.endMinute, 0, grid.slotCount);
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >> 1;
    const start = middleIndex * STEP_MINUTES;
    const end = start + grid.durationMinutes;
    if (computePenalty(nextShift, start, end) < computePenalty(shift, start, end)) {
      highIndex = middleIndex;
    } else {
      lowIndex = middleIndex + 1;
    }
  }
  return lowIndex;
}

/**
 * Returns the sum of the squared penalties of schedules for each slot of grid. A shift's penalty is
 * linear in the slot index, except where the slot stops being early and where it becomes late. Each
 * shift therefore adds three lines, whatever the number of its slots.
 */
export function computeSlotCosts(schedules: Schedule[], grid: SlotGrid): number[] {
  const { firstStartUtc, slotCount, durationMinutes } = grid;
  const endUtc = firstStartUtc + (slotCount * STEP_MINUTES + durationMinutes) * MS_PER_MINUTE;
  const sums = createSquareSums(slotCount);

  function addLine(shift: RelativeShift, startIndex: number, endIndex: number): void {
    if (startIndex === endIndex) return;
    const start = startIndex * STEP_MINUTES;
    const end = start + durationMinutes;
    const penalty = computePenalty(shift, start, end);
    const slope = computePenalty(shift, start + STEP_MINUTES, end + STEP_MINUTES) - penalty;
    addSquaredLine(sums, startIndex, endIndex, penalty, slope);
  }

  function addShift(shift: RelativeShift, startIndex: number, endIndex: number): void {
    const earlyEndIndex = getSlotIndex(shift.startMinute, startIndex, endIndex);
    const lateStartIndex = getSlotIndex(shift.endMinute - durationMinutes, startIndex, endIndex);
    // A slot that is longer than the shift becomes late while it is still early.
    const firstBreakpoint = Math.min(earlyEndIndex, lateStartIndex);
    const secondBreakpoint = Math.max(earlyEndIndex, lateStartIndex);
    addLine(shift, startIndex, firstBreakpoint);
    addLine(shift, firstBreakpoint, secondBreakpoint);
    addLine(shift, secondBreakpoint, endIndex);
  }

  for (const schedule of schedules) {
    const shifts = listNearbyShifts(schedule, { startUtc: firstStartUtc, endUtc });
    let startIndex = 0;
    shifts.forEach((shift, shiftIndex) => {
      const nextShift = shifts[shiftIndex + 1];
      const endIndex = nextShift ? findCrossoverIndex(grid, shift, nextShift) : slotCount;
      if (endIndex > startIndex) addShift(shift, startIndex, endIndex);
      startIndex = endIndex;
    });
  }
  return evaluateSquareSums(sums);
}
