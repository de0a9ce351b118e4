const INITIAL_DELAY_MS = 1_000;
const MAX_DELAY_MS = 30_000;

/** Exponential backoff. The jitter spreads out clients that lost the server at the same time. */
export function getBackoffDelay(failureCount: number): number {
  const delay = Math.min(MAX_DELAY_MS, INITIAL_DELAY_MS * 2 ** (failureCount - 1));
  return delay * (0.5 + Math.random() / 2);
}
