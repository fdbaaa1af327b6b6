import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ErrorState } from '@/shared/components/ErrorState';
import { Skeleton } from '@/shared/components/Skeleton';
import { SkeletonGroup } from '@/shared/components/SkeletonGroup';
import { sizes, spacing } from '@/shared/constants/theme';

import { EditorFrame, type EditorFrameProps } from './EditorFrame';
import { FILTERS, THUMBNAIL_SIZE } from './FilterPanel';

interface EditorPlaceholderProps extends Pick<EditorFrameProps, 'title' | 'accessory' | 'onClose'> {
  /** Null while the photo is still loading. */
  error: Error | null;
  onRetry: () => void;
}

/** The Editor before it has a photo. */
export function EditorPlaceholder({
  error,
  onRetry,
  ...frameProps
}: EditorPlaceholderProps): ReactNode {
  if (error) {
    return (
      <EditorFrame {...frameProps}>
        <ErrorState error={error} onRetry={onRetry} />
      </EditorFrame>
    );
  }
  return (
    <EditorFrame {...frameProps} footer={<Skeleton height={sizes.button} />}>
      <SkeletonGroup style={styles.stage}>
        <Skeleton height={260} borderRadius={0} />
      </SkeletonGroup>
      <View style={styles.thumbnails}>
        {FILTERS.map((filter) => (
          <Skeleton key={filter} width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE} />
        ))}
      </View>
    </EditorFrame>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, justifyContent: 'center' },
  thumbnails: {
    flexDirection: 'row',
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
    paddingVertical: sizes.touchTarget,
    overflow: 'hidden',
  },
});
