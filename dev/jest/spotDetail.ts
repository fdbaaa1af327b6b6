import { Image } from 'expo-image';
import { waitFor, within } from 'expo-router/testing-library';

import { createSpot, type SpotChanges } from '@/lib/journal/spotEdits';
import { createTrip, type TripChanges } from '@/lib/journal/tripEdits';
import { storePhoto } from '@/lib/photos/photoFiles';
import { HOUR_MS } from '@/lib/time/timeZones';

import type { TestAccount } from '../testing/testAccount';
import { buildQuadrantPhotoUri, readPhoto } from './pixels';
import { renderApp, screen } from './renderApp';
import { createSignedInPhone } from './testPhone';

const FIRST_TAKEN_AT_MS = Date.parse('2024-05-01T10:00:00+01:00');

/**
 * Creates a Lisbon trip on a new phone and opens its first spot. By default the spots show the
 * quadrant photo, have no location, and are an hour apart from 2024-05-01 10:00+01:00.
 */
export async function openSpotDetail(spotFields: SpotChanges[] = [{}], tripFields?: TripChanges) {
  const { phone, account, scope } = await createSignedInPhone();
  const trip = await createTrip(scope, {
    title: 'Lisbon Week',
    timeZone: 'Europe/Lisbon',
    ...tripFields,
  });
  const spots = [];
  for (const [index, fields] of spotFields.entries()) {
    const { mediaKey, ...size } = await storePhoto(scope, buildQuadrantPhotoUri());
    const takenAt = new Date(FIRST_TAKEN_AT_MS + index * HOUR_MS).toISOString();
    const defaults = { takenAt, utcOffsetMinutes: 60, originalMediaKey: mediaKey, ...size };
    spots.push(await createSpot(scope, trip.id, { ...defaults, ...fields }));
  }
  const url = `/trips/${trip.id}/spots/${spots[0]!.id}`;
  return { phone, account, trip, spots, url, ...renderApp(phone, url) };
}

/** Decodes the photo that Spot Detail shows for a trip of one spot. */
export async function readDisplayedPhoto() {
  const gallery = await screen.findByRole('img', { name: /^Photo:/ });
  const { source } = within(gallery).UNSAFE_getByType(Image).props;
  return readPhoto(source.uri, source.headers);
}

export async function readServerChanges(account: TestAccount) {
  const { data } = await account.api.GET('/sync/changes');
  return data!;
}

/** Waits until the server has a spot with the `expected` fields. */
export function expectSyncedSpot(account: TestAccount, expected: object): Promise<void> {
  return waitFor(async () => {
    const { spots } = await readServerChanges(account);
    expect(spots).toContainEqual(expect.objectContaining(expected));
  });
}
