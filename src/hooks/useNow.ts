import moment from 'moment';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { Now } from '../domain/tasks/agenda';

const REFRESH_INTERVAL_MS = 30_000;

export function getNow(): Now {
  const now = moment();
  return { instant: now.toISOString(), date: now.format('YYYY-MM-DD') };
}

/** The present, refreshed often enough for a task to turn overdue while it is on screen. */
export function useNow(): Now {
  const [now, setNow] = useState(getNow);
  useEffect(() => {
    const refreshNow = () => setNow(getNow());
    const timer = setInterval(refreshNow, REFRESH_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', refreshNow);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, []);
  return now;
}
