/** Runs `work` one call at a time. Requests that arrive during a run share the one run that follows. */
export class CoalescingTask {
  private currentRun: Promise<void> | null = null;
  private nextRun: Promise<void> | null = null;

  /** `work` must not reject. */
  constructor(private readonly work: () => Promise<void>) {}

  /** Resolves after a run that began no earlier than this call. */
  run(): Promise<void> {
    if (this.nextRun) {
      return this.nextRun;
    }
    if (this.currentRun) {
      this.nextRun = this.currentRun.then(() => {
        this.nextRun = null;
        return this.run();
      });
      return this.nextRun;
    }
    this.currentRun = this.work().finally(() => {
      this.currentRun = null;
    });
    return this.currentRun;
  }

  async waitUntilIdle(): Promise<void> {
    while (this.nextRun ?? this.currentRun) {
      await (this.nextRun ?? this.currentRun);
    }
  }
}
