import type { Interval } from '../intervals';
import type { Schedule } from '../shifts';
import { MS_PER_MINUTE, STEP_MS } from '../time/units';
import { computePenalty, listNearbyShifts } from './slotFit';

/** slotCount slots of durationMinutes that start 15 minutes apart, from firstStartUtc. */
export interface SlotGrid {
  firstStartUtc: number;
  slotCount: number;
  durationMinutes: number;
}

/** Returns the sum of the squared penalties of schedules for each slot of grid. */
export function computeSlotCosts(schedules: Schedule[], grid: SlotGrid): number[] {
  const durationMs = grid.durationMinutes * MS_PER_MINUTE;
  const endUtc = grid.firstStartUtc + grid.slotCount * STEP_MS + durationMs;
  const costs = new Array<number>(grid.slotCount).fill(0);
  for (const schedule of schedules) {
    const shifts = listNearbyShifts(schedule, { startUtc: grid.firstStartUtc, endUtc });
    let shiftIndex = 0;
    for (let index = 0; index < grid.slotCount; index += 1) {
      const startUtc = grid.firstStartUtc + index * STEP_MS;
      let penalty = computePenalty(shifts[shiftIndex], startUtc, startUtc + durationMs);
      while (shiftIndex + 1 < shifts.length) {
        const nextPenalty = computePenalty(shifts[shiftIndex + 1], startUtc, startUtc + durationMs);
        if (nextPenalty > penalty) break;
        penalty = nextPenalty;
        shiftIndex += 1;
      }
      costs[index] += penalty * penalty;
    }
  }
  return costs;
}
