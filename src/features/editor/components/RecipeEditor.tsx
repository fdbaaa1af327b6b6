import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { EditRecipe } from '@/lib/database/types';
import { Button } from '@/shared/components/Button';
import { Chip } from '@/shared/components/Chip';
import { DiscardSheet } from '@/shared/components/DiscardSheet';
import { strings } from '@/shared/constants/strings';
import { sizes } from '@/shared/constants/theme';

import { useRecipeDraft } from '../hooks/useRecipeDraft';
import type { EditorTool, PreviewImages } from '../types';
import { ADJUSTMENTS, hasChanges, IDENTITY_RECIPE } from '../utils/recipe';
import { AdjustPanel } from './AdjustPanel';
import { CompareBar } from './CompareBar';
import { CropPanel } from './CropPanel';
import { EditorFrame, type EditorFrameProps } from './EditorFrame';
import { EditorPreview } from './EditorPreview';
import { FilterPanel } from './FilterPanel';
import { ToolTabs } from './ToolTabs';

export interface RecipeEditorProps extends Pick<
  EditorFrameProps,
  'title' | 'accessory' | 'onClose'
> {
  images: PreviewImages;
  /** Offered as "Restore last edit". */
  lastRecipe?: EditRecipe | null;
  isApplying?: boolean;
  /** `recipe` is null if the photo is left as the original. */
  onApply: (recipe: EditRecipe | null) => void;
}

export function RecipeEditor({
  images,
  title,
  lastRecipe,
  accessory,
  isApplying,
  onApply,
  onClose,
}: RecipeEditorProps): ReactNode {
  const draft = useRecipeDraft(images.size);
  const [tool, setTool] = useState<EditorTool>('filters');
  const [isDiscardSheetOpen, setIsDiscardSheetOpen] = useState(false);
  const { recipe, isComparing, updateRecipe } = draft;
  const isEdited = hasChanges(recipe);

  function requestClose(): void {
    if (isApplying) return;
    if (isEdited && recipe !== lastRecipe) setIsDiscardSheetOpen(true);
    else onClose();
  }

  function selectTool(newTool: EditorTool): void {
    setTool(newTool);
    draft.setIsComparing(false);
  }

  return (
    <EditorFrame
      title={title}
      accessory={
        <>
          {accessory}
          {lastRecipe && (
            <Chip
              label={strings.editor.restoreLastEdit}
              disabled={recipe === lastRecipe}
              onPress={() => draft.replaceRecipe(lastRecipe)}
            />
          )}
        </>
      }
      trailing={
        <Button
          variant="link"
          label={strings.editor.apply}
          isBusy={isApplying}
          onPress={() => onApply(isEdited ? recipe : null)}
        />
      }
      footer={<ToolTabs selectedTool={tool} onSelect={selectTool} />}
      onClose={requestClose}
    >
      <EditorPreview
        images={images}
        recipe={isComparing ? IDENTITY_RECIPE : recipe}
        isCropping={tool === 'crop' && !isComparing}
        isAspectLocked={draft.aspect !== 'free'}
        onCropChange={(crop) => updateRecipe({ crop })}
        onHoldChange={draft.setIsComparing}
      />
      <CompareBar
        hint={tool === 'crop' ? strings.editor.cropHint : strings.editor.compareHint}
        isEdited={isEdited}
        isComparing={isComparing}
        onCompareChange={draft.setIsComparing}
        onReset={() => draft.replaceRecipe(IDENTITY_RECIPE)}
      />
      <View style={styles.panel}>
        {tool === 'filters' && (
          <FilterPanel
            images={images}
            rotation={recipe.rotation}
            selectedFilter={recipe.filter}
            onSelect={(filter) => updateRecipe({ filter })}
          />
        )}
        {tool === 'adjust' && <AdjustPanel recipe={recipe} onChange={updateRecipe} />}
        {tool === 'crop' && (
          <CropPanel
            selectedAspect={draft.aspect}
            onSelectAspect={draft.selectAspect}
            onRotate={draft.rotateClockwise}
          />
        )}
      </View>
      {isDiscardSheetOpen && (
        <DiscardSheet
          message={strings.editor.discardMessage}
          onConfirm={() => {
            setIsDiscardSheetOpen(false);
            onClose();
          }}
          onClose={() => setIsDiscardSheetOpen(false)}
        />
      )}
    </EditorFrame>
  );
}

const styles = StyleSheet.create({
  // The height of the tallest panel, so that the photo stays still when the tool changes.
  panel: { minHeight: ADJUSTMENTS.length * sizes.touchTarget, justifyContent: 'center' },
});
