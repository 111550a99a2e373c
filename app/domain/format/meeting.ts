import type { Interval } from '../intervals';
import type { Participant } from '../participant';
import type { ParticipantFit } from '../planner/slotFit';
import type { WeeklyChange } from '../planner/weeklyRepeat';
import type { ClockFormat } from '../settings';
import { getUtcOffsetMinutes } from '../time/utcOffset';
import { getZoneDay } from '../time/wallTime';
import { formatShortDate } from './date';
import { formatCompactDuration, formatUtcOffset } from './duration';
import { expandAbbreviations } from './speech';
import { formatList } from './text';
import { formatInterval, formatWeekdayTime, formatZoneTime } from './time';

interface ParticipantGroup {
  /** The zone of the first member. */
  tzId: string;
  labels: string[];
}

/** Groups the participants whose UTC offsets are equal at every one of instants. */
function groupByOffsets(participants: Participant[], instants: number[]): ParticipantGroup[] {
  const groups = new Map<string, ParticipantGroup>();
  for (const { tzId, label } of participants) {
    const key = instants.map((instant) => getUtcOffsetMinutes(tzId, instant)).join();
    const group = groups.get(key);
    if (group) group.labels.push(label);
    else groups.set(key, { tzId, labels: [label] });
  }
  return [...groups.values()];
}

/** Returns "day off", "1h 15m early", "30m late", or '' for a slot within working hours. */
export function formatFit({ isDayOff, earlyMinutes, lateMinutes }: ParticipantFit): string {
  if (isDayOff) return 'day off';
  const phrases = [
    earlyMinutes > 0 && `${formatCompactDuration(earlyMinutes)} early`,
    lateMinutes > 0 && `${formatCompactDuration(lateMinutes)} late`,
  ];
  return phrases.filter(Boolean).join(', ');
}

/** Returns a participant's time and fit for screen readers. */
export function describeFit(
  fit: ParticipantFit,
  startUtc: number,
  clockFormat: ClockFormat,
): string {
  const time = formatWeekdayTime(fit.participant.tzId, startUtc, clockFormat);
  return `${fit.participant.label}, ${expandAbbreviations(`${time}, ${formatFit(fit) || 'in hours'}`)}`;
}

/** Returns text for an invitation: one paragraph per distinct local time of slot. */
export function formatMeetingTimes(
  participants: Participant[],
  slot: Interval,
  clockFormat: ClockFormat,
): string {
  const paragraphs = groupByOffsets(participants, [slot.startUtc, slot.endUtc]).map(
    ({ tzId, labels }) => {
      const offset = formatUtcOffset(getUtcOffsetMinutes(tzId, slot.startUtc));
      const date = formatShortDate(getZoneDay(tzId, slot.startUtc));
      return `${date}, ${formatInterval(tzId, slot, clockFormat)}\n${offset} · ${formatList(labels)}`;
    },
  );
  return paragraphs.join('\n\n');
}

/** Returns one line per distinct change, such as "10:00, not 09:00, for NYC Sales". */
export function formatWeeklyChange(change: WeeklyChange, clockFormat: ClockFormat): string[] {
  const { participants, startUtc, previousStartUtc } = change;
  return groupByOffsets(participants, [previousStartUtc, startUtc]).map(({ tzId, labels }) => {
    const time = formatZoneTime(tzId, startUtc, clockFormat);
    const previousTime = formatZoneTime(tzId, previousStartUtc, clockFormat);
    return `${time}, not ${previousTime}, for ${formatList(labels)}`;
  });
}
