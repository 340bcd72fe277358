import {useEffect, useState} from 'react';

const SECOND_MS = 1000;

interface Countdown {
  remainingSeconds: number;
  restartCountdown(): void;
}

/** Measures elapsed time, because a phone pauses timers while the app is in the background. */
export function useCountdown(durationSeconds: number): Countdown {
  const [startTime, setStartTime] = useState(Date.now);
  const [elapsedSeconds, setElapsedSeconds] = useState(0);
  const isRunning = elapsedSeconds < durationSeconds;

  useEffect(() => {
    if (!isRunning) {
      return;
    }
    const timer = setInterval(
      () => setElapsedSeconds(Math.round((Date.now() - startTime) / SECOND_MS)),
      SECOND_MS,
    );
    return () => clearInterval(timer);
  }, [isRunning, startTime]);

  return {
    remainingSeconds: isRunning ? durationSeconds - elapsedSeconds : 0,
    restartCountdown() {
      setStartTime(Date.now());
      setElapsedSeconds(0);
    },
  };
}
