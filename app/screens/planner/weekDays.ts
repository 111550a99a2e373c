import type { EpochDay } from '@/app/domain/time/calendar';
import { DAYS_PER_WEEK } from '@/app/domain/time/units';

export function listWeekDays(weekStart: EpochDay): EpochDay[] {
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => weekStart + index);
}
