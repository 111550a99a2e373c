import type { City } from './search/city';
import { MONDAY_TO_FRIDAY, type WorkingHours } from './shifts';
import { type ZoneDraft, zoneDraftSchema } from './zone';

export type ZoneLocation = Pick<ZoneDraft, 'cityId' | 'cityName' | 'tzId'>;

export function getCityLocation(city: City): ZoneLocation {
  return { cityId: city.id, cityName: city.name, tzId: city.tzId };
}

export function createDraft(location: ZoneLocation, hours: WorkingHours): ZoneDraft {
  return { label: location.cityName, ...location, ...hours, workDays: MONDAY_TO_FRIDAY };
}

/** Keeps a custom label, and replaces a label that is empty or equals the previous city name. */
export function changeLocation(draft: ZoneDraft, location: ZoneLocation): ZoneDraft {
  const isDefaultLabel = ['', draft.cityName].includes(draft.label.trim());
  return { ...draft, ...location, label: isDefaultLabel ? location.cityName : draft.label };
}

export function toggleWorkDay(workDays: number[], weekday: number): number[] {
  return workDays.includes(weekday)
    ? workDays.filter((workDay) => workDay !== weekday)
    : [...workDays, weekday].sort((left, right) => left - right);
}

/** Returns the first validation message for field, or undefined if its value is valid. */
export function getFieldError(draft: ZoneDraft, field: keyof ZoneDraft): string | undefined {
  return zoneDraftSchema.shape[field].safeParse(draft[field]).error?.issues[0].message;
}
