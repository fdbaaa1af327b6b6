import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { LibraryAsset } from '@/lib/adapters/photoLibrary';
import { Button } from '@/shared/components/Button';
import { Text } from '@/shared/components/Text';
import { strings } from '@/shared/constants/strings';
import { sizes, spacing } from '@/shared/constants/theme';
import { createThemedStyles } from '@/shared/theme/createThemedStyles';

import type { AssetSelection, LibraryDay } from '../types';
import { formatDayTitle } from '../utils/assetFormat';

interface DayHeaderProps {
  day: LibraryDay;
  selection?: AssetSelection;
  isAssetAdded: (asset: LibraryAsset) => boolean;
}

function DayToggle({ day, selection, isAssetAdded }: Required<DayHeaderProps>): ReactNode {
  const selectedAssets = day.assets.filter(({ id }) => selection.getOrdinal(id));
  const remainingAssets = day.assets.filter(
    (asset) => !selection.getOrdinal(asset.id) && !isAssetAdded(asset),
  );
  if (selectedAssets.length === 0 && remainingAssets.length === 0) return null;

  const isComplete = remainingAssets.length === 0 || selection.isFull;
  const isSelected = selectedAssets.length > 0 && isComplete;
  const label = isSelected ? strings.library.deselectDay : strings.library.selectDay;
  return (
    <Button
      variant="link"
      label={label}
      aria-label={`${label}, ${formatDayTitle(day.date)}`}
      onPress={() =>
        isSelected
          ? selection.deselectAssets(selectedAssets)
          : selection.selectAssets(remainingAssets)
      }
    />
  );
}

export function DayHeader({ day, selection, isAssetAdded }: DayHeaderProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <Text role="heading" variant="subtitle" style={styles.title}>
        {formatDayTitle(day.date)}
      </Text>
      {selection && <DayToggle day={day} selection={selection} isAssetAdded={isAssetAdded} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.screen,
    backgroundColor: colors.background,
  },
  title: { flex: 1 },
}));
