// The real timer, so that this also works in a test that fakes the global ones.
import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 10;
const MAX_POLL_COUNT = 3000;

/** Resolves once `condition()` resolves to a truthy value. */
export async function waitUntil(condition) {
  for (let pollCount = 0; !(await condition()); pollCount++) {
    if (pollCount === MAX_POLL_COUNT) {
      throw new Error(`Timed out waiting until ${condition}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
}
