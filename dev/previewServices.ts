import { MS_PER_SECOND } from '@/app/domain/time/units';
import type { Clock } from '@/app/services/clock';
import type { Services } from '@/app/services/services';
import type { Storage } from '@/app/services/storage';

export interface PreviewOptions {
  /** The ISO instant at which the clock starts. Defaults to the system time. */
  now?: string;
  /** The device zone. Defaults to the browser's. */
  tzId?: string;
  /** The operation that always fails. */
  fault?: 'read' | 'write' | 'render';
}

function createPreviewClock({ now, tzId, fault }: PreviewOptions): Clock {
  const offsetMs = now === undefined ? 0 : Date.parse(now) - Date.now();
  if (Number.isNaN(offsetMs)) throw new RangeError(`now must be an ISO instant, received ${now}`);
  const deviceTzId = tzId ?? Intl.DateTimeFormat().resolvedOptions().timeZone;
  const listeners = new Set<() => void>();

  function emitTick(): void {
    setTimeout(emitTick, MS_PER_SECOND - ((Date.now() + offsetMs) % MS_PER_SECOND));
    listeners.forEach((listener) => listener());
  }
  emitTick();

  return {
    now: () => Date.now() + offsetMs,
    getTimeZoneId() {
      if (fault === 'render') throw new Error('getTimeZoneId failed because fault is "render"');
      return deviceTzId;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    resync() {},
  };
}

function createPreviewStorage({ fault }: PreviewOptions): Storage {
  return {
    async getItem(key) {
      if (fault === 'read') throw new Error('getItem failed because fault is "read"');
      return localStorage.getItem(key);
    },
    async setItem(key, value) {
      if (fault === 'write') throw new Error('setItem failed because fault is "write"');
      localStorage.setItem(key, value);
    },
  };
}

export function seedStorage(storedValues: Record<string, string>): void {
  localStorage.clear();
  for (const [key, value] of Object.entries(storedValues)) localStorage.setItem(key, value);
}

export function createPreviewServices(options: PreviewOptions): Services {
  return {
    clock: createPreviewClock(options),
    storage: createPreviewStorage(options),
    haptics: { playTick() {}, playTap() {}, playLongPress() {} },
    keepAwake: { setEnabled() {} },
    idGenerator: { createId: () => crypto.randomUUID() },
  };
}
