import { getDescriptionError } from '../schema';
import type {
  DraftChanges,
  ImportState,
  SavedSpot,
  SpotDraft,
  TimeIssue,
  TripContext,
} from '../types';
import { needsLocation } from './draftLocations';
import { findTimeIssues } from './timeIssues';
import { suggestTimeZone } from './timeZoneSuggestion';

type StateChanges = Partial<ImportState>;

export const INITIAL_IMPORT_STATE: ImportState = {
  step: 'picking',
  trip: { spots: [], timeZone: 'UTC', isTimeZoneChosen: false },
  hasUnsavedTimeZone: false,
  offeredTimeZone: null,
  drafts: [],
  draftIndex: 0,
  requestedDraftId: null,
  question: null,
  progress: { completedCount: 0, totalCount: 0 },
  readFailures: [],
  saveFailures: [],
};

export function listUnsavedDrafts({ drafts }: ImportState): SpotDraft[] {
  return drafts.filter((draft) => !draft.isSaved);
}

/** Returns whether an unsaved draft may hold what another import could not read from the library. */
export function hasUnsavedInput(state: ImportState): boolean {
  return listUnsavedDrafts(state).some(
    (draft) => draft.asset === null || draft.edit !== null || draft.hasOpenedDescribe,
  );
}

export function listRequestedDrafts(state: ImportState): SpotDraft[] {
  const { requestedDraftId } = state;
  return listUnsavedDrafts(state).filter(({ id }) => !requestedDraftId || id === requestedDraftId);
}

export function listRequestedTimeIssues(state: ImportState): TimeIssue[] {
  const requestedDrafts = listRequestedDrafts(state);
  return findTimeIssues(state.drafts, state.trip).filter(({ draft }) =>
    requestedDrafts.includes(draft),
  );
}

/** Switches a zone that the user never chose for a trip's first photos, and otherwise offers it. */
export function planTimeZone(trip: TripContext, drafts: SpotDraft[]): StateChanges {
  const timeZone = suggestTimeZone(drafts, trip.timeZone);
  if (timeZone && trip.spots.length === 0 && !trip.isTimeZoneChosen) {
    return { trip: { ...trip, timeZone }, hasUnsavedTimeZone: true };
  }
  return { trip, offeredTimeZone: timeZone };
}

function mergeDraft(state: ImportState, draftId: string, fields: Partial<SpotDraft>): StateChanges {
  return {
    drafts: state.drafts.map((draft) => (draft.id === draftId ? { ...draft, ...fields } : draft)),
  };
}

export function changeDraft(
  state: ImportState,
  draftId: string,
  changes: DraftChanges,
): StateChanges {
  return mergeDraft(state, draftId, { ...changes, isSaved: false });
}

export function markDraftSaved(
  state: ImportState,
  draft: SpotDraft,
  savedSpot: SavedSpot,
): StateChanges {
  // A draft that changed during its save is another object by now, and needs another save.
  return mergeDraft(state, draft.id, { savedSpot, isSaved: state.drafts.includes(draft) });
}

export function openDescribe(state: ImportState, draftIndex: number): StateChanges {
  const drafts = state.drafts.map((draft, index) =>
    index === draftIndex ? { ...draft, hasOpenedDescribe: true } : draft,
  );
  return { step: 'describing', drafts, draftIndex };
}

/** Opens the first unsaved draft from `draftIndex` on, wrapping around. With none, it finishes. */
export function openNextDraft(state: ImportState): StateChanges {
  const { drafts, draftIndex } = state;
  const draft = [...drafts.slice(draftIndex), ...drafts].find(({ isSaved }) => !isSaved);
  if (!draft) return { step: 'finished' };
  const step = draft.hasOpenedDescribe ? 'describing' : 'editing';
  return { step, draftIndex: drafts.indexOf(draft) };
}

export function removeCurrentDraft(state: ImportState): StateChanges {
  const drafts = state.drafts.filter((_, index) => index !== state.draftIndex);
  return { drafts, ...openNextDraft({ ...state, drafts }) };
}

/** Returns what the user must correct or answer before the requested save, or null. */
export function findSavePrompt(state: ImportState): StateChanges | null {
  const invalidIndex = state.drafts.findIndex((draft) => getDescriptionError(draft.description));
  if (invalidIndex >= 0) return openDescribe(state, invalidIndex);
  // Times come first, because the suggested locations depend on them.
  if (listRequestedTimeIssues(state).length > 0) return { question: 'time' };
  return listRequestedDrafts(state).some(needsLocation) ? { question: 'location' } : null;
}
