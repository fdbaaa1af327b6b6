import { useEffect, useState } from 'react';

const SECOND_MS = 1000;

/** Returns how many of `durationSeconds` remain since the component mounted. */
export function useCountdown(durationSeconds: number): number {
  const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds);

  useEffect(() => {
    // Timers pause while the user is in their mail app, so each tick reads the clock.
    const endTimeMs = Date.now() + durationSeconds * SECOND_MS;
    const timer = setInterval(() => {
      const seconds = Math.max(0, Math.round((endTimeMs - Date.now()) / SECOND_MS));
      setRemainingSeconds(seconds);
      if (seconds === 0) clearInterval(timer);
    }, SECOND_MS);
    return () => clearInterval(timer);
  }, [durationSeconds]);

  return remainingSeconds;
}
