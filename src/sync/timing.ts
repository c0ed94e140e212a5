const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;
const BASE_TIMEOUT_MS = 30_000;
// 32 kbit/s, which a weak mobile signal still carries.
const MIN_BYTES_PER_MS = 4;

/** Returns an exponential delay with jitter, so that devices do not retry in step after an outage. */
export function getRetryDelay(failureCount: number): number {
  const maxDelay = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return maxDelay * (0.5 + Math.random() / 2);
}

/** Returns the timeout of a request that transfers `byteCount` bytes. */
export function getTransferTimeout(byteCount: number): number {
  return BASE_TIMEOUT_MS + Math.ceil(byteCount / MIN_BYTES_PER_MS);
}

/** Runs `work` while `request` is in flight. It waits for both, also when one of them rejects. */
export async function runDuringRequest<Response, Result>(
  request: Promise<Response>,
  work: () => Promise<Result>,
): Promise<[Response, Result]> {
  const isSettled = Promise.allSettled([request]);
  // The request leaves the device before `work` blocks the thread. Android pauses the timers of an
  // app in the background, so the response also ends the wait.
  await Promise.race([isSettled, new Promise(resolve => setTimeout(resolve, 0))]);
  const result = await work().finally(() => isSettled);
  return [await request, result];
}
