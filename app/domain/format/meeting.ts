import type { Interval } from '../intervals';
import type { Participant } from '../participant';
import type { ParticipantFit } from '../planner/slotFit';
import type { WeeklyChange } from '../planner/weeklyRepeat';
import type { ClockFormat } from '../settings';
import { DAYS_PER_WEEK } from '../time/units';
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
  members: Participant[];
}

/** Groups the participants whose UTC offsets are equal at every one of instants. */
function groupByOffsets(participants: Participant[], instants: number[]): ParticipantGroup[] {
  const groups = new Map<string, ParticipantGroup>();
  for (const participant of participants) {
    const { tzId } = participant;
    const key = instants.map((instant) => getUtcOffsetMinutes(tzId, instant)).join();
    const group = groups.get(key);
    if (group) group.members.push(participant);
    else groups.set(key, { tzId, members: [participant] });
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
    ({ tzId, members }) => {
      const offset = formatUtcOffset(getUtcOffsetMinutes(tzId, slot.startUtc));
      const date = formatShortDate(getZoneDay(tzId, slot.startUtc));
      const cityNames = new Set(members.flatMap(({ cityName }) => cityName ?? []));
      const location = formatList([...cityNames]) || 'my time';
      return `${date}, ${formatInterval(tzId, slot, clockFormat)}\n${offset} · ${location}`;
    },
  );
  return paragraphs.join('\n\n');
}

/** Returns one line per distinct change, such as "10:00, not 09:00, for NYC Sales". */
export function formatWeeklyChange(change: WeeklyChange, clockFormat: ClockFormat): string[] {
  const { day, participants, startUtc, previousStartUtc } = change;
  return groupByOffsets(participants, [previousStartUtc, startUtc]).map(({ tzId, members }) => {
    const isOnDeviceDay =
      getZoneDay(tzId, startUtc) === day &&
      getZoneDay(tzId, previousStartUtc) === day - DAYS_PER_WEEK;
    const formatStart = isOnDeviceDay ? formatZoneTime : formatWeekdayTime;
    const time = formatStart(tzId, startUtc, clockFormat);
    const previousTime = formatStart(tzId, previousStartUtc, clockFormat);
    const labels = members.map(({ label }) => label);
    return `${time}, not ${previousTime}, for ${formatList(labels)}`;
  });
}
