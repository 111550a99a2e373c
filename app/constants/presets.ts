import type { PresetId } from '@/app/domain/settings';
import type { ZoneLocation } from '@/app/domain/zoneDraft';

export interface Preset {
  id: PresetId;
  name: string;
  zones: (ZoneLocation & { label: string })[];
}

function createPresetZone(cityId: string, cityName: string, tzId: string): Preset['zones'][number] {
  return { label: cityName, cityId, cityName, tzId };
}

export const PRESETS: Record<PresetId, Preset> = {
  us_east: {
    id: 'us_east',
    name: 'US East',
    zones: [
      createPresetZone('c_5128581', 'New York', 'America/New_York'),
      createPresetZone('c_6167865', 'Toronto', 'America/Toronto'),
    ],
  },
  europe: {
    id: 'europe',
    name: 'Europe',
    zones: [
      createPresetZone('c_2643743', 'London', 'Europe/London'),
      createPresetZone('c_2950159', 'Berlin', 'Europe/Berlin'),
    ],
  },
  apac: {
    id: 'apac',
    name: 'Asia Pacific',
    zones: [
      createPresetZone('c_1880252', 'Singapore', 'Asia/Singapore'),
      createPresetZone('c_1850147', 'Tokyo', 'Asia/Tokyo'),
      createPresetZone('c_2147714', 'Sydney', 'Australia/Sydney'),
    ],
  },
  none: { id: 'none', name: 'Start empty', zones: [] },
};
