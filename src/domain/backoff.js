const FIRST_DELAY_MS = 2000;

/** Exponential backoff with jitter: between half of the nominal delay and all of it. */
export function getRetryDelay(failureCount, maxDelayMs) {
  const nominalDelayMs = Math.min(
    FIRST_DELAY_MS * 2 ** (failureCount - 1),
    maxDelayMs,
  );
  return Math.round((nominalDelayMs * (1 + Math.random())) / 2);
}
