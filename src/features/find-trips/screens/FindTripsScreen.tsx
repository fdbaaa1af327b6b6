import type { ReactNode } from 'react';

import { LibraryPermissionGate } from '@/features/library';
import { useFirstPullStatus } from '@/features/sync';
import { ErrorState } from '@/shared/components/ErrorState';
import { NavigationBar } from '@/shared/components/NavigationBar';
import { Screen } from '@/shared/components/Screen';
import { ScrollArea } from '@/shared/components/ScrollArea';
import { strings } from '@/shared/constants/strings';

import { NoProposals } from '../components/NoProposals';
import { ProposalList } from '../components/ProposalList';
import { ScanProgressView } from '../components/ScanProgressView';
import { useLibraryAccess } from '../hooks/useLibraryAccess';
import { useLibraryScan } from '../hooks/useLibraryScan';
import { useTripDates } from '../hooks/useTripDates';

interface ScanOutcomeProps {
  isAccessLimited: boolean;
}

function ScanOutcome({ isAccessLimited }: ScanOutcomeProps): ReactNode {
  const { scan, progress } = useLibraryScan(isAccessLimited);
  const tripDates = useTripDates();
  const firstPullStatus = useFirstPullStatus();

  const failedQuery = [scan, tripDates].find((query) => query.isError);
  if (failedQuery) {
    return (
      <ScrollArea>
        <ErrorState error={failedQuery.error} onRetry={failedQuery.refetch} />
      </ScrollArea>
    );
  }
  // Before the first pull ends, a trip that only the server has would be proposed as new.
  if (!scan.data || !tripDates.data || firstPullStatus === 'pending') {
    return <ScanProgressView progress={progress} />;
  }
  if (scan.data.proposals.length === 0) return <NoProposals result={scan.data} />;
  return (
    <ProposalList
      proposals={scan.data.proposals}
      tripDates={tripDates.data}
      hasFirstPullFailed={firstPullStatus === 'failed'}
    />
  );
}

export function FindTripsScreen(): ReactNode {
  const accessStatus = useLibraryAccess();
  return (
    <Screen header={<NavigationBar title={strings.findTrips.title} />}>
      <LibraryPermissionGate>
        <ScanOutcome isAccessLimited={accessStatus === 'limited'} />
      </LibraryPermissionGate>
    </Screen>
  );
}
