import { randomUUID } from 'node:crypto';
import type { Job, JobQueue } from '@carreta/server/jobs/jobQueue';
import type { ServerContext } from '@carreta/server/serverContext';

const RETRY_DELAY_MS = 5_000;

interface QueuedJob {
  job: Job;
  payload: unknown;
  runAtMs: number;
}

export interface FakeJobQueue extends JobQueue {
  /** Runs jobs until none is due on the server's clock. A job that throws is due again after RETRY_DELAY_MS. */
  runDueJobs(): Promise<void>;
}

/** Keeps jobs in memory and runs no schedules. Without pollIntervalMs, jobs run only through runDueJobs. */
export function createFakeJobQueue({ pollIntervalMs }: { pollIntervalMs?: number } = {}): FakeJobQueue {
  const jobsByKey = new Map<string, QueuedJob>();
  let context: ServerContext;
  let stopPolling: (() => void) | undefined;

  async function runDueJobs(): Promise<void> {
    for (const [key, queued] of jobsByKey) {
      const nowMs = context.clock.getTime().getTime();
      if (queued.runAtMs > nowMs) {
        continue;
      }
      jobsByKey.delete(key);
      try {
        await queued.job.run(context, queued.payload);
      } catch (error) {
        context.log.warn({ err: error, job: queued.job.name }, 'job failed');
        jobsByKey.set(key, { ...queued, runAtMs: nowMs + RETRY_DELAY_MS });
      }
    }
  }

  return {
    runDueJobs,
    async enqueue(_connection, job, payload, options) {
      jobsByKey.set(options?.key ?? randomUUID(), { job, payload, runAtMs: options?.runAt?.getTime() ?? 0 });
    },
    async start(_jobs, serverContext) {
      context = serverContext;
      if (pollIntervalMs !== undefined) {
        const timer = setInterval(() => void runDueJobs(), pollIntervalMs);
        stopPolling = () => clearInterval(timer);
      }
    },
    stop: async () => stopPolling?.(),
  };
}
