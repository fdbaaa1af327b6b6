import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand';

import { storeEditedPhoto } from '@/features/editor';
import type { LibraryAsset } from '@/lib/adapters/photoLibrary';
import type { EditRecipe } from '@/lib/database/types';
import { updateTrip } from '@/lib/journal/tripEdits';
import type { UserScope } from '@/lib/session/userScope';

import type {
  CameraCapture,
  DraftChanges,
  ImportState,
  ProgressOptions,
  SavedSpot,
  SpotDraft,
} from '../types';
import {
  changeDraft,
  findSavePrompt,
  INITIAL_IMPORT_STATE,
  listUnsavedDrafts,
  markDraftSaved,
  openDescribe,
  openNextDraft,
  planTimeZone,
  removeCurrentDraft,
} from '../utils/importState';
import { classifyPhotoError } from './photoErrors';
import { readAssetDrafts, readCaptureDraft, type ReadResult } from './readDrafts';
import { saveDraft, saveDrafts } from './saveDrafts';
import { loadTripContext } from './tripContext';

/** One import into one trip, from picking the photos to their spots. */
export interface ImportStore extends StoreApi<ImportState> {
  startWithAssets(assets: LibraryAsset[]): Promise<void>;
  startWithCapture(capture: CameraCapture): Promise<void>;
  answerTimeZoneOffer(isAccepted: boolean): void;
  openEditor(): void;
  openDescribe(draftIndex: number): void;
  applyEdit(draft: SpotDraft, recipe: EditRecipe | null): Promise<void>;
  changeDraft(draftId: string, changes: DraftChanges): void;
  removeCurrentDraft(): void;
  /** Requests the save of one draft, after which the next unsaved one opens. */
  saveDraft(draftId: string): Promise<void>;
  /** Requests the save of every unsaved draft. */
  saveAll(): Promise<void>;
  /** Gives `draft` the edit `recipe` before `saveAll`. With null, it keeps its earlier edit. */
  saveAllWithEdit(draft: SpotDraft, recipe: EditRecipe | null): Promise<void>;
  /** Asks the next open question of the requested save or, with none left, commits it. */
  continueSave(): Promise<void>;
  dismissQuestion(): void;
  /** Stops reading or saving. Saved spots remain. */
  stopProcessing(): void;
  returnToPicker(): void;
}

export function createImportStore(
  scope: UserScope,
  tripId: string,
  onTimeZoneSwitched: (timeZone: string) => void,
): ImportStore {
  const store = createStore<ImportState>(() => INITIAL_IMPORT_STATE);
  const { getState, setState } = store;
  // Two saves at once, as after a double tap, would each create a spot for the same draft.
  const saveMutex = new Mutex();
  let abortController = new AbortController();

  function startProcessing(
    step: 'reading' | 'saving',
    totalCount: number,
  ): Required<ProgressOptions> {
    abortController = new AbortController();
    const { signal } = abortController;
    setState({ step, progress: { completedCount: 0, totalCount } });
    return { signal, onProgress: (progress) => setState(signal.aborted ? {} : { progress }) };
  }

  async function saveTimeZone(): Promise<void> {
    if (!getState().hasUnsavedTimeZone) return;
    const { timeZone, isTimeZoneChosen } = getState().trip;
    await updateTrip(scope, tripId, { timeZone, isTimeZoneChosen });
    setState({ hasUnsavedTimeZone: false });
    if (!isTimeZoneChosen) onTimeZoneSwitched(timeZone);
  }

  async function startReview({ drafts, failures }: ReadResult): Promise<void> {
    setState({
      ...INITIAL_IMPORT_STATE,
      ...planTimeZone(await loadTripContext(scope, tripId), drafts),
      step: drafts.length > 0 ? 'editing' : 'finished',
      drafts,
      readFailures: failures,
    });
  }

  async function storeEdit(draft: SpotDraft, recipe: EditRecipe | null): Promise<void> {
    try {
      const edit = recipe && {
        recipe,
        photo: await storeEditedPhoto(scope, draft.sourceUri, recipe),
      };
      setState(changeDraft(getState(), draft.id, { edit }));
    } catch (error) {
      throw classifyPhotoError(scope, error);
    }
  }

  function recordSave(draft: SpotDraft, savedSpot: SavedSpot): void {
    setState(markDraftSaved(getState(), draft, savedSpot));
  }

  async function saveOneDraft(draftId: string): Promise<void> {
    await saveTimeZone();
    const draft = listUnsavedDrafts(getState()).find(({ id }) => id === draftId);
    if (draft) recordSave(draft, await saveDraft(scope, tripId, draft));
    setState(openNextDraft);
  }

  async function saveUnsavedDrafts(): Promise<void> {
    const drafts = listUnsavedDrafts(getState());
    const options = startProcessing('saving', drafts.length);
    try {
      await saveTimeZone();
      const saveFailures = await saveDrafts(scope, tripId, drafts, {
        ...options,
        onSaved: recordSave,
      });
      setState(options.signal.aborted ? openNextDraft : { step: 'finished', saveFailures });
    } catch (error) {
      setState(openNextDraft);
      throw error;
    }
  }

  async function requestSave(draftId: string | null): Promise<void> {
    setState({ requestedDraftId: draftId, question: null });
    const prompt = findSavePrompt(getState());
    if (prompt) setState(prompt);
    else
      await saveMutex.runExclusive(() => (draftId ? saveOneDraft(draftId) : saveUnsavedDrafts()));
  }

  return {
    ...store,
    async startWithAssets(assets) {
      const options = startProcessing('reading', assets.length);
      const result = await readAssetDrafts(scope, assets, options);
      if (!options.signal.aborted) await startReview(result);
    },
    async startWithCapture(capture) {
      const { signal } = startProcessing('reading', 1);
      const draft = await readCaptureDraft(scope, capture);
      if (!signal.aborted) await startReview({ drafts: [draft], failures: [] });
    },
    answerTimeZoneOffer(isAccepted) {
      const { trip, offeredTimeZone: timeZone } = getState();
      if (isAccepted && timeZone) {
        setState({ trip: { ...trip, timeZone, isTimeZoneChosen: true }, hasUnsavedTimeZone: true });
      }
      setState({ offeredTimeZone: null });
    },
    openEditor: () => setState({ step: 'editing' }),
    openDescribe: (draftIndex) => setState(openDescribe(getState(), draftIndex)),
    async applyEdit(draft, recipe) {
      await storeEdit(draft, recipe);
      if (getState().step === 'editing') setState(openDescribe(getState(), getState().draftIndex));
    },
    changeDraft: (draftId, changes) => setState(changeDraft(getState(), draftId, changes)),
    removeCurrentDraft: () => setState(removeCurrentDraft),
    saveDraft: requestSave,
    saveAll: () => requestSave(null),
    async saveAllWithEdit(draft, recipe) {
      if (recipe) await storeEdit(draft, recipe);
      await requestSave(null);
    },
    continueSave: () => requestSave(getState().requestedDraftId),
    dismissQuestion: () => setState({ question: null }),
    stopProcessing() {
      abortController.abort();
      // A download cannot be cancelled, so reading does not wait for the photos in progress.
      if (getState().step === 'reading') setState(INITIAL_IMPORT_STATE);
    },
    returnToPicker: () => setState(INITIAL_IMPORT_STATE),
  };
}
