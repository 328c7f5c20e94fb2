import { getFailure } from './audioError';
import { raceAbort } from './raceAbort';

/** Tells a request that the system broke by suspending the app from one that really failed. */
export class ForegroundTracker {
  private isForeground = true;
  private changeCount = 0;
  private foregroundCallbacks: (() => void)[] = [];

  setForeground(isForeground: boolean): void {
    if (isForeground === this.isForeground) return;
    this.isForeground = isForeground;
    this.changeCount += 1;
    if (isForeground) for (const callback of this.foregroundCallbacks.splice(0)) callback();
  }

  /** Runs `task` again, in the foreground, when it loses its connection after a time outside it. */
  async retryIfSuspended(task: () => Promise<void>, signal: AbortSignal): Promise<void> {
    const initialChangeCount = this.changeCount;
    try {
      await task();
    } catch (error) {
      const wasSuspended = !this.isForeground || this.changeCount !== initialChangeCount;
      const failure = getFailure(error);
      if (!wasSuspended || (failure !== 'connection' && failure !== 'timeout')) throw error;
      await raceAbort(this.waitForForeground(), signal);
      await this.retryIfSuspended(task, signal);
    }
  }

  private async waitForForeground(): Promise<void> {
    if (!this.isForeground)
      await new Promise<void>((resolve) => this.foregroundCallbacks.push(resolve));
  }
}
