import { useCallback, useSyncExternalStore } from 'react';

/** Counts down to a time on the phone's clock, and stops at zero. */
export function useSecondsUntil(deadline: number): number {
  const subscribe = useCallback(
    (onTick: () => void) => {
      const timer = setInterval(() => {
        if (Date.now() >= deadline) clearInterval(timer);
        onTick();
      }, 250);
      return () => clearInterval(timer);
    },
    [deadline],
  );
  return useSyncExternalStore(subscribe, () => Math.max(0, Math.ceil((deadline - Date.now()) / 1000)));
}
