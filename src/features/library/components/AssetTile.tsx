import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LibraryAsset } from '@/lib/adapters/photoLibrary';
import { Icon } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { strings } from '@/shared/constants/strings';
import { fonts, palettes, radius, shadows, spacing } from '@/shared/constants/theme';
import { createThemedStyles } from '@/shared/theme/createThemedStyles';

import { formatAssetLabel } from '../utils/assetFormat';
import { DeviceImage } from './DeviceImage';

const CHECKBOX_SIZE = 26;

interface AssetTileProps {
  asset: LibraryAsset;
  /** Makes the tile a checkbox and not a button. */
  isSelectable: boolean;
  selectionOrdinal?: number;
  isAdded: boolean;
  onPress: () => void;
}

export function AssetTile({
  asset,
  isSelectable,
  selectionOrdinal,
  isAdded,
  onPress,
}: AssetTileProps): ReactNode {
  const styles = useStyles();
  const isSelected = selectionOrdinal !== undefined;
  const label = formatAssetLabel(asset);
  return (
    <Touchable
      role={isSelectable ? 'checkbox' : 'button'}
      aria-checked={isSelectable ? isSelected : undefined}
      aria-label={isAdded ? `${label}, ${strings.library.alreadyAdded}` : label}
      onPress={onPress}
      style={styles.tile}
    >
      <DeviceImage uri={asset.thumbnailUri} style={StyleSheet.absoluteFill} />
      {isAdded && (
        <View style={[StyleSheet.absoluteFill, styles.addedScrim]}>
          <Icon icon={Check} color="onPhoto" />
          <Text variant="captionStrong" color="onPhoto" align="center" maxFontSizeMultiplier={1.3}>
            {strings.library.alreadyAdded}
          </Text>
        </View>
      )}
      {isSelectable && (isSelected || !isAdded) && (
        <View style={[styles.checkbox, isSelected && styles.checked]}>
          <Text color="onPrimary" allowFontScaling={false} style={styles.ordinal}>
            {selectionOrdinal}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: { flex: 1 },
  addedScrim: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palettes.dark.backdrop,
  },
  checkbox: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    minWidth: CHECKBOX_SIZE,
    height: CHECKBOX_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 3,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.onPhoto,
    backgroundColor: 'rgba(16, 22, 30, 0.25)',
    boxShadow: shadows.floating,
  },
  checked: { backgroundColor: colors.accent },
  ordinal: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
}));
