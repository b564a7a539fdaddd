import { useEffect, useState } from 'react';

const DELAY_MS = 250;

/** Returns `value` once it has stayed the same for a pause in typing. */
export function useDebouncedValue(value) {
  const [settledValue, setSettledValue] = useState(value);
  useEffect(() => {
    const timeoutId = setTimeout(() => setSettledValue(value), DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [value]);
  return settledValue;
}
