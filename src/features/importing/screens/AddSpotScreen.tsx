import { Stack } from 'expo-router';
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
import { hasUnsavedInput, listUnsavedDrafts } from '../utils/importState';

const texts = strings.importing;

interface AddSpotFlowProps {
  journal: TripJournal;
}

function AddSpotFlow({ journal }: AddSpotFlowProps): ReactNode {
  const store = useImportStore(journal.trip.id);
  const step = useStore(store, (state) => state.step);
  const unsavedDraftCount = useStore(store, (state) => listUnsavedDrafts(state).length);
  const isInputUnsaved = useStore(store, hasUnsavedInput);
  const capture = useCameraCapture();
  const isPicking = step === 'picking';
  const unsavedCount = isPicking && capture.data ? 1 : unsavedDraftCount;

  return (
    <View style={styles.container}>
      {/* The back swipe of iOS would compete with the Editor's sliders and crop frame. */}
      <Stack.Screen options={{ gestureEnabled: step !== 'editing' }} />
      {step === 'finished' ? (
        <DiscardGuard hasUnsavedChanges={isInputUnsaved} {...texts.result.discard} />
      ) : (
        <DiscardGuard
          hasUnsavedChanges={unsavedCount > 0}
          title={texts.discard.title}
          message={texts.discard.message(unsavedCount)}
        />
      )}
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
