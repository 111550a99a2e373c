import type { Clock } from '@/app/services/clock';

/** A clock that changes only when the test steps it. Each step notifies the subscribers once. */
export class FakeClock implements Clock {
  private readonly listeners = new Set<() => void>();
  private instant: number;
  private tzId: string;

  constructor(isoString: string, tzId: string) {
    this.instant = Date.parse(isoString);
    this.tzId = tzId;
  }

  now(): number {
    return this.instant;
  }

  getTimeZoneId(): string {
    return this.tzId;
  }

  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  resync(): void {
    this.listeners.forEach((listener) => listener());
  }

  advance(durationMs: number): void {
    this.instant += durationMs;
    this.resync();
  }

  setTime(isoString: string): void {
    this.instant = Date.parse(isoString);
    this.resync();
  }

  setTimeZoneId(tzId: string): void {
    this.tzId = tzId;
    this.resync();
  }
}
