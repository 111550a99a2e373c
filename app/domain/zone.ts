import { z } from 'zod';

import { MINUTES_PER_DAY, STEP_MINUTES } from './time/units';

export const MAX_LABEL_LENGTH = 40;

const VISIBLE_CHARACTER_PATTERN = /[^\s\p{Default_Ignorable_Code_Point}]/u;

/** Returns the number of code points in label after trimming. */
export function getLabelLength(label: string): number {
  return [...label.trim()].length;
}

export const minuteOfDaySchema = z
  .int()
  .min(0)
  .max(MINUTES_PER_DAY - STEP_MINUTES)
  .multipleOf(STEP_MINUTES);

/** The fields that the user edits. The form and the storage reader share these rules. */
export const zoneDraftSchema = z.object({
  label: z
    .string()
    .trim()
    .regex(VISIBLE_CHARACTER_PATTERN, 'Enter a label.')
    .refine(
      (label) => getLabelLength(label) <= MAX_LABEL_LENGTH,
      `Use ${MAX_LABEL_LENGTH} characters or fewer.`,
    ),
  cityId: z.string(),
  cityName: z.string(),
  tzId: z.string().min(1),
  workStart: minuteOfDaySchema,
  workEnd: minuteOfDaySchema,
  workDays: z.array(z.int().min(0).max(6)).min(1, 'Pick at least one working day.'),
});

export const zoneSchema = zoneDraftSchema.extend({
  id: z.string().min(1),
  order: z.number(),
  createdAt: z.string(),
  updatedAt: z.string(),
});

export type ZoneDraft = z.infer<typeof zoneDraftSchema>;
export type Zone = z.infer<typeof zoneSchema>;
