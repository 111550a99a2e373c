import { MONDAY_TO_FRIDAY, type Schedule, type WorkingHours } from './shifts';

/** A named schedule. Every Zone is a Participant. */
export interface Participant extends Schedule {
  id: string;
  label: string;
}

/** Returns "Me": the device zone with the default hours, Monday to Friday. */
export function createDeviceParticipant(deviceTzId: string, hours: WorkingHours): Participant {
  return { id: 'me', label: 'Me', tzId: deviceTzId, ...hours, workDays: MONDAY_TO_FRIDAY };
}
