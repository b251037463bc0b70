import { Logger, parseCronItems, run, type Runner, type TaskList } from 'graphile-worker';
import { sql } from 'kysely';
import type { JobQueue } from './jobQueue';

const CONCURRENT_JOB_COUNT = 4;

export function createPostgresJobQueue(connectionString: string): JobQueue {
  let runner: Runner | null = null;

  return {
    async enqueue(connection, job, payload, options = {}) {
      await sql`select graphile_worker.add_job(
        ${job.name}, ${JSON.stringify(payload)}::json,
        run_at => ${options.runAt ?? null}, job_key => ${options.key ?? null}
      )`.execute(connection);
    },

    async start(jobs, context) {
      const taskList: TaskList = {};
      for (const job of jobs) {
        taskList[job.name] = (payload) => job.run(context, job.payloadSchema.parse(payload));
      }
      runner = await run({
        connectionString,
        taskList,
        concurrency: CONCURRENT_JOB_COUNT,
        maxPoolSize: CONCURRENT_JOB_COUNT,
        noHandleSignals: true,
        parsedCronItems: parseCronItems(
          jobs.flatMap(({ name, schedule }) => (schedule ? [{ task: name, match: schedule }] : [])),
        ),
        logger: new Logger(
          () => (level, message) =>
            level === 'error' ? context.log.error(message) : context.log.debug(message),
        ),
      });
    },

    async stop() {
      await runner?.stop();
    },
  };
}
