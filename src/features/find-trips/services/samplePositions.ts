import { getDistanceKm, type Position } from '@/lib/geometry';
import { getDeviceTimeZone, getOffsetMinutes } from '@/lib/time/timeZones';
import { splitIntoChunks } from '@/shared/utils/chunks';

import type { DatedAsset, ScannedAsset } from '../types';
import { getDayNumber } from '../utils/assetTimes';
import { MAX_NEARBY_GAP_MS, MIN_AWAY_DISTANCE_KM } from '../utils/detectTrips';
import { splitIntoRuns } from '../utils/sequences';

/** Also the maximum number of native calls in flight. */
const DAYS_PER_BATCH = 16;
const MIN_MOVE_DISTANCE_KM = MIN_AWAY_DISTANCE_KM / 2;
/** A day is probed from its end, which tells best where the night was spent. */
const DAY_PROBE_FRACTIONS = [1, 0.67, 0.33, 0];
const BISECTION_PROBE_FRACTIONS = [0.5, 0.25, 0.75, 0, 1];

interface Slot {
  asset: DatedAsset;
  index: number;
  /** Undefined until it has been read or skipped. */
  position?: Position | null;
}

interface Sample extends Slot {
  position: Position;
}

interface SamplingOptions {
  readPosition: (assetId: string) => Promise<Position | null>;
  /** Aborting starts no further read. The result is then incomplete. */
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

/** Tells whether a trip can begin or end between two samples. */
function canContainEdge(start: Sample | undefined, end: Sample): boolean {
  return (
    start === undefined ||
    getDistanceKm(start.position, end.position) >= MIN_MOVE_DISTANCE_KM ||
    end.asset.createdAtMs - start.asset.createdAtMs > MAX_NEARBY_GAP_MS
  );
}

/**
 * Reads the positions that detection needs, since each costs a native call: one for each day, then
 * a binary search wherever a trip can begin or end. `assets` must be sorted oldest first.
 */
export async function samplePositions(
  assets: DatedAsset[],
  { readPosition, signal, onProgress }: SamplingOptions,
): Promise<ScannedAsset[]> {
  const slots: Slot[] = assets.map((asset, index) => ({ asset, index }));

  /** Reads the slots at `fractions` of `range` until one has a position. */
  async function probeRange(range: Slot[], fractions: number[]): Promise<Sample | null> {
    for (const fraction of fractions) {
      const slot = range[Math.round(fraction * (range.length - 1))];
      if (!slot || signal.aborted) break;
      if (slot.position === undefined) slot.position = await readPosition(slot.asset.id);
      if (slot.position) return { ...slot, position: slot.position };
    }
    return null;
  }

  async function sampleDay(daySlots: Slot[]): Promise<Sample | null> {
    const sample = await probeRange(daySlots, DAY_PROBE_FRACTIONS);
    // Skips the rest of the day, so that a binary search spends no probe on it.
    if (!sample) for (const slot of daySlots) slot.position = null;
    return sample;
  }

  async function bisectInterval(start: Sample | undefined, end: Sample): Promise<void> {
    if (!canContainEdge(start, end)) return;
    const range = slots
      .slice(start?.index ?? 0, end.index)
      .filter((slot) => slot.position === undefined);
    const middle = await probeRange(range, BISECTION_PROBE_FRACTIONS);
    if (!middle) return;
    await bisectInterval(start, middle);
    await bisectInterval(middle, end);
  }

  const offsetMinutes = getOffsetMinutes(Date.now(), getDeviceTimeZone());
  const days = splitIntoRuns(
    slots,
    (previous, next) =>
      getDayNumber(previous.asset, offsetMinutes) === getDayNumber(next.asset, offsetMinutes),
  );
  const batches = splitIntoChunks(days, DAYS_PER_BATCH);
  let previousSample: Sample | undefined;
  for (const [batchIndex, batch] of batches.entries()) {
    const daySamples = await Promise.all(batch.map((day) => sampleDay(day.items)));
    const samples = daySamples.filter((sample) => sample !== null);
    await Promise.all(
      samples.map((sample, index) => bisectInterval(samples[index - 1] ?? previousSample, sample)),
    );
    if (signal.aborted) break;
    previousSample = samples.at(-1) ?? previousSample;
    onProgress((batchIndex + 1) / batches.length);
  }
  return slots.map(({ asset, position = null }) => ({ ...asset, position }));
}
