import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useAppStore } from '@/app/contexts/AppContext';
import type { Settings } from '@/app/domain/settings';
import type { WorkingHours } from '@/app/domain/shifts';
import type { AppActions, AppState } from '@/app/store/appStore';

export function useAppState<Value>(selectValue: (state: AppState) => Value): Value {
  return useStore(useAppStore(), selectValue);
}

export function useActions(): AppActions {
  return useAppState((state) => state.actions);
}

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useAppState((state) => state.settings[key]);
}

export function useDefaultHours(): WorkingHours {
  return useAppState(
    useShallow(({ settings }) => ({
      workStart: settings.defaultStart,
      workEnd: settings.defaultEnd,
    })),
  );
}
