import fc from 'fast-check';

import { DAY_MS } from '@/lib/time/timeZones';

import { NETWORK_FAULTS } from './networkFaults';

const WEIGHT_BY_KIND = {
  createTrip: 1,
  editTrip: 4,
  deleteTrip: 1,
  addSpot: 4,
  editSpot: 7,
  reorderSpots: 2,
  deleteSpot: 1,
  startSync: 4,
  completeSync: 3,
  toggleConnection: 1,
  networkFault: 4,
  clockJump: 2,
  kill: 2,
};

type StepKind = keyof typeof WEIGHT_BY_KIND;

const kindArbitrary = fc.oneof(
  ...Object.entries(WEIGHT_BY_KIND).map(([kind, weight]) => ({
    arbitrary: fc.constant(kind as StepKind),
    weight,
  })),
);

/** Each kind reads only the properties that it needs. */
const stepArbitrary = fc.record({
  kind: kindArbitrary,
  phoneIndex: fc.nat(1),
  /** How long the step waits, so that it falls at any point of a running sync. */
  delayMs: fc.nat(15),
  /** Selects a trip or a spot, modulo their number. */
  recordIndex: fc.nat(3),
  tripGroup: fc.constantFrom('details', 'visibility', 'timeZone', 'cover'),
  spotGroup: fc.constantFrom('description', 'time', 'location', 'media'),
  /** Determines the edited values. */
  value: fc.nat(9999),
  fault: fc.constantFrom(...NETWORK_FAULTS),
  passedRequestCount: fc.nat(4),
  passedWriteCount: fc.nat(20),
  clockErrorMs: fc.constantFrom(-DAY_MS, 0, DAY_MS),
});

export type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

export const stepsArbitrary = fc.array(stepArbitrary, { minLength: 20, maxLength: 32 });
