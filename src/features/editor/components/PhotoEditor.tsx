import type { ReactNode } from 'react';

import { usePreviewImages } from '../hooks/usePreviewImages';
import { EditorPlaceholder } from './EditorPlaceholder';
import { RecipeEditor, type RecipeEditorProps } from './RecipeEditor';

interface PhotoEditorProps extends Omit<RecipeEditorProps, 'images'> {
  /** The unedited photo, in any format that the phone decodes. */
  sourceUri: string;
}

/** The Editor, as a whole screen. It yields an EditRecipe, which `storeEditedPhoto` renders. */
export function PhotoEditor({ sourceUri, ...props }: PhotoEditorProps): ReactNode {
  const { data: images, error, refetch } = usePreviewImages(sourceUri);
  if (images) return <RecipeEditor key={sourceUri} images={images} {...props} />;
  return (
    <EditorPlaceholder
      title={props.title}
      accessory={props.renderAccessory?.(null)}
      error={error}
      onRetry={refetch}
      onClose={props.onClose}
    />
  );
}
