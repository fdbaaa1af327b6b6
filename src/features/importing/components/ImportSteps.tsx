import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { strings } from '@/shared/constants/strings';

import type { ImportStore } from '../services/importStore';
import { DescribeStep } from './DescribeStep';
import { EditStep } from './EditStep';
import { FinishStep } from './FinishStep';
import { ImportProgressView } from './ImportProgressView';
import { LocationQuestionSheet } from './LocationQuestionSheet';
import { TimeQuestionSheet } from './TimeQuestionSheet';
import { TimeZoneOfferSheet } from './TimeZoneOfferSheet';

interface ImportStepsProps {
  tripId: string;
  store: ImportStore;
}

/** Renders the current step of an import whose photos have been picked. */
export function ImportSteps({ tripId, store }: ImportStepsProps): ReactNode {
  const state = useStore(store);
  const { step, drafts, question, offeredTimeZone } = state;
  const draft = drafts[state.draftIndex];

  if (step === 'reading' || step === 'saving') {
    return (
      <ImportProgressView
        title={strings.importing.progress.titles[step]}
        progress={state.progress}
        onStop={store.stopProcessing}
      />
    );
  }
  if (step === 'finished' || !draft) return <FinishStep tripId={tripId} store={store} />;

  return (
    <>
      {step === 'editing' ? (
        <EditStep key={draft.id} store={store} draft={draft} />
      ) : (
        <DescribeStep store={store} draft={draft} />
      )}
      {offeredTimeZone && (
        <TimeZoneOfferSheet
          offeredTimeZone={offeredTimeZone}
          tripTimeZone={state.trip.timeZone}
          onAnswer={store.answerTimeZoneOffer}
        />
      )}
      {question === 'time' && <TimeQuestionSheet store={store} />}
      {question === 'location' && <LocationQuestionSheet store={store} />}
    </>
  );
}
