import { DAYS_PER_WEEK } from '../time/units';
import { getDayRange, getZoneDay } from '../time/wallTime';
import {
  listCandidates,
  listLocalMinima,
  type MeetingQuery,
  type MeetingSlot,
  rankMeetingSlots,
} from './meetingSlots';

/** A smaller improvement does not justify another day. */
const MAX_COST_RATIO = 0.5;

/** Returns the best slot of the 7 days after query.day, if it costs under half of currentCost. */
export function findBetterSlot(query: MeetingQuery, currentCost: number): MeetingSlot | null {
  if (currentCost === 0) return null;
  const range = getDayRange(query.deviceTzId, query.day + 1, DAYS_PER_WEEK);
  const cheapest = listLocalMinima(listCandidates(query, range), range).at(0);
  if (!cheapest || cheapest.cost >= MAX_COST_RATIO * currentCost) return null;
  return rankMeetingSlots({ ...query, day: getZoneDay(query.deviceTzId, cheapest.startUtc) })[0];
}
