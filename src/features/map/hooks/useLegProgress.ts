import { useEffect, useState } from 'react';
import { Easing } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

const LEG_DURATION_MS = 900;
const applyEasing = Easing.inOut(Easing.quad);

/**
 * Returns the travelled fraction of the leg that ends at `stopIndex`. It rises from 0 to 1 when
 * `stopIndex` advances by one, and is 1 after any other change.
 */
export function useLegProgress(stopIndex: number | null): number {
  const isMotionReduced = useReducedMotion();
  const [leg, setLeg] = useState({ stopIndex, progress: 1 });
  if (leg.stopIndex !== stopIndex) {
    const isNextStop = leg.stopIndex !== null && stopIndex === leg.stopIndex + 1;
    setLeg({ stopIndex, progress: isNextStop && !isMotionReduced ? 0 : 1 });
  }
  const isAnimating = leg.progress < 1;

  useEffect(() => {
    if (!isAnimating) return;
    const startMs = Date.now();
    let frameId = requestAnimationFrame(updateProgress);

    function updateProgress(): void {
      const fraction = Math.min(1, (Date.now() - startMs) / LEG_DURATION_MS);
      setLeg((current) => ({ ...current, progress: applyEasing(fraction) }));
      if (fraction < 1) frameId = requestAnimationFrame(updateProgress);
    }

    return () => cancelAnimationFrame(frameId);
  }, [isAnimating, stopIndex]);

  return leg.progress;
}
