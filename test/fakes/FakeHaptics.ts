import type { Haptics } from '@/app/services/haptics';

export class FakeHaptics implements Haptics {
  tickCount = 0;
  tapCount = 0;
  longPressCount = 0;

  playTick(): void {
    this.tickCount += 1;
  }

  playTap(): void {
    this.tapCount += 1;
  }

  playLongPress(): void {
    this.longPressCount += 1;
  }
}
