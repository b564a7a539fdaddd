import { useRef, useState } from 'react';

/** `runTask(task)` resolves to the result of `task`, or to undefined while one is running, as after a double tap. */
export function useExclusiveTask() {
  const [isRunning, setIsRunning] = useState(false);
  // A second tap can arrive before `isRunning` has rendered.
  const isRunningRef = useRef(false);

  async function runTask(task) {
    if (isRunningRef.current) {
      return undefined;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      return await task();
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { isRunning, runTask };
}
