import { createZone } from './builders';

export const LOS_ANGELES = createZone('America/Los_Angeles');
export const NEW_YORK = createZone('America/New_York');
export const LONDON = createZone('Europe/London');
export const BERLIN = createZone('Europe/Berlin');
export const KOLKATA = createZone('Asia/Kolkata');
export const TOKYO = createZone('Asia/Tokyo');
export const SYDNEY = createZone('Australia/Sydney');
export const UNAVAILABLE_ZONE = createZone('Antarctica/Unknown', { label: 'Field Team' });

/** Returns zones labelled "Zone 1", "Zone 2" and so on, which cycle through tzIds. */
export function createNumberedZones(zoneCount, tzIds = [LONDON.tzId, NEW_YORK.tzId, TOKYO.tzId]) {
  return Array.from({ length: zoneCount }, (_, index) =>
    createZone(tzIds[index % tzIds.length], { label: `Zone ${index + 1}` }),
  );
}
