/**
 * A brute-force planner that shares no code with the app. It reads Intl directly, so it is valid
 * only for zones without a row in tz-fallbacks.json.
 */

interface Schedule {
  tzId: string;
  workStart: number;
  workEnd: number;
  workDays: number[];
}

interface DayQuery {
  participants: Schedule[];
  deviceTzId: string;
  day: number;
}

type Interval = { startUtc: number; endUtc: number };
type Shift = Interval & { isDayOff: boolean };
type Slot = Interval & { cost: number };
type Segment = Interval & { workingCount: number };

const MS_PER_MINUTE = 60_000;
const STEP_MS = 15 * MS_PER_MINUTE;
const MS_PER_HOUR = 60 * MS_PER_MINUTE;
const MS_PER_DAY = 24 * MS_PER_HOUR;

const clocks = new Map<string, { format: Intl.DateTimeFormat; readings: Map<number, number> }>();

/** Returns the clock reading of tzId at instant, as UTC epoch milliseconds. */
function readWallTime(tzId: string, instant: number): number {
  let clock = clocks.get(tzId);
  if (!clock) {
    const options = { timeZone: tzId, dateStyle: 'short', timeStyle: 'short' } as const;
    clock = { format: new Intl.DateTimeFormat('sv-SE', options), readings: new Map() };
    clocks.set(tzId, clock);
  }
  let reading = clock.readings.get(instant);
  if (reading === undefined) {
    reading = Date.parse(`${clock.format.format(instant).replace(' ', 'T')}Z`);
    clock.readings.set(instant, reading);
  }
  return reading;
}

/** Scans for the first instant at which tzId reads minuteOfDay on day, or later. */
function findInstant(tzId: string, day: number, minuteOfDay: number): number {
  const reading = day * MS_PER_DAY + minuteOfDay * MS_PER_MINUTE;
  let instant = reading - 14 * MS_PER_HOUR;
  while (readWallTime(tzId, instant) < reading) instant += STEP_MS;
  return instant;
}

function listShifts({ tzId, workStart, workEnd, workDays }: Schedule, centerDay: number): Shift[] {
  const shifts: Shift[] = [];
  for (let day = centerDay - 4; day <= centerDay + 4; day += 1) {
    const startUtc = findInstant(tzId, day, workStart);
    const endUtc = findInstant(tzId, workEnd > workStart ? day : day + 1, workEnd);
    const isDayOff = !workDays.includes(new Date(day * MS_PER_DAY).getUTCDay());
    const touching = shifts.find((shift) => shift.endUtc === startUtc);
    if (touching?.isDayOff === isDayOff) touching.endUtc = endUtc;
    else if (endUtc > startUtc) shifts.push({ startUtc, endUtc, isDayOff });
  }
  return shifts;
}

function listQuarterHours({ deviceTzId, day }: DayQuery): number[] {
  const startUtc = findInstant(deviceTzId, day, 0);
  const length = (findInstant(deviceTzId, day + 1, 0) - startUtc) / STEP_MS;
  return Array.from({ length }, (_, index) => startUtc + index * STEP_MS);
}

function getLowestPenalty(shifts: Shift[], slot: Interval): number {
  let lowestPenalty = Infinity;
  for (const shift of shifts) {
    const earlyMinutes = Math.max(0, shift.startUtc - slot.startUtc) / MS_PER_MINUTE;
    const lateMinutes = Math.max(0, slot.endUtc - shift.endUtc) / MS_PER_MINUTE;
    const penalty = 2 * earlyMinutes + lateMinutes + (shift.isDayOff ? 480 : 0);
    lowestPenalty = Math.min(lowestPenalty, penalty);
  }
  return lowestPenalty;
}

function selectZeroCostSlots(slots: Slot[], deviceTzId: string): Slot[] {
  const starts = new Set(slots.map((slot) => slot.startUtc));
  const getScore = ({ startUtc }: Slot): number => {
    let first = startUtc;
    let last = startUtc;
    while (starts.has(first - STEP_MS)) first -= STEP_MS;
    while (starts.has(last + STEP_MS)) last += STEP_MS;
    const quarter = (readWallTime(deviceTzId, startUtc) % MS_PER_HOUR) / STEP_MS;
    return [0, 2, 1, 2][quarter] * MS_PER_DAY + Math.abs(startUtc - (first + last) / 2);
  };

  const selected: Slot[] = [];
  let remaining = slots;
  while (remaining.length > 0 && selected.length < 3) {
    const scores = remaining.map(getScore);
    const best = remaining[scores.indexOf(Math.min(...scores))];
    selected.push(best);
    remaining = remaining.filter(
      (slot) => Math.abs(slot.startUtc - best.startUtc) >= best.endUtc - best.startUtc,
    );
  }
  return selected;
}

export function rankReferenceSlots(
  query: DayQuery & { durationMinutes: number; now: number },
): Slot[] {
  const shiftLists = query.participants.map((participant) => listShifts(participant, query.day));
  const starts = listQuarterHours(query);
  const candidates = [starts[0] - STEP_MS, ...starts, starts[starts.length - 1] + STEP_MS]
    .filter((startUtc) => startUtc >= query.now)
    .map((startUtc) => {
      const slot = { startUtc, endUtc: startUtc + query.durationMinutes * MS_PER_MINUTE, cost: 0 };
      for (const shifts of shiftLists) slot.cost += getLowestPenalty(shifts, slot) ** 2;
      return slot;
    });
  const getCost = (startUtc: number): number =>
    candidates.find((slot) => slot.startUtc === startUtc)?.cost ?? Infinity;

  const slots = candidates.filter((slot) => starts.includes(slot.startUtc));
  const zeroCostSlots = slots.filter((slot) => slot.cost === 0);
  if (zeroCostSlots.length > 0) return selectZeroCostSlots(zeroCostSlots, query.deviceTzId);

  const minima = slots
    .filter(({ startUtc, cost }) => cost < getCost(startUtc - STEP_MS))
    .filter(({ startUtc, cost }) => cost <= getCost(startUtc + STEP_MS))
    .sort((left, right) => left.cost - right.cost);
  return minima.filter((slot) => slot.cost - minima[0].cost <= 480 ** 2).slice(0, 3);
}

export function listReferenceSegments(query: DayQuery): Segment[] {
  const shifts = query.participants
    .flatMap((participant) => listShifts(participant, query.day))
    .filter((shift) => !shift.isDayOff);
  const segments: Segment[] = [];
  for (const startUtc of listQuarterHours(query)) {
    const working = shifts.filter((shift) => shift.startUtc <= startUtc && startUtc < shift.endUtc);
    const last = segments.at(-1);
    if (last?.workingCount === working.length) last.endUtc += STEP_MS;
    else segments.push({ startUtc, endUtc: startUtc + STEP_MS, workingCount: working.length });
  }
  return segments.filter((segment) => segment.workingCount > 0);
}
