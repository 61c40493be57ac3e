import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

const DURATION_MS = 600;
const STEP_INTERVAL_MS = 30;

/** Returns a factor that rises from 0 to 1 after mounting. Under reduced motion it starts at 1. */
export function useCountUpFactor(): number {
  const isMotionReduced = useReducedMotion();
  const [factor, setFactor] = useState(0);
  useEffect(() => {
    const startTimeMs = Date.now();
    const intervalId = setInterval(() => {
      const elapsedMs = Date.now() - startTimeMs;
      setFactor(Math.min(elapsedMs / DURATION_MS, 1));
      if (elapsedMs >= DURATION_MS) clearInterval(intervalId);
    }, STEP_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);
  return isMotionReduced ? 1 : factor;
}
