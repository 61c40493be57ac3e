import { useCallback, useEffect, useRef, useState } from 'react';

/** Returns a flag, and a function that sets it until `durationMs` after its latest call. */
export function useTimedFlag(durationMs: number): [boolean, () => void] {
  const [isSet, setIsSet] = useState(false);
  const timeoutIdRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timeoutIdRef.current), []);

  const setFlag = useCallback(() => {
    setIsSet(true);
    clearTimeout(timeoutIdRef.current);
    timeoutIdRef.current = setTimeout(() => setIsSet(false), durationMs);
  }, [durationMs]);
  return [isSet, setFlag];
}
