import { useEffect, useState } from 'react';
import { MOTION_MS } from '@/constants';

/** The value, once it has stopped changing. */
export function useDebounced<Value>(value: Value, delayMs: number = MOTION_MS.quick): Value {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);
  return settled;
}
