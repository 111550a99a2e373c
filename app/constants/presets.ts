import type { PresetId } from '@/app/domain/settings';
import type { ZoneLocation } from '@/app/domain/zoneDraft';

export interface Preset {
  id: PresetId;
  name: string;
  /** Each zone is labelled with its cityName. */
  zones: ZoneLocation[];
}

export const PRESETS: Record<PresetId, Preset> = {
  us_east: {
    id: 'us_east',
    name: 'US East',
    zones: [
      { cityId: 'c_5128581', cityName: 'New York', tzId: 'America/New_York' },
      { cityId: 'c_6167865', cityName: 'Toronto', tzId: 'America/Toronto' },
    ],
  },
  europe: {
    id: 'europe',
    name: 'Europe',
    zones: [
      { cityId: 'c_2643743', cityName: 'London', tzId: 'Europe/London' },
      { cityId: 'c_2950159', cityName: 'Berlin', tzId: 'Europe/Berlin' },
    ],
  },
  apac: {
    id: 'apac',
    name: 'Asia Pacific',
    zones: [
      { cityId: 'c_1880252', cityName: 'Singapore', tzId: 'Asia/Singapore' },
      { cityId: 'c_1850147', cityName: 'Tokyo', tzId: 'Asia/Tokyo' },
      { cityId: 'c_2147714', cityName: 'Sydney', tzId: 'Australia/Sydney' },
    ],
  },
  none: { id: 'none', name: 'Start empty', zones: [] },
};
