import { router } from 'expo-router';
import Images from 'lucide-react-native/icons/images';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { toast } from 'sonner-native';

import { LibraryBrowser, useAssetSelection } from '@/features/library';
import type { TripJournal } from '@/lib/journal/types';
import { MAX_SPOTS_PER_TRIP } from '@/lib/limits';
import { Button } from '@/shared/components/Button';
import { ConfirmSheet } from '@/shared/components/ConfirmSheet';
import { EmptyState } from '@/shared/components/EmptyState';
import { NavigationBar } from '@/shared/components/NavigationBar';
import { Screen } from '@/shared/components/Screen';
import { ScrollArea } from '@/shared/components/ScrollArea';
import { SegmentedControl } from '@/shared/components/SegmentedControl';
import { strings } from '@/shared/constants/strings';
import { spacing } from '@/shared/constants/theme';

import { MAX_PHOTOS_PER_IMPORT } from '../constants';
import type { CaptureMutation } from '../hooks/useCameraCapture';
import { useImportAction } from '../hooks/useImportAction';
import type { ImportStore } from '../services/importStore';
import { createAddedAssetPredicate } from '../utils/addedAssets';
import { CameraPane } from './CameraPane';

const texts = strings.importing;

function showSelectionLimit(maxCount: number): void {
  const formatLimit = maxCount < MAX_PHOTOS_PER_IMPORT ? texts.tripLimit : texts.importLimit;
  toast.info(formatLimit(maxCount), { id: 'selection-limit' });
}

interface PhotoPickerProps {
  journal: TripJournal;
  store: ImportStore;
  capture: CaptureMutation;
}

/** The Library and Camera tabs. */
export function PhotoPicker({ journal, store, capture }: PhotoPickerProps): ReactNode {
  const [source, setSource] = useState<keyof typeof texts.sources>('library');
  const [isCaptureSheetOpen, setIsCaptureSheetOpen] = useState(false);
  const startWithAssets = useImportAction(store.startWithAssets);
  const startWithCapture = useImportAction(store.startWithCapture);
  const spots = journal.days.flatMap((day) => day.spots);
  const maxCount = Math.min(MAX_PHOTOS_PER_IMPORT, MAX_SPOTS_PER_TRIP - spots.length);
  const selection = useAssetSelection({
    maxCount,
    onLimitExceeded: () => showSelectionLimit(maxCount),
  });
  const header = <NavigationBar title={texts.title} leading="close" />;

  if (maxCount <= 0) {
    return (
      <Screen header={header}>
        <ScrollArea>
          <EmptyState icon={Images} title={texts.tripFullTitle} message={strings.errors.trip_full}>
            <Button label={texts.newTrip} onPress={() => router.replace('/trips/new')} />
          </EmptyState>
        </ScrollArea>
      </Screen>
    );
  }

  function requestImport(): void {
    if (capture.data) setIsCaptureSheetOpen(true);
    else startWithAssets.mutate(selection.assets);
  }

  function importWithoutCapture(): void {
    setIsCaptureSheetOpen(false);
    capture.reset();
    startWithAssets.mutate(selection.assets);
  }

  function showCapture(): void {
    setIsCaptureSheetOpen(false);
    setSource('camera');
  }

  const footer = source === 'library' && selection.assets.length > 0 && (
    <Button label={texts.continueWith(selection.assets.length)} onPress={requestImport} />
  );
  return (
    <Screen header={header} footer={footer}>
      <SegmentedControl
        labels={texts.sources}
        value={source}
        onChange={setSource}
        style={styles.sources}
      />
      {source === 'library' ? (
        <LibraryBrowser selection={selection} isAssetAdded={createAddedAssetPredicate(spots)} />
      ) : (
        <CameraPane capture={capture} onAccept={startWithCapture.mutate} />
      )}
      {isCaptureSheetOpen && (
        <ConfirmSheet
          title={texts.camera.discard.title}
          message={texts.camera.discard.message}
          confirmLabel={texts.camera.discard.confirm}
          cancelLabel={texts.camera.discard.cancel}
          isDestructive
          onConfirm={importWithoutCapture}
          onClose={showCapture}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sources: { marginHorizontal: spacing.screen, marginBottom: spacing.sm },
});
