import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { EpochDay } from '@/app/domain/time/calendar';
import type { ZoneDraft } from '@/app/domain/zone';

export type RouteParams = {
  Onboarding: undefined;
  Quiz: undefined;
  Dashboard: undefined;
  AddZone: undefined;
  /** Without zoneId, Save adds a zone. */
  ZoneForm: { initialDraft: ZoneDraft; zoneId?: string };
  Settings: undefined;
  RetakeQuiz: { isFromSettings: boolean };
  Planner: { day: EpochDay };
  SlotDetail: { startUtc: number };
};

export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;
