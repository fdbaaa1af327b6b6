import { getSyncEngine } from '@/features/sync';
import { updateDraft } from '@/features/postcards/services/draftEdits';
import type { PostcardContent } from '@/lib/postcards/types';

import { SAMPLE_CONTENT } from '../testing/serverPostcards';
import { createServerTrip, type SpotFields } from '../testing/serverTrips';
import { press, renderApp, screen } from './renderApp';
import { createSignedInPhone } from './testPhone';

const STEP_TITLES = ['Photo', 'Message', 'Recipient', 'Preview', 'Confirm'];

/** Returns a signed-in phone that has pulled a trip with one spot in Lisbon. */
export async function createSenderPhone(spotFields: SpotFields = {}) {
  const sender = await createSignedInPhone();
  const spots = [{ lat: 38.7139, lon: -9.1394, ...spotFields }];
  const trip = await createServerTrip(sender.account, { spots });
  await getSyncEngine(sender.scope).pull();
  return { ...sender, tripId: trip.id, spotId: trip.spots[0].id };
}

/** Presses Continue on each step from the one titled `fromTitle` until `toTitle` shows. */
export async function continueSteps(fromTitle: string, toTitle: string) {
  const titles = STEP_TITLES.slice(STEP_TITLES.indexOf(fromTitle), STEP_TITLES.indexOf(toTitle));
  for (const name of titles) {
    await screen.findByRole('heading', { name });
    await press('Continue');
  }
  await screen.findByRole('heading', { name: toTitle });
}

/** Stores a valid draft with `fields`, starts the app on it, and continues to `stepTitle`. */
export async function openDraftAtStep(stepTitle: string, fields: Partial<PostcardContent> = {}) {
  const sender = await createSenderPhone();
  const draftId = crypto.randomUUID();
  await updateDraft(sender.scope, draftId, { ...SAMPLE_CONTENT, spotId: sender.spotId, ...fields });
  const app = renderApp(sender.phone, `/postcards/drafts/${draftId}`);
  await continueSteps('Photo', stepTitle);
  return { ...sender, ...app, draftId };
}
