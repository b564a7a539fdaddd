import { v4 } from 'uuid';

/** Creates a record's UUID, which is also its idempotency key. */
export function createId() {
  return v4();
}
