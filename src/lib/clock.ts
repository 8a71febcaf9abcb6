import { useSyncExternalStore } from 'react';

import { MINUTE_MS } from './berlin-time';

const TICK_MS = 1000;

const listeners = new Set<() => void>();
let timer: ReturnType<typeof setInterval> | undefined;

function subscribeToClock(listener: () => void): () => void {
  if (listeners.size === 0)
    timer = setInterval(() => listeners.forEach((notify) => notify()), TICK_MS);
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) clearInterval(timer);
  };
}

/** The start of the current minute, in epoch milliseconds. Renders again when it changes. */
export function useNow(): number {
  return useSyncExternalStore(
    subscribeToClock,
    () => Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS,
  );
}

/** Renders again once `deadline` (epoch milliseconds) is reached. */
export function useHasPassed(deadline: number): boolean {
  return useSyncExternalStore(subscribeToClock, () => Date.now() >= deadline);
}
