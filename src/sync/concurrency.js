/** Returns a function that runs the tasks given to it one at a time, in order. */
export function createSerialQueue() {
  let tail = Promise.resolve();
  return task => {
    const result = tail.then(task);
    tail = result.catch(() => {});
    return result;
  };
}

/**
 * Returns a function that runs `task`, never twice at once. Calls made during a run share the next
 * run, so each promise settles after a run that started after its call.
 */
export function createCoalescedTask(task) {
  const enqueue = createSerialQueue();
  let nextRun = null;
  return () => {
    nextRun ??= enqueue(() => {
      nextRun = null;
      return task();
    });
    return nextRun;
  };
}

/** Resolves when `promise` does or after `timeoutMs`, whichever is first. */
export function waitAtMost(promise, timeoutMs) {
  let timer;
  const timeout = new Promise(resolve => {
    timer = setTimeout(resolve, timeoutMs);
  });
  return Promise.race([promise, timeout]).finally(() => clearTimeout(timer));
}
