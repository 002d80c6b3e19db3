const BACKOFF_MS = [5_000, 30_000, 120_000];

/**
 * Keeps one request going at a time for as long as there is something to do. After a failure it
 * tries again in 5 s, 30 s and 2 min, and from then on only when woken.
 */
export class Sender {
  private running: Promise<void> | null = null;
  private woken = false;
  private stopped = false;
  private failures = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;

  /** `exchange` makes one request, and says whether another is needed. */
  constructor(private readonly exchange: () => Promise<boolean>) {}

  /** Resolves when there is nothing left to send, or sending has failed. */
  wake(): Promise<void> {
    this.woken = true;
    return (this.running ??= this.drain());
  }

  /** The line is back: the waits start again from the shortest. */
  reconnected(): Promise<void> {
    this.failures = 0;
    return this.wake();
  }

  get idle(): Promise<void> {
    return this.running ?? Promise.resolve();
  }

  stop(): void {
    this.stopped = true;
    clearTimeout(this.timer);
  }

  private async drain(): Promise<void> {
    // Ops of one tap go in one request.
    await Promise.resolve();
    while (this.woken && !this.stopped) {
      this.woken = false;
      clearTimeout(this.timer);
      try {
        if (await this.exchange()) this.woken = true;
        this.failures = 0;
      } catch {
        this.retryLater();
      }
    }
    this.running = null;
  }

  private retryLater(): void {
    const wait = BACKOFF_MS[this.failures++];
    if (wait !== undefined && !this.stopped) this.timer = setTimeout(() => void this.wake(), wait);
  }
}
