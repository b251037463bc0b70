import type { z } from 'zod';
import type { Connection } from '../database/serverDatabase';
import type { ServerContext } from '../serverContext';

/** Durable background work. A job that throws is retried with backoff, so it must be safe to run twice. */
export interface Job<Payload = unknown> {
  name: string;
  payloadSchema: z.ZodType<Payload>;
  /** A crontab pattern in UTC, for a job that runs by itself. */
  schedule?: string;
  run(context: ServerContext, payload: Payload): Promise<void>;
}

export function defineJob<Payload>(job: Job<Payload>): Job<Payload> {
  return job;
}

export interface EnqueueOptions {
  runAt?: Date;
  /** Replaces a waiting job with the same key. */
  key?: string;
}

export interface JobQueue {
  /** The job is committed or rolled back with the connection's transaction. */
  enqueue<Payload>(
    connection: Connection,
    job: Job<Payload>,
    payload: Payload,
    options?: EnqueueOptions,
  ): Promise<void>;
  start(jobs: readonly Job[], context: ServerContext): Promise<void>;
  stop(): Promise<void>;
}
