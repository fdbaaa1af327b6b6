import { router } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { toast } from 'sonner-native';
import { useStore } from 'zustand';

import { getErrorCode } from '@/lib/errors';
import { Button } from '@/shared/components/Button';
import { FormIntro } from '@/shared/components/FormIntro';
import { NavigationBar } from '@/shared/components/NavigationBar';
import { Screen } from '@/shared/components/Screen';
import { strings } from '@/shared/constants/strings';
import { playSuccessHaptic } from '@/shared/utils/haptics';

import { useImportAction } from '../hooks/useImportAction';
import type { ImportStore } from '../services/importStore';
import type { ImportFailure } from '../types';
import { hasUnsavedInput } from '../utils/importState';
import { ImportFailureList } from './ImportFailureList';
import { ImportProgressView } from './ImportProgressView';

const texts = strings.importing.result;
const PERMANENT_ERROR_CODES = ['photo_unreadable', 'trip_full'];

function isRetryable({ error }: ImportFailure): boolean {
  return !PERMANENT_ERROR_CODES.includes(getErrorCode(error));
}

function openTrip(tripId: string): void {
  router.dismissTo(`/trips/${tripId}`);
}

interface FinishStepProps {
  tripId: string;
  store: ImportStore;
}

/** Returns to the trip, after listing the photos that failed, if any did. */
export function FinishStep({ tripId, store }: FinishStepProps): ReactNode {
  const state = useStore(store);
  const { drafts, readFailures, saveFailures } = state;
  const failures = [...readFailures, ...saveFailures];
  const isSuccess = failures.length === 0;
  const savedCount = drafts.filter((draft) => draft.isSaved).length;
  const canRetrySave = saveFailures.some(isRetryable);
  // Reading again replaces the drafts.
  const canRetryRead = readFailures.some(isRetryable) && !hasUnsavedInput(state);
  const retry = useImportAction(() =>
    canRetrySave
      ? store.saveAll()
      : store.startWithAssets(readFailures.flatMap(({ asset }) => asset ?? [])),
  );

  useEffect(() => {
    if (!isSuccess) return;
    playSuccessHaptic();
    toast.success(texts.added(savedCount));
    openTrip(tripId);
  }, [isSuccess, savedCount, tripId]);

  if (isSuccess) {
    // This shows during the transition back to the trip.
    return (
      <ImportProgressView
        title={strings.importing.progress.titles.saving}
        progress={{ completedCount: savedCount, totalCount: savedCount }}
        onStop={() => openTrip(tripId)}
      />
    );
  }

  const footer = (
    <>
      {(canRetrySave || canRetryRead) && (
        <Button label={strings.common.tryAgain} variant="secondary" onPress={retry.mutate} />
      )}
      <Button label={strings.common.done} onPress={() => openTrip(tripId)} />
    </>
  );
  return (
    <Screen
      isScrollable
      header={<NavigationBar title={strings.importing.title} leading="close" />}
      footer={footer}
    >
      <FormIntro
        title={texts.failedTitle(failures.length)}
        message={savedCount > 0 ? texts.othersAdded(savedCount) : texts.noneAdded}
      />
      <ImportFailureList failures={failures} />
    </Screen>
  );
}
