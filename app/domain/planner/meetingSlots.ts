import { containsInstant, type Interval } from '../intervals';
import type { Schedule } from '../shifts';
import { type EpochDay, getMinuteOfDay } from '../time/calendar';
import { MINUTES_PER_HOUR, MS_PER_MINUTE, STEP_MS } from '../time/units';
import { getDayRange, getWallTime } from '../time/wallTime';
import { computeSlotCosts } from './slotCosts';
import { DAY_OFF_PENALTY } from './slotFit';

export interface MeetingSlot extends Interval {
  /** The sum of the participants' squared penalties. 0 means that everyone is working. */
  cost: number;
}

export interface MeetingQuery {
  participants: Schedule[];
  deviceTzId: string;
  day: EpochDay;
  durationMinutes: number;
  now: number;
}

const MAX_SLOT_COUNT = 3;
const MAX_COST_ABOVE_BEST = DAY_OFF_PENALTY ** 2;

/**
 * Returns the slots that start in range, and one neighbor on each side, in ascending order. Slots
 * that start before now are omitted.
 */
export function listCandidates(
  { participants, durationMinutes, now }: Omit<MeetingQuery, 'deviceTzId' | 'day'>,
  range: Interval,
): MeetingSlot[] {
  const firstStepIndex = Math.max(-1, Math.ceil((now - range.startUtc) / STEP_MS));
  const firstStartUtc = range.startUtc + firstStepIndex * STEP_MS;
  if (participants.length === 0 || firstStartUtc >= range.endUtc) return [];

  const slotCount = Math.ceil((range.endUtc - firstStartUtc) / STEP_MS) + 1;
  const costs = computeSlotCosts(participants, { firstStartUtc, slotCount, durationMinutes });
  return costs.map((cost, index) => {
    const startUtc = firstStartUtc + index * STEP_MS;
    return { startUtc, endUtc: startUtc + durationMinutes * MS_PER_MINUTE, cost };
  });
}

/** Returns the local minima that start in range, sorted by cost, then by startUtc. */
export function listLocalMinima(candidates: MeetingSlot[], range: Interval): MeetingSlot[] {
  return candidates
    .filter(({ cost, startUtc }, index) => {
      const previousCost = candidates[index - 1]?.cost ?? Infinity;
      const nextCost = candidates[index + 1]?.cost ?? Infinity;
      return cost < previousCost && cost <= nextCost && containsInstant(range, startUtc);
    })
    .sort((left, right) => left.cost - right.cost || left.startUtc - right.startUtc);
}

/** Splits ascending slots into the runs whose starts are 15 minutes apart. */
function groupByWindow(slots: MeetingSlot[]): MeetingSlot[][] {
  const windows: MeetingSlot[][] = [];
  slots.forEach((slot, index) => {
    if (slots[index - 1]?.startUtc !== slot.startUtc - STEP_MS) windows.push([]);
    windows[windows.length - 1].push(slot);
  });
  return windows;
}

/** Returns 0 for a start on the hour, 1 for a start on the half hour, and otherwise 2. */
function getAlignmentRank(deviceTzId: string, startUtc: number): number {
  const minute = getMinuteOfDay(getWallTime(deviceTzId, startUtc)) % MINUTES_PER_HOUR;
  if (minute === 0) return 0;
  return minute === MINUTES_PER_HOUR / 2 ? 1 : 2;
}

function sortByPreference(zeroCostSlots: MeetingSlot[], deviceTzId: string): MeetingSlot[] {
  return groupByWindow(zeroCostSlots)
    .flatMap((slots) => {
      const middleStartUtc = (slots[0].startUtc + slots[slots.length - 1].startUtc) / 2;
      return slots.map((slot) => ({
        slot,
        alignmentRank: getAlignmentRank(deviceTzId, slot.startUtc),
        distanceFromMiddle: Math.abs(slot.startUtc - middleStartUtc),
      }));
    })
    .sort(
      (left, right) =>
        left.alignmentRank - right.alignmentRank ||
        left.distanceFromMiddle - right.distanceFromMiddle ||
        left.slot.startUtc - right.slot.startUtc,
    )
    .map(({ slot }) => slot);
}

/** Keeps each slot that overlaps none of those kept before it. */
function selectDisjointSlots(slots: MeetingSlot[]): MeetingSlot[] {
  const selected: MeetingSlot[] = [];
  for (const slot of slots) {
    if (selected.every((other) => other.endUtc <= slot.startUtc || slot.endUtc <= other.startUtc)) {
      selected.push(slot);
    }
  }
  return selected;
}

/**
 * Returns up to three slots that start on query.day, best first. The result is empty if the day is
 * over, or if it has no local minimum because an adjacent day has a lower cost.
 */
export function rankMeetingSlots(query: MeetingQuery): MeetingSlot[] {
  const range = getDayRange(query.deviceTzId, query.day);
  const candidates = listCandidates(query, range);

  const zeroCostSlots = candidates.filter(
    ({ cost, startUtc }) => cost === 0 && containsInstant(range, startUtc),
  );
  if (zeroCostSlots.length > 0) {
    const sortedSlots = sortByPreference(zeroCostSlots, query.deviceTzId);
    return selectDisjointSlots(sortedSlots).slice(0, MAX_SLOT_COUNT);
  }

  const minima = listLocalMinima(candidates, range).slice(0, MAX_SLOT_COUNT);
  return minima.filter(({ cost }) => cost <= minima[0].cost + MAX_COST_ABOVE_BEST);
}
