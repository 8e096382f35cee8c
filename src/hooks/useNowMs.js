import { useEffect, useState } from 'react';
import { useServices } from './useServices.js';

/** The current time, refreshed every `intervalMs` and when the app returns to the foreground. */
export function useNowMs(intervalMs = 60_000) {
  const { getNowMs, appState } = useServices();
  const [nowMs, setNowMs] = useState(getNowMs);

  useEffect(() => {
    const updateTime = () => setNowMs(getNowMs());
    const timer = setInterval(updateTime, intervalMs);
    const unsubscribe = appState.subscribe(updateTime);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [appState, getNowMs, intervalMs]);

  return nowMs;
}
