/** Waits on behalf of requests, and abandons them all when the desktop stops. */
export class Clock {
  private readonly timers = new Set<ReturnType<typeof setTimeout>>();
  private busyUntil = 0;

  wait(ms = 0): Promise<void> {
    if (ms <= 0) return Promise.resolve();
    return new Promise((resolve) => {
      const timer = setTimeout(() => {
        this.timers.delete(timer);
        resolve();
      }, ms);
      this.timers.add(timer);
    });
  }

  /** Waits behind all earlier turns. Keeping a deadline stops timer drift from adding up. */
  takeTurn(ms = 0): Promise<void> {
    const now = performance.now();
    this.busyUntil = Math.max(this.busyUntil, now) + ms;
    return this.wait(Math.ceil(this.busyUntil - now));
  }

  abandonAll(): void {
    this.timers.forEach((timer) => clearTimeout(timer));
    this.timers.clear();
    this.busyUntil = 0;
  }
}
