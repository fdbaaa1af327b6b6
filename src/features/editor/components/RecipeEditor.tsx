import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { EditRecipe } from '@/lib/database/types';
import { Button } from '@/shared/components/Button';
import { Chip } from '@/shared/components/Chip';
import { ConfirmSheet } from '@/shared/components/ConfirmSheet';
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

export interface RecipeEditorProps extends Pick<EditorFrameProps, 'title' | 'onClose'> {
  images: PreviewImages;
  /** Offered as "Restore last edit". Applying the original in its place needs a confirmation. */
  lastRecipe?: EditRecipe | null;
  /** Renders a chip above the photo. `recipe` is what `onApply` would receive. */
  renderAccessory?: (recipe: EditRecipe | null) => ReactNode;
  isApplying?: boolean;
  /** `recipe` is null if the photo is left as the original. */
  onApply: (recipe: EditRecipe | null) => void;
}

export function RecipeEditor({
  images,
  title,
  lastRecipe,
  renderAccessory,
  isApplying,
  onApply,
  onClose,
}: RecipeEditorProps): ReactNode {
  const draft = useRecipeDraft(images.size);
  const [tool, setTool] = useState<EditorTool>('filters');
  const [isDiscardSheetOpen, setIsDiscardSheetOpen] = useState(false);
  const [isRevertSheetOpen, setIsRevertSheetOpen] = useState(false);
  const { recipe, isComparing, updateRecipe } = draft;
  const isEdited = hasChanges(recipe);
  const editedRecipe = isEdited ? recipe : null;

  function requestApply(): void {
    if (lastRecipe && !isEdited) setIsRevertSheetOpen(true);
    else onApply(editedRecipe);
  }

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
          {renderAccessory?.(editedRecipe)}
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
          onPress={requestApply}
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
      {isRevertSheetOpen && (
        <ConfirmSheet
          title={strings.editor.revert.title}
          message={strings.editor.revert.message}
          confirmLabel={strings.editor.revert.confirm}
          onConfirm={() => {
            setIsRevertSheetOpen(false);
            onApply(null);
          }}
          onClose={() => setIsRevertSheetOpen(false)}
        />
      )}
    </EditorFrame>
  );
}

const styles = StyleSheet.create({
  // The height of the tallest panel, so that the photo stays still when the tool changes.
  panel: { minHeight: ADJUSTMENTS.length * sizes.touchTarget, justifyContent: 'center' },
});
