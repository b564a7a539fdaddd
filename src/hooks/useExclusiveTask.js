import { useRef, useState } from 'react';

/** `runTask(task)` runs an async task, unless one is running already, as after a double tap. */
export function useExclusiveTask() {
  const [isRunning, setIsRunning] = useState(false);
  // A second tap can arrive before `isRunning` has rendered.
  const isRunningRef = useRef(false);

  async function runTask(task) {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await task();
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { isRunning, runTask };
}
