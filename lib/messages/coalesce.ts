/** Returns a function that runs `task`, one run at a time. All calls during a run cause one more run after it. */
export function coalesceRuns(task: () => Promise<unknown>): () => Promise<void> {
  let activeRuns: Promise<void> | null = null;
  let isRunRequested = false;

  async function runWhileRequested(): Promise<void> {
    try {
      while (isRunRequested) {
        isRunRequested = false;
        await task();
      }
    } finally {
      activeRuns = null;
    }
  }

  return () => {
    isRunRequested = true;
    activeRuns ??= runWhileRequested();
    return activeRuns;
  };
}
