import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { TripJournal } from '@/lib/journal/types';
import { DiscardGuard } from '@/shared/components/DiscardGuard';
import { TripJournalLoader } from '@/shared/components/TripJournalLoader';
import { strings } from '@/shared/constants/strings';

import { ImportSteps } from '../components/ImportSteps';
import { PhotoPicker } from '../components/PhotoPicker';
import { useCameraCapture } from '../hooks/useCameraCapture';
import { useImportStore } from '../hooks/useImportStore';
import { listUnsavedDrafts } from '../utils/importState';

interface AddSpotFlowProps {
  journal: TripJournal;
}

function AddSpotFlow({ journal }: AddSpotFlowProps): ReactNode {
  const store = useImportStore(journal.trip.id);
  const step = useStore(store, (state) => state.step);
  const unsavedDraftCount = useStore(store, (state) => listUnsavedDrafts(state).length);
  const capture = useCameraCapture();
  const isPicking = step === 'picking';
  const unsavedCount = isPicking && capture.data ? 1 : unsavedDraftCount;

  return (
    <View style={styles.container}>
      <DiscardGuard
        hasUnsavedChanges={unsavedCount > 0 && step !== 'finished'}
        title={strings.importing.discard.title}
        message={strings.importing.discard.message(unsavedCount)}
      />
      {/* The picker stays mounted, so that going back keeps its selection and scroll offset. */}
      <View aria-hidden={!isPicking} collapsable={false} style={styles.container}>
        <PhotoPicker journal={journal} store={store} capture={capture} />
      </View>
      {!isPicking && (
        <View style={StyleSheet.absoluteFill}>
          <ImportSteps tripId={journal.trip.id} store={store} />
        </View>
      )}
    </View>
  );
}

interface AddSpotScreenProps {
  tripId: string;
}

export function AddSpotScreen({ tripId }: AddSpotScreenProps): ReactNode {
  return (
    <TripJournalLoader tripId={tripId}>
      {(journal) => <AddSpotFlow journal={journal} />}
    </TripJournalLoader>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
