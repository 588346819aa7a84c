import { fromKysely, PgBoss } from 'pg-boss';
import type { Logger } from 'pino';
import { tasks as registeredTasks } from './registry.ts';
import type { TaskQueue } from './task.ts';

const QUEUE_OPTIONS = { notify: true, retryLimit: 8, retryDelay: 30, retryBackoff: true };

export async function startTaskQueue(databaseUrl: string, logger: Logger, tasks = registeredTasks): Promise<TaskQueue> {
  const boss = new PgBoss({ connectionString: databaseUrl, max: 3, useListenNotify: true });
  boss.on('error', (error) => logger.warn({ err: error }, 'Task queue error'));
  await boss.start();
  for (const task of tasks) await boss.createQueue(task.name, QUEUE_OPTIONS);

  return {
    async enqueue({ database }, task, payload) {
      // CamelCasePlugin would rename the columns that pg-boss reads from its own results.
      await boss.send(task.name, payload, { db: fromKysely(database.withoutPlugins()) });
    },
    async startWorkers(context) {
      for (const task of tasks) {
        if (task.schedule) await boss.schedule(task.name, task.schedule, {}, { tz: context.timeZone });
        await boss.work<object>(task.name, async (queueItems) => {
          try {
            for (const { data } of queueItems) await task.run(context, data);
          } catch (error) {
            logger.error({ err: error, task: task.name }, 'Task failed');
            throw error;
          }
        });
      }
    },
    stop: () => boss.stop(),
  };
}
