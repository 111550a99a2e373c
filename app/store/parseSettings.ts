import { z } from 'zod';

import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '@/app/domain/settings';

import type { StoredValue } from './storageFormat';

export interface ParsedSettings {
  settings: Settings;
  settingsReset: boolean;
}

/** The fields that a valid version 1 value may omit. */
const OPTIONAL_SETTINGS: Partial<Settings> = {
  plannerDurationMinutes: DEFAULT_SETTINGS.plannerDurationMinutes,
  plannerExcludedIds: DEFAULT_SETTINGS.plannerExcludedIds,
};

const SETTING_NAMES = settingsSchema.keyof().options;

const recordSchema = z.record(z.string(), z.unknown()).catch({});

/** Returns the settings in value, with each invalid one replaced by its default. */
export function parseSettings(value: StoredValue): ParsedSettings {
  if (value.status !== 'current') {
    return { settings: DEFAULT_SETTINGS, settingsReset: value.status !== 'missing' };
  }
  const record = { ...OPTIONAL_SETTINGS, ...recordSchema.parse(value.data) };
  const validNames = SETTING_NAMES.filter(
    (name) => settingsSchema.shape[name].safeParse(record[name]).success,
  );
  const validSettings = Object.fromEntries(validNames.map((name) => [name, record[name]]));
  return {
    settings: { ...DEFAULT_SETTINGS, ...validSettings },
    settingsReset: validNames.length < SETTING_NAMES.length,
  };
}
