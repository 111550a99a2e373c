import { MONDAY_TO_FRIDAY, type Schedule, type WorkingHours } from './shifts';

/** A named schedule. Every Zone is a Participant. */
export interface Participant extends Schedule {
  id: string;
  label: string;
  /** Absent for the device participant. */
  cityName?: string;
}

/** Stored in plannerExcludedIds, so it is part of the storage format. */
export const DEVICE_PARTICIPANT_ID = 'me';

/** Returns "Me": the device zone with the default hours, Monday to Friday. */
export function createDeviceParticipant(deviceTzId: string, hours: WorkingHours): Participant {
  return {
    id: DEVICE_PARTICIPANT_ID,
    label: 'Me',
    tzId: deviceTzId,
    ...hours,
    workDays: MONDAY_TO_FRIDAY,
  };
}
