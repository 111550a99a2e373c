import type { ClockChange } from '../planner/clockChanges';
import type { ClockAdjustment, TimeDifference } from '../planner/differenceChanges';
import { formatShortDate } from './date';
import { formatCompactDuration } from './duration';
import { formatList } from './text';

export type Tense = 'present' | 'future';

function formatMagnitude(minutes: number): string {
  return formatCompactDuration(Math.abs(minutes));
}

/** Returns "1h forward". */
function formatAdjustment({ minutes }: ClockAdjustment): string {
  return `${formatMagnitude(minutes)} ${minutes > 0 ? 'forward' : 'back'}`;
}

/** Returns "1h forward on Sun 14 Mar". */
function formatDatedAdjustment(adjustment: ClockAdjustment): string {
  return `${formatAdjustment(adjustment)} on ${formatShortDate(adjustment.day)}`;
}

function formatCause({ cityNames, zoneAdjustment, deviceAdjustment }: ClockChange): string {
  const clauses: string[] = [];
  if (zoneAdjustment) {
    const verb = cityNames.length === 1 ? 'moves its clocks' : 'move their clocks';
    clauses.push(`${formatList(cityNames)} ${verb} ${formatDatedAdjustment(zoneAdjustment)}`);
  }
  if (deviceAdjustment) {
    const isSameDay = deviceAdjustment.day === zoneAdjustment?.day;
    const format = isSameDay ? formatAdjustment : formatDatedAdjustment;
    clauses.push(`${zoneAdjustment ? 'yours' : 'Your clocks'} move ${format(deviceAdjustment)}`);
  }
  return clauses.join(', and ');
}

/** Returns "4h behind you, not 5h". The old direction is named only if it differs. */
function formatDifference({ beforeMinutes, afterMinutes }: TimeDifference): string {
  const after =
    afterMinutes === 0
      ? 'on the same time as you'
      : `${formatMagnitude(afterMinutes)} ${afterMinutes > 0 ? 'ahead of' : 'behind'} you`;
  if (beforeMinutes === 0) return `${after}, not on the same time`;

  const text = `${after}, not ${formatMagnitude(beforeMinutes)}`;
  if (Math.sign(beforeMinutes) === Math.sign(afterMinutes)) return text;
  return `${text} ${beforeMinutes > 0 ? 'ahead' : 'behind'}`;
}

/** Returns "It is", "They are", or the city names if formatCause has not listed them. */
function formatSubject({ cityNames, zoneAdjustment }: ClockChange, tense: Tense): string {
  const [pronoun, presentVerb] = cityNames.length === 1 ? ['It', 'is'] : ['They', 'are'];
  const subject = zoneAdjustment ? pronoun : formatList(cityNames);
  return `${subject} ${tense === 'future' ? 'will be' : presentVerb}`;
}

/** Returns the effect that zones with unequal differences have in common. */
function formatHoursEffect({ cityNames, zoneAdjustment, deviceAdjustment }: ClockChange): string {
  const subject = zoneAdjustment ? 'there' : `in ${formatList(cityNames)}`;
  const delayMinutes = (deviceAdjustment?.minutes ?? 0) - (zoneAdjustment?.minutes ?? 0);
  const direction = delayMinutes > 0 ? 'later' : 'earlier';
  return `Working hours ${subject} start ${formatMagnitude(delayMinutes)} ${direction} for you`;
}

/**
 * Returns "New York moves its clocks 1h forward on Sun 14 Mar. It is 4h behind you, not 5h, until
 * Sun 28 Mar."
 */
export function formatClockChange(change: ClockChange, tense: Tense = 'present'): string {
  const effect = change.difference
    ? `${formatSubject(change, tense)} ${formatDifference(change.difference)}`
    : formatHoursEffect(change);
  const until = change.untilDay === null ? '' : `, until ${formatShortDate(change.untilDay)}`;
  return `${formatCause(change)}. ${effect}${until}.`;
}
