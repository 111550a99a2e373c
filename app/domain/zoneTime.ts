import type { Schedule } from './shifts';
import { type EpochDay, getEpochDay, getMinuteOfDay } from './time/calendar';
import { getUtcOffsetMinutes } from './time/utcOffset';
import { getWallTime, getZoneDay } from './time/wallTime';
import { getWorkStatus, type WorkStatus } from './workStatus';

/** The state of a schedule at one instant. Differences are relative to the device zone. */
export interface ZoneTime {
  epochDay: EpochDay;
  minuteOfDay: number;
  offsetMinutes: number;
  differenceMinutes: number;
  dayDifference: number;
  status: WorkStatus;
}

export function getZoneTime(schedule: Schedule, deviceTzId: string, instant: number): ZoneTime {
  const wallTime = getWallTime(schedule.tzId, instant);
  const epochDay = getEpochDay(wallTime);
  const offsetMinutes = getUtcOffsetMinutes(schedule.tzId, instant);
  return {
    epochDay,
    minuteOfDay: getMinuteOfDay(wallTime),
    offsetMinutes,
    differenceMinutes: offsetMinutes - getUtcOffsetMinutes(deviceTzId, instant),
    dayDifference: epochDay - getZoneDay(deviceTzId, instant),
    status: getWorkStatus(schedule, instant),
  };
}
