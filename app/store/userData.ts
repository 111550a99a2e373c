import { DEVICE_PARTICIPANT_ID } from '@/app/domain/participant';
import type { Settings } from '@/app/domain/settings';
import type { Zone } from '@/app/domain/zone';

/** The part of the state that is persisted. */
export interface UserData {
  /** In display order. */
  zones: Zone[];
  settings: Settings;
}

function renumberZones(zones: Zone[]): Zone[] {
  return zones.map((zone, index) => (zone.order === index ? zone : { ...zone, order: index }));
}

/** Removes unknown ids from plannerExcludedIds. Returns the same object if there are none. */
export function pruneExcludedIds(settings: Settings, zones: Zone[]): Settings {
  const participantIds = new Set([DEVICE_PARTICIPANT_ID, ...zones.map((zone) => zone.id)]);
  const plannerExcludedIds = settings.plannerExcludedIds.filter((id) => participantIds.has(id));
  const isUnchanged = plannerExcludedIds.length === settings.plannerExcludedIds.length;
  return isUnchanged ? settings : { ...settings, plannerExcludedIds };
}

/** Sets each zone's order to its index, and removes references to zones that do not exist. */
export function normalizeUserData({ zones, settings }: UserData): UserData {
  return { zones: renumberZones(zones), settings: pruneExcludedIds(settings, zones) };
}
