import { once } from 'node:events';
import path from 'node:path';
import { Worker } from 'node:worker_threads';
import pLimit from 'p-limit';
import { createFieldError } from '../../../http/errors.ts';
import { TOO_MUCH_DATA_MESSAGE, type Table } from './table.ts';
import type { WorkerInput, WorkerOutput } from './worker.ts';

// The extension is .ts in the sources and .js in the build.
const WORKER_PATH = path.join(import.meta.dirname, `worker${path.extname(import.meta.filename)}`);
const WORKER_TIMEOUT_MS = 30_000;
const WORKER_HEAP_MB = 768;
const limitConcurrency = pLimit(2);

/** Parses a CSV or .xlsx file in a worker thread, so that a large file stalls no other request. */
export async function readTable(input: WorkerInput): Promise<Table> {
  const output = await limitConcurrency(runWorker, input);
  if ('errorMessage' in output) throw createFieldError('file', output.errorMessage, 'invalid_file');
  return output.table;
}

async function runWorker(workerData: WorkerInput): Promise<WorkerOutput> {
  const worker = new Worker(WORKER_PATH, { workerData, resourceLimits: { maxOldGenerationSizeMb: WORKER_HEAP_MB } });
  try {
    const [output] = await once(worker, 'message', { signal: AbortSignal.timeout(WORKER_TIMEOUT_MS) });
    return output;
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    if (code !== 'ABORT_ERR' && code !== 'ERR_WORKER_OUT_OF_MEMORY') throw error;
    return { errorMessage: TOO_MUCH_DATA_MESSAGE };
  } finally {
    await worker.terminate();
  }
}
