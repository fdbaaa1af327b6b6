import ImageMinus from 'lucide-react-native/icons/image-minus';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { DeviceImage } from '@/features/library';
import { ConfirmSheet } from '@/shared/components/ConfirmSheet';
import { Icon } from '@/shared/components/Icon';
import { IconButton } from '@/shared/components/IconButton';
import { Photo } from '@/shared/components/Photo';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { strings } from '@/shared/constants/strings';
import { radius, shadows, sizes, spacing } from '@/shared/constants/theme';
import { createThemedStyles } from '@/shared/theme/createThemedStyles';

import type { SpotDraft } from '../types';

const texts = strings.importing.describe;
const WINDOW_HEIGHT_FRACTION = 0.29;

interface DraftPreviewProps {
  draft: SpotDraft;
  onEdit: () => void;
  onRemove?: () => void;
}

export function DraftPreview({ draft, onEdit, onRemove }: DraftPreviewProps): ReactNode {
  const styles = useStyles();
  const [isRemovalSheetOpen, setIsRemovalSheetOpen] = useState(false);
  const height = useWindowDimensions().height * WINDOW_HEIGHT_FRACTION;
  return (
    <View style={[styles.preview, { height }]}>
      {draft.edit ? (
        <Photo
          photo={{ originalMediaKey: draft.edit.photo.mediaKey, editedMediaKey: null }}
          size="medium"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <DeviceImage uri={draft.thumbnailUri} style={StyleSheet.absoluteFill} />
      )}
      {onRemove && (
        <IconButton
          icon={ImageMinus}
          label={texts.removal.action}
          variant="floating"
          onPress={() => setIsRemovalSheetOpen(true)}
        />
      )}
      {onRemove && isRemovalSheetOpen && (
        <ConfirmSheet
          title={texts.removal.title}
          message={texts.removal.message}
          confirmLabel={texts.removal.confirm}
          onConfirm={() => {
            setIsRemovalSheetOpen(false);
            onRemove();
          }}
          onClose={() => setIsRemovalSheetOpen(false)}
        />
      )}
      <Touchable onPress={onEdit} style={styles.editButton}>
        <Icon icon={SlidersHorizontal} size={16} />
        <Text variant="captionStrong">{texts.edit}</Text>
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  preview: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    padding: spacing.md,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  editButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    marginLeft: 'auto',
    paddingHorizontal: spacing.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
}));
