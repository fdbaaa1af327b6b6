import { router } from 'expo-router';
import EyeOff from 'lucide-react-native/icons/eye-off';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { type ReactNode, useCallback } from 'react';

import { SpotSyncBadge, useSyncEngine } from '@/features/sync';
import type { TripJournal } from '@/lib/journal/types';
import { Banner } from '@/shared/components/Banner';
import { EmptyState } from '@/shared/components/EmptyState';
import { TripJournalLoader } from '@/shared/components/TripJournalLoader';
import { strings } from '@/shared/constants/strings';

import { DayCheckbox, ManualOrderNotice } from '../components/DayControls';
import { SelectionToolbar } from '../components/SelectionToolbar';
import { SelectionTopBar } from '../components/SelectionTopBar';
import { TripActions } from '../components/TripActions';
import { TripMenuButton } from '../components/TripMenuButton';
import { TripView } from '../components/TripView';
import { TripViewSkeleton } from '../components/TripViewSkeleton';
import { VisibilityLabel } from '../components/VisibilityLabel';
import { useMoveSpot } from '../hooks/useMoveSpot';
import { useSpotSelection } from '../hooks/useSpotSelection';
import type { TripViewName, TripViewParameters } from '../types';
import { listSpotIds } from '../utils/dayOrder';

const texts = strings.trips.detail;

interface TripDetailProps extends TripViewParameters {
  journal: TripJournal;
}

function TripDetail({ journal, view, focusedSpotId }: TripDetailProps): ReactNode {
  const { trip, days, figures, coverSpot, startDate, endDate } = journal;
  const { pull } = useSyncEngine();
  const { selectedIds, startSelection, endSelection, toggleSpots } = useSpotSelection();
  const moveSpot = useMoveSpot(trip.id);
  const openSpot = useCallback(
    (spotId: string) => router.push(`/trips/${trip.id}/spots/${spotId}`),
    [trip.id],
  );
  const spots = days.flatMap((day) => day.spots);
  const selectedSpots = spots.filter((spot) => selectedIds?.has(spot.id));

  function changeView(nextView: TripViewName): void {
    endSelection();
    router.setParams({ view: nextView, spotId: undefined });
  }

  return (
    <TripView
      trip={{ ...trip, cover: coverSpot, figures, startDate, endDate }}
      days={days}
      view={view}
      focusedSpotId={focusedSpotId}
      onViewChange={changeView}
      onSpotPress={openSpot}
      onRefresh={pull}
      editing={{ selectedIds, onToggleSpots: toggleSpots, onMoveSpot: moveSpot }}
      SpotBadge={SpotSyncBadge}
      subtitle={<VisibilityLabel visibility={trip.visibility} />}
      intro={
        trip.unpublishedAt !== null && (
          <Banner icon={EyeOff} color="warning" message={texts.unpublished} />
        )
      }
      emptyState={<EmptyState icon={ImagePlus} {...texts.empty} />}
      renderDaySummary={(day) => <ManualOrderNotice day={day} />}
      renderDayAccessory={(day) =>
        selectedIds && <DayCheckbox day={day} selectedIds={selectedIds} onToggle={toggleSpots} />
      }
      headerButtons={<TripMenuButton journal={journal} onSelectSpots={startSelection} />}
      topBar={
        selectedIds && (
          <SelectionTopBar
            selectedCount={selectedSpots.length}
            spotCount={spots.length}
            onToggleAll={() => toggleSpots(listSpotIds(spots))}
            onClose={endSelection}
          />
        )
      }
      footer={
        selectedIds ? (
          <SelectionToolbar
            journal={journal}
            selectedSpots={selectedSpots}
            onMoveSpot={moveSpot}
            onSaved={endSelection}
          />
        ) : (
          <TripActions trip={trip} />
        )
      }
    />
  );
}

interface TripDetailScreenProps extends TripViewParameters {
  tripId: string;
}

export function TripDetailScreen({ tripId, ...viewParameters }: TripDetailScreenProps): ReactNode {
  return (
    <TripJournalLoader tripId={tripId} skeleton={<TripViewSkeleton />}>
      {(journal) => <TripDetail journal={journal} {...viewParameters} />}
    </TripJournalLoader>
  );
}
