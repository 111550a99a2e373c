import type { KeepAwake } from '@/app/services/keepAwake';

export class FakeKeepAwake implements KeepAwake {
  isEnabled = false;

  setEnabled(isEnabled: boolean): void {
    this.isEnabled = isEnabled;
  }
}
