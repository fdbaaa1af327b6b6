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
  const saveAll = useImportAction(store.saveAll);

  function closeEditor(): void {
    const isStarted = drafts.some((other) => other.hasOpenedDescribe || other.savedSpot);
    if (isStarted) store.openDescribe(draftIndex);
    else store.returnToPicker();
  }

  return (
    <PhotoEditor
      sourceUri={draft.sourceUri}
      title={texts.title(draftIndex + 1, drafts.length)}
      lastRecipe={draft.edit?.recipe}
      accessory={
        <Chip
          label={texts.saveAll(listUnsavedDrafts(state).length)}
          disabled={applyEdit.isPending}
          onPress={saveAll.mutate}
        />
      }
      isApplying={applyEdit.isPending}
      onApply={applyEdit.mutate}
      onClose={closeEditor}
    />
  );
}
