import type { TestServer } from './fixtures';

const ROUND_COUNT = 6;
const ROUND_DURATION_MS = 60_000;

/** Advances the server's clock by several minutes, and runs the jobs and retries that become due. */
export async function runJobsWithRetries({ jobQueue, clock }: TestServer): Promise<void> {
  for (let index = 0; index < ROUND_COUNT; index++) {
    await jobQueue.runDueJobs();
    clock.advanceTime(ROUND_DURATION_MS);
  }
}
