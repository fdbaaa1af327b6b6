import type { LibraryAsset } from '@/lib/adapters/photoLibrary';
import type { UserScope } from '@/lib/session/userScope';
import { splitIntoChunks } from '@/shared/utils/chunks';

import { MAX_PHOTOS_PER_IMPORT } from '../constants';
import type { ImportProgress, ImportResult, ProgressOptions, SpotDraft } from '../types';
import { findTimeIssues } from '../utils/timeIssues';
import { readAssetDrafts } from './readDrafts';
import { saveDrafts } from './saveDrafts';
import { loadTripContext } from './tripContext';

async function fillMissingTimes(
  scope: UserScope,
  tripId: string,
  drafts: SpotDraft[],
): Promise<SpotDraft[]> {
  const issues = findTimeIssues(drafts, await loadTripContext(scope, tripId));
  return drafts.map((draft) => {
    const issue = issues.find((other) => other.draft === draft && other.reason === 'missing');
    return { ...draft, time: issue?.neighbourTime ?? draft.time };
  });
}

/**
 * Imports any number of `assets` unedited, as consecutive imports of MAX_PHOTOS_PER_IMPORT. It asks
 * nothing: an undated photo takes the time of its neighbour in `assets`, a photo without a
 * position gets none, and the trip keeps its zone. Spots saved before `signal` aborts remain.
 */
export async function importAssets(
  scope: UserScope,
  tripId: string,
  assets: LibraryAsset[],
  { signal, onProgress }: ProgressOptions = {},
): Promise<ImportResult> {
  const result: ImportResult = { savedCount: 0, failures: [] };
  let progress = { readCount: 0, completedCount: 0, totalCount: assets.length };

  function reportProgress(changes: Partial<ImportProgress>): void {
    progress = { ...progress, ...changes };
    onProgress?.(progress);
  }

  for (const batch of splitIntoChunks(assets, MAX_PHOTOS_PER_IMPORT)) {
    const { drafts, failures: readFailures } = await readAssetDrafts(scope, batch, {
      signal,
      onProgress: () => reportProgress({ readCount: progress.readCount + 1 }),
    });
    if (signal?.aborted) break;
    result.failures.push(...readFailures);

    const previousCount = result.savedCount + result.failures.length;
    const datedDrafts = await fillMissingTimes(scope, tripId, drafts);
    const saveFailures = await saveDrafts(scope, tripId, datedDrafts, {
      signal,
      onSaved: () => (result.savedCount += 1),
      onProgress: ({ completedCount }) =>
        reportProgress({ completedCount: previousCount + completedCount }),
    });
    result.failures.push(...saveFailures);
  }
  return result;
}
