import { useEffect, useState } from 'react';

/** Returns `value` once it has stayed the same for `delayMs`. */
export function useDebouncedValue(value, delayMs) {
  const [settledValue, setSettledValue] = useState(value);
  useEffect(() => {
    const timeoutId = setTimeout(() => setSettledValue(value), delayMs);
    return () => clearTimeout(timeoutId);
  }, [value, delayMs]);
  return settledValue;
}
