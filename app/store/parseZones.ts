import { zoneSchema, type Zone } from '@/app/domain/zone';
import type { IdGenerator } from '@/app/services/idGenerator';

import type { StoredValue } from './storageFormat';

export interface ParsedZones {
  zones: Zone[];
  zonesReset: boolean;
  droppedZoneCount: number;
}

/** Returns the valid records of value, sorted by their order field. */
export function parseZones(value: StoredValue): ParsedZones {
  if (value.status !== 'current' || !Array.isArray(value.data)) {
    return { zones: [], zonesReset: value.status !== 'missing', droppedZoneCount: 0 };
  }
  const zones = value.data
    .map((record) => zoneSchema.safeParse(record).data)
    .filter((zone) => zone !== undefined)
    .sort((left, right) => left.order - right.order);
  return { zones, zonesReset: false, droppedZoneCount: value.data.length - zones.length };
}

export function hasDuplicateIds(zones: Zone[]): boolean {
  return new Set(zones.map((zone) => zone.id)).size < zones.length;
}

/** Gives a new id to each zone that repeats the id of an earlier one. */
export function replaceDuplicateIds(zones: Zone[], idGenerator: IdGenerator): Zone[] {
  const usedIds = new Set<string>();
  return zones.map((zone) => {
    if (usedIds.has(zone.id)) return { ...zone, id: idGenerator.createId() };
    usedIds.add(zone.id);
    return zone;
  });
}
