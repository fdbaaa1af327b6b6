import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

const STOP_DURATION_MS = 2400;

export interface Replay {
  /** Null while the replay is closed. */
  stopIndex: number | null;
  isPlaying: boolean;
  /** Continues, or starts from the first stop if the replay is closed or has ended. */
  play(): void;
  pause(): void;
  /** Shows the stop at `stopIndex`, and pauses there. */
  seek(stopIndex: number): void;
  close(): void;
}

/** Steps through `stopCount` stops. It does not advance while another screen covers the map. */
export function useReplay(stopCount: number): Replay {
  const [state, setState] = useState<{ stopIndex: number; isPaused: boolean } | null>(null);
  const isFocused = useIsFocused();
  const lastIndex = stopCount - 1;
  const stopIndex = state && Math.min(state.stopIndex, lastIndex);
  const hasNextStop = stopIndex !== null && stopIndex < lastIndex;
  const isPlaying = hasNextStop && !state?.isPaused;

  useEffect(() => {
    if (!isPlaying || !isFocused) return;
    const timer = setTimeout(
      () => setState({ stopIndex: stopIndex + 1, isPaused: false }),
      STOP_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [isFocused, isPlaying, stopIndex]);

  return {
    stopIndex,
    isPlaying,
    play: () => setState({ stopIndex: hasNextStop ? stopIndex : 0, isPaused: false }),
    pause: () => setState((current) => current && { ...current, isPaused: true }),
    seek: (index) => setState({ stopIndex: index, isPaused: true }),
    close: () => setState(null),
  };
}
