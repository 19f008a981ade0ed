import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { SECOND } from '../../domain/limits';

/** The time, near enough for "today" and "5 minutes ago" to stay true on a screen that is left open. */
export function useNow() {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const tick = () => setNow(Date.now());
    const timer = setInterval(tick, 20 * SECOND);
    const waking = AppState.addEventListener('change', tick);
    return () => {
      clearInterval(timer);
      waking.remove();
    };
  }, []);
  return now;
}
