import { createStore, type StoreApi } from 'zustand/vanilla';

import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '@/app/domain/settings';
import { zoneDraftSchema, type Zone, type ZoneDraft } from '@/app/domain/zone';
import type { Services } from '@/app/services/services';

import { normalizeUserData, pruneExcludedIds, type UserData } from './userData';

/** What was discarded while loading. */
export interface Corruption {
  zonesReset: boolean;
  droppedZoneCount: number;
  /** True if the whole key, or any one setting in it, was invalid. */
  settingsReset: boolean;
}

export type WriteFailure = 'failed' | 'tooLarge';

export type QuizAnswers = Pick<Settings, 'defaultStart' | 'defaultEnd' | 'presetChosen'>;

/** An action throws on an invalid draft or setting, which the next launch would discard. */
export interface AppActions {
  addZone(draft: ZoneDraft): void;
  updateZone(id: string, draft: ZoneDraft): void;
  deleteZone(id: string): void;
  /** targetIndex is the zone's index after the move, clamped to the list. */
  moveZone(id: string, targetIndex: number): void;
  updateSettings(changes: Partial<Settings>): void;
  /** Keeps the current zones if replacementDrafts is null. */
  finishQuiz(answers: QuizAnswers, replacementDrafts: ZoneDraft[] | null): void;
  resetRegistry(): void;
  setCursorMinute(minute: number | null): void;
  dismissCorruption(): void;
  retryWrite(): void;
}

export interface AppState extends UserData {
  /** Elapsed minutes from the start of the device day. Not persisted. */
  cursorMinute: number | null;
  corruption: Corruption | null;
  writeFailure: WriteFailure | null;
  actions: AppActions;
}

export type AppStore = StoreApi<AppState>;

function createActions({ getState, setState }: AppStore, services: Services): AppActions {
  function getTimestamp(): string {
    return new Date(services.clock.now()).toISOString();
  }

  function createZone(draft: ZoneDraft, order: number): Zone {
    const id = services.idGenerator.createId();
    const createdAt = getTimestamp();
    return { id, ...zoneDraftSchema.parse(draft), order, createdAt, updatedAt: createdAt };
  }

  function mergeSettings(changes: Partial<Settings>): Settings {
    return settingsSchema.parse({ ...getState().settings, ...changes });
  }

  function setZones(zones: Zone[]): void {
    setState(normalizeUserData({ zones, settings: getState().settings }));
  }

  return {
    addZone(draft) {
      const { zones } = getState();
      setZones([...zones, createZone(draft, zones.length)]);
    },
    updateZone(id, draft) {
      const changes = { ...zoneDraftSchema.parse(draft), updatedAt: getTimestamp() };
      setZones(getState().zones.map((zone) => (zone.id === id ? { ...zone, ...changes } : zone)));
    },
    deleteZone(id) {
      setZones(getState().zones.filter((zone) => zone.id !== id));
    },
    moveZone(id, targetIndex) {
      const zones = [...getState().zones];
      const sourceIndex = zones.findIndex((zone) => zone.id === id);
      const clampedIndex = Math.max(0, Math.min(targetIndex, zones.length - 1));
      if (sourceIndex === -1 || sourceIndex === clampedIndex) return;
      const [movedZone] = zones.splice(sourceIndex, 1);
      zones.splice(clampedIndex, 0, movedZone);
      setZones(zones);
    },
    updateSettings(changes) {
      setState({ settings: pruneExcludedIds(mergeSettings(changes), getState().zones) });
    },
    finishQuiz(answers, replacementDrafts) {
      const settings = mergeSettings({ ...answers, onboardingDone: true, quizDone: true });
      if (replacementDrafts === null) {
        setState({ settings });
        return;
      }
      const zones = replacementDrafts.map((draft, order) => createZone(draft, order));
      setState(normalizeUserData({ zones, settings }));
    },
    resetRegistry() {
      const settings = { ...DEFAULT_SETTINGS, onboardingDone: true };
      setState({ zones: [], settings, cursorMinute: null });
    },
    setCursorMinute(cursorMinute) {
      setState({ cursorMinute });
    },
    // The persistence subscriber starts a write when either notice is cleared.
    dismissCorruption() {
      setState({ corruption: null });
    },
    retryWrite() {
      setState({ writeFailure: null });
    },
  };
}

export function createAppStore(
  userData: UserData,
  corruption: Corruption | null,
  services: Services,
): AppStore {
  return createStore<AppState>((_setState, _getState, store) => ({
    ...userData,
    cursorMinute: null,
    corruption,
    writeFailure: null,
    actions: createActions(store, services),
  }));
}
