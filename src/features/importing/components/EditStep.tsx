import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { PhotoEditor } from '@/features/editor';
import type { EditRecipe } from '@/lib/database/types';
import { Chip } from '@/shared/components/Chip';
import { strings } from '@/shared/constants/strings';

import { useImportAction } from '../hooks/useImportAction';
import type { ImportStore } from '../services/importStore';
import type { SpotDraft } from '../types';
import { listUnsavedDrafts } from '../utils/importState';

const texts = strings.importing.edit;

interface EditStepProps {
  store: ImportStore;
  draft: SpotDraft;
}

export function EditStep({ store, draft }: EditStepProps): ReactNode {
  const state = useStore(store);
  const { drafts, draftIndex } = state;
  const applyEdit = useImportAction((recipe: EditRecipe | null) => store.applyEdit(draft, recipe));
  const saveAll = useImportAction((recipe: EditRecipe | null) =>
    store.saveAllWithEdit(draft, recipe),
  );
  const isBusy = applyEdit.isPending || saveAll.isPending;

  function closeEditor(): void {
    const isStarted = drafts.some(
      (other) => other.hasOpenedDescribe || other.edit || other.savedSpot,
    );
    if (isStarted) store.openDescribe(draftIndex);
    else store.returnToPicker();
  }

  function renderSaveAllChip(recipe: EditRecipe | null): ReactNode {
    const unsavedDrafts = listUnsavedDrafts(state);
    const hasEdits = recipe !== null || unsavedDrafts.some((other) => other.edit);
    const formatLabel = hasEdits ? texts.saveAllWithEdits : texts.saveAll;
    return (
      <Chip
        label={formatLabel(unsavedDrafts.length)}
        disabled={isBusy}
        onPress={() => saveAll.mutate(recipe)}
      />
    );
  }

  return (
    <PhotoEditor
      sourceUri={draft.sourceUri}
      title={texts.title(draftIndex + 1, drafts.length)}
      lastRecipe={draft.edit?.recipe}
      renderAccessory={renderSaveAllChip}
      isApplying={isBusy}
      onApply={applyEdit.mutate}
      onClose={closeEditor}
    />
  );
}
