import { deleteSpots, type SpotChanges, updateSpots } from '@/lib/journal/spotEdits';
import { createTrip, deleteTrip, type TripChanges, updateTrip } from '@/lib/journal/tripEdits';
import type { UserScope } from '@/lib/session/userScope';

import { addTinySpot, storeTinyPhoto } from '../tinyPhotos';
import type { SyncModel } from './model';
import type { SimulatedPhone } from './simulatedPhone';
import type { Step } from './steps';

const TIME_ZONES = ['Europe/Lisbon', 'Asia/Tokyo', 'America/Lima', 'Africa/Nairobi'];
const VISIBILITIES = ['private', 'unlisted'] as const;

interface ActionContext {
  scope: UserScope;
  phone: SimulatedPhone;
  model: SyncModel;
  step: Step;
}

function pickElement<Value>(values: readonly Value[], index: number): Value | undefined {
  return values[index % values.length];
}

function buildTripChanges({ phone, step: { tripGroup, value } }: ActionContext): TripChanges {
  switch (tripGroup) {
    case 'details':
      return { title: `Title ${value}`, summary: `Summary ${value}` };
    case 'visibility':
      return { visibility: pickElement(VISIBILITIES, value) };
    case 'timeZone':
      return { timeZone: pickElement(TIME_ZONES, value) };
    case 'cover':
      return { coverSpotId: pickElement(phone.records.spots, value)?.id ?? null };
  }
}

async function buildSpotChanges({
  scope,
  step: { spotGroup, value },
}: ActionContext): Promise<SpotChanges> {
  switch (spotGroup) {
    case 'description':
      return { description: `Description ${value}` };
    case 'time':
      return {
        takenAt: new Date(Date.UTC(2024, 4, 1, 0, value)).toISOString(),
        utcOffsetMinutes: value % 600,
      };
    case 'location':
      return { lat: 38 + value / 10_000, lon: -9, cityOverride: `City ${value}` };
    case 'media':
      return { editedMediaKey: await storeTinyPhoto(scope), width: 1 + (value % 2048) };
  }
}

/** The model takes the values from `getChanges`, and only the timestamps from the phone. */
async function editSpots(
  { scope, phone, model, step }: ActionContext,
  group: string,
  spotIds: string[],
  getChanges: (spot: { id: string }) => SpotChanges,
): Promise<void> {
  await updateSpots(scope, spotIds, getChanges);
  for (const spot of phone.records.spots.filter(({ id }) => spotIds.includes(id))) {
    model.recordEdit(step.phoneIndex, { ...spot, ...getChanges(spot) }, group);
  }
}

/** Makes the edit of `step` through the app's services, and records it once it has committed. */
export async function performUserAction(context: ActionContext): Promise<void> {
  const { scope, phone, model, step } = context;
  const trip = pickElement(phone.records.trips, step.recordIndex);
  const spot = pickElement(phone.records.spots, step.recordIndex);
  const tripSpotIds = phone.records.spots
    .filter(({ tripId }) => tripId === trip?.id)
    .map(({ id }) => id);

  if (step.kind === 'createTrip' || !trip) {
    const fields = { title: `Trip ${step.value}`, timeZone: 'Europe/Lisbon' };
    model.recordCreation(step.phoneIndex, await createTrip(scope, fields));
  } else if (step.kind === 'editTrip') {
    const changes = buildTripChanges(context);
    await updateTrip(scope, trip.id, changes);
    const editedTrip = phone.records.trips.find(({ id }) => id === trip.id)!;
    model.recordEdit(step.phoneIndex, { ...editedTrip, ...changes }, step.tripGroup);
  } else if (step.kind === 'deleteTrip') {
    await deleteTrip(scope, trip.id);
    for (const recordId of [trip.id, ...tripSpotIds]) model.recordDeletion(recordId);
  } else if (step.kind === 'addSpot' || !spot) {
    model.recordCreation(step.phoneIndex, await addTinySpot(scope, trip.id));
  } else if (step.kind === 'editSpot') {
    const changes = await buildSpotChanges(context);
    await editSpots(context, step.spotGroup, [spot.id], () => changes);
  } else if (step.kind === 'reorderSpots') {
    await editSpots(context, 'order', tripSpotIds, ({ id }) => ({
      manualOrder: true,
      orderInDay: (tripSpotIds.indexOf(id) + step.value) % tripSpotIds.length,
      orderDate: '2024-05-01',
    }));
  } else if (step.kind === 'deleteSpot') {
    await deleteSpots(scope, [spot.id]);
    model.recordDeletion(spot.id);
  }
}
