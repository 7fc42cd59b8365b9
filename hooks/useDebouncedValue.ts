import { useEffect, useState } from 'react';

/** Returns the latest `value` that was unchanged for `delayMs`, or `initialValue` before the first. */
export function useDebouncedValue<Value>(
  value: Value,
  delayMs: number,
  initialValue: Value,
): Value {
  const [debouncedValue, setDebouncedValue] = useState(initialValue);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);
  return debouncedValue;
}
