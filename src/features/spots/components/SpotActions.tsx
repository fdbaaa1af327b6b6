import { router } from 'expo-router';
import ImageIcon from 'lucide-react-native/icons/image';
import MapIcon from 'lucide-react-native/icons/map';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';

import { hasPosition } from '@/lib/geometry';
import type { OwnSpot } from '@/lib/journal/types';
import { ConfirmSheet } from '@/shared/components/ConfirmSheet';
import { IconButton } from '@/shared/components/IconButton';
import { MenuButton } from '@/shared/components/MenuButton';
import { strings } from '@/shared/constants/strings';
import { goBack } from '@/shared/utils/navigation';
import { formatPlace } from '@/shared/utils/placeFormat';

import { useDeleteSpot, useSetCoverSpot } from '../hooks/useSpotMutations';

interface SpotActionsProps {
  spot: OwnSpot;
  isCover: boolean;
}

/** The owner's buttons over the photo, with the sheets that they open. */
export function SpotActions({ spot, isCover }: SpotActionsProps): ReactNode {
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);
  const setCoverSpot = useSetCoverSpot(spot);
  const deleteSpot = useDeleteSpot(spot);

  function confirmDeletion(): void {
    // Leaving first keeps "Spot not found" from flashing on this screen.
    goBack();
    deleteSpot.mutate();
  }

  const menuItems = [
    !isCover && {
      icon: ImageIcon,
      label: strings.spots.setCover,
      onPress: () => setCoverSpot.mutate(),
    },
    hasPosition(spot) && {
      icon: MapIcon,
      label: strings.spots.showOnMap,
      onPress: () => router.dismissTo(`/trips/${spot.tripId}?view=map&spotId=${spot.id}`),
    },
    {
      icon: Trash,
      label: strings.spots.deletion.action,
      isDestructive: true,
      onPress: () => setIsDeleteSheetOpen(true),
    },
  ].filter((item) => item !== false);

  return (
    <>
      <IconButton
        variant="floating"
        icon={SlidersHorizontal}
        label={strings.spots.editPhoto}
        onPress={() => router.navigate(`/trips/${spot.tripId}/spots/${spot.id}/edit`)}
      />
      <MenuButton title={formatPlace(spot)} items={menuItems} />
      {isDeleteSheetOpen && (
        <ConfirmSheet
          title={strings.spots.deletion.title}
          message={strings.spots.deletion.message}
          confirmLabel={strings.spots.deletion.confirm}
          isDestructive
          onConfirm={confirmDeletion}
          onClose={() => setIsDeleteSheetOpen(false)}
        />
      )}
    </>
  );
}
