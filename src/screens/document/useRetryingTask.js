import { useSheets } from '../../components';

/**
 * Returns `runWithRetry(task, failure)`. If `task` rejects, it shows `failure` in a sheet with Retry.
 * It resolves to the result of `task`, or to undefined once the officer stops retrying.
 */
export function useRetryingTask() {
  const sheets = useSheets();

  return async function runWithRetry(task, failure) {
    try {
      return await task();
    } catch (error) {
      const isRetried = await sheets.showFailure({
        error,
        canRetry: true,
        ...failure,
      });
      return isRetried ? runWithRetry(task, failure) : undefined;
    }
  };
}
