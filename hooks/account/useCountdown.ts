import { useEffect, useState } from 'react';

const SECOND_MS = 1_000;

interface Countdown {
  remainingSeconds: number;
  start(durationSeconds: number): void;
}

/** Counts down by the clock, because timers pause while the app is in the background. */
export function useCountdown(): Countdown {
  const [{ endTimeMs, remainingSeconds }, setState] = useState({
    endTimeMs: 0,
    remainingSeconds: 0,
  });
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => {
      const seconds = Math.round((endTimeMs - Date.now()) / SECOND_MS);
      setState({ endTimeMs, remainingSeconds: Math.max(0, seconds) });
    }, SECOND_MS);
    return (): void => clearInterval(timer);
  }, [endTimeMs, isRunning]);

  return {
    remainingSeconds,
    start: (durationSeconds) =>
      setState({
        endTimeMs: Date.now() + durationSeconds * SECOND_MS,
        remainingSeconds: durationSeconds,
      }),
  };
}
