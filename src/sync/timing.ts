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

/** Lets a request that has just started leave the device before the caller blocks the thread. */
export function yieldToNetwork(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

/** Waits for both promises, also when one rejects, and returns the value of the first. */
export async function waitForBoth<Value>(
  first: Promise<Value>,
  second: Promise<unknown>,
): Promise<Value> {
  await Promise.allSettled([first, second]);
  await second;
  return first;
}
