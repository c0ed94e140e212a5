import type { SqlConnection } from '../../database/connection';
import { toStorageError } from './storageErrors';

interface WorkerReply {
  requestId: number;
  result?: unknown;
  error?: string;
}

/** Opens the database in `directoryName` through `public/sqlite-worker.js`. */
export async function openWorkerConnection(directoryName: string): Promise<SqlConnection> {
  const worker = new Worker('/sqlite-worker.js', { type: 'module' });
  const replyHandlers = new Map<number, (reply: WorkerReply) => void>();
  let lastRequestId = 0;

  worker.onmessage = ({ data }: MessageEvent<WorkerReply>) =>
    replyHandlers.get(data.requestId)?.(data);
  worker.onerror = event => {
    replyHandlers.forEach((handle, requestId) =>
      handle({ requestId, error: `The SQLite worker failed: ${event.message}` }),
    );
  };

  function sendRequest<Result>(operation: string, argument?: unknown): Promise<Result> {
    const requestId = ++lastRequestId;
    return new Promise((resolve, reject) => {
      replyHandlers.set(requestId, ({ result, error }) => {
        replyHandlers.delete(requestId);
        if (error === undefined) {
          resolve(result as Result);
        } else {
          reject(toStorageError(new Error(error)));
        }
      });
      worker.postMessage({ requestId, operation, argument });
    });
  }

  try {
    await sendRequest('open', directoryName);
  } catch (error) {
    worker.terminate();
    throw error;
  }
  return {
    query: (sql, parameters = []) => sendRequest('query', { sql, parameters }),
    executeBatch: statements => sendRequest('executeBatch', statements),
    close: () => sendRequest<void>('close').finally(() => worker.terminate()),
  };
}
