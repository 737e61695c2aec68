import type { NetworkStatus } from '@/lib/device/networkStatus';

import { Emitter } from '../../test/simulator/emitter';

export class FakeNetworkStatus implements NetworkStatus {
  private isReachable = true;
  private readonly changes = new Emitter<boolean>();

  isOnline(): boolean {
    return this.isReachable;
  }

  setOnline(isOnline: boolean): void {
    if (isOnline === this.isReachable) return;
    this.isReachable = isOnline;
    this.changes.emit(isOnline);
  }

  addChangeListener(listener: () => void): () => void {
    return this.changes.addListener(listener);
  }
}
