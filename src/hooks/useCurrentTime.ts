import { useEffect, useReducer } from 'react';
import { subscribeToForeground } from '../services/subscribeToForeground';

// setTimeout overflows past 24 days, so a distant deadline is reached in steps.
const MAX_TIMER_DELAY_MS = 60 * 60_000;

/** Returns the current time, and re-renders on foreground and at `deadlineMs`. */
export function useCurrentTime(deadlineMs: number | null): Date {
  const [renderCount, requestRender] = useReducer(count => count + 1, 0);
  const now = new Date();
  const isDeadlinePending = deadlineMs !== null && deadlineMs > now.getTime();

  useEffect(() => subscribeToForeground(requestRender), []);
  useEffect(() => {
    if (!isDeadlinePending) {
      return undefined;
    }
    const timer = setTimeout(
      requestRender,
      Math.min(deadlineMs - Date.now(), MAX_TIMER_DELAY_MS),
    );
    return () => clearTimeout(timer);
  }, [deadlineMs, isDeadlinePending, renderCount]);

  return now;
}
