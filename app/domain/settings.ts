import { z } from 'zod';

import { minuteOfDaySchema } from './zone';

export const MEETING_DURATIONS = [30, 60, 90, 120] as const;

export const settingsSchema = z.object({
  onboardingDone: z.boolean(),
  quizDone: z.boolean(),
  defaultStart: minuteOfDaySchema,
  defaultEnd: minuteOfDaySchema,
  clockFormat: z.enum(['24h', '12h']),
  keepAwake: z.boolean(),
  presetChosen: z.enum(['us_east', 'europe', 'apac', 'none']).nullable(),
  plannerDurationMinutes: z.literal(MEETING_DURATIONS),
  /** Deselected participants. Storing these makes a new zone selected by default. */
  plannerExcludedIds: z.array(z.string()),
});

export type Settings = z.infer<typeof settingsSchema>;
export type ClockFormat = Settings['clockFormat'];
export type PresetId = NonNullable<Settings['presetChosen']>;
export type MeetingDuration = Settings['plannerDurationMinutes'];

export const DEFAULT_SETTINGS: Settings = {
  onboardingDone: false,
  quizDone: false,
  defaultStart: 9 * 60,
  defaultEnd: 17 * 60,
  clockFormat: '24h',
  keepAwake: false,
  presetChosen: null,
  plannerDurationMinutes: 60,
  plannerExcludedIds: [],
};
