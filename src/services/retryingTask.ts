const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

export interface RetryingTask {
  /** Runs the task as soon as no other run is in progress. */
  schedule(): void;
  stop(): void;
}

/** Serializes runs of `task` and retries a failure with exponential backoff. */
export function createRetryingTask(task: () => Promise<void>): RetryingTask {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isRunning = false;
  let isRerunRequested = false;
  let isStopped = false;

  function scheduleAfter(delayMs: number): void {
    clearTimeout(timer);
    if (!isStopped) {
      timer = setTimeout(runTask, delayMs);
    }
  }

  async function runTask(): Promise<void> {
    isRunning = true;
    isRerunRequested = false;
    try {
      await task();
      failureCount = 0;
    } catch {
      failureCount += 1;
    }
    isRunning = false;
    if (isRerunRequested) {
      scheduleAfter(0);
    } else if (failureCount > 0) {
      scheduleAfter(
        Math.min(
          INITIAL_RETRY_DELAY_MS * 2 ** (failureCount - 1),
          MAX_RETRY_DELAY_MS,
        ),
      );
    }
  }

  return {
    schedule() {
      if (isRunning) {
        isRerunRequested = true;
      } else {
        scheduleAfter(0);
      }
    },
    stop() {
      isStopped = true;
      clearTimeout(timer);
    },
  };
}
