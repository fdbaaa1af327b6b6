import { Redirect, router } from 'expo-router';
import type { ReactNode } from 'react';
import { toast } from 'sonner-native';

import { ImportProgressView } from '@/features/importing';
import { useAssetSelection } from '@/features/library';
import { MAX_SPOTS_PER_TRIP } from '@/lib/limits';
import { strings } from '@/shared/constants/strings';
import { playSuccessHaptic } from '@/shared/utils/haptics';

import { FailureStep } from '../components/FailureStep';
import { ReviewStep } from '../components/ReviewStep';
import { useProposal } from '../hooks/useLibraryScan';
import { useProposalImport } from '../hooks/useProposalImport';
import { useProposalTitle } from '../hooks/useProposalTitle';
import type { ProposalImport, TripProposal } from '../types';

const texts = strings.findTrips;

/** Replaces this screen, so that going back from the map leads to the remaining proposals. */
function openTripMap(tripId: string): void {
  router.replace(`/trips/${tripId}?view=map`);
}

function openTripOnSuccess({ tripId, failures }: ProposalImport): void {
  if (!tripId || failures.length > 0) return;
  playSuccessHaptic();
  openTripMap(tripId);
}

interface ProposalStepsProps {
  proposal: TripProposal;
}

function ProposalSteps({ proposal }: ProposalStepsProps): ReactNode {
  const { title } = useProposalTitle(proposal);
  const selection = useAssetSelection({
    initialAssets: proposal.preselectedAssets,
    maxCount: MAX_SPOTS_PER_TRIP,
    onLimitExceeded: () => toast(texts.review.limit(MAX_SPOTS_PER_TRIP)),
  });
  const { isImporting, progress, result, startImport, stopImport, clearResult } = useProposalImport(
    proposal,
    openTripOnSuccess,
  );

  if (result && result.failures.length > 0) {
    const { tripId, failures } = result;
    const failedAssets = failures.flatMap(({ asset }) => asset ?? []);
    return (
      <FailureStep
        result={result}
        onRetry={() => startImport({ title, tripId, selectedAssets: failedAssets })}
        onClose={tripId ? () => openTripMap(tripId) : clearResult}
      />
    );
  }
  // After a success, the progress stays during the transition to the trip.
  if (isImporting || result?.tripId) {
    return (
      <ImportProgressView title={texts.creation.title} progress={progress} onStop={stopImport} />
    );
  }
  return (
    <ReviewStep
      proposal={proposal}
      selection={selection}
      onAccept={() => startImport({ title, tripId: null, selectedAssets: selection.assets })}
    />
  );
}

interface ProposalScreenProps {
  proposalId: string;
}

export function ProposalScreen({ proposalId }: ProposalScreenProps): ReactNode {
  const proposal = useProposal(proposalId);
  return proposal ? <ProposalSteps proposal={proposal} /> : <Redirect href="/find-trips" />;
}
