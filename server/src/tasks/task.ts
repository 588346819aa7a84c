import type { Context } from '../context.ts';

/** Background work. A task that throws is retried, so `run` must be idempotent. */
export interface Task<Payload extends object = object> {
  name: string;
  /** A cron expression in the company time zone, for a task that runs by itself with an empty payload. */
  schedule?: string;
  run(context: Context, payload: Payload): Promise<void>;
}

export interface TaskQueue {
  /** Joins the transaction of `context.database`, so the task runs only after a commit. */
  enqueue<Payload extends object>(context: Context, task: Task<Payload>, payload: Payload): Promise<void>;
  startWorkers(context: Context): Promise<void>;
  stop(): Promise<void>;
}
