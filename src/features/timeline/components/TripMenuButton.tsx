import { router } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';

import { DeleteTripSheet } from '@/features/trips';
import type { TripJournal } from '@/lib/journal/types';
import { MenuButton } from '@/shared/components/MenuButton';
import type { MenuItem } from '@/shared/components/MenuSheet';
import { strings } from '@/shared/constants/strings';

interface TripMenuButtonProps {
  journal: TripJournal;
  onSelectSpots: () => void;
}

export function TripMenuButton({
  journal: { trip, days },
  onSelectSpots,
}: TripMenuButtonProps): ReactNode {
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);

  const selectItem: MenuItem = {
    icon: ListChecks,
    label: strings.trips.selection.start,
    description: strings.trips.selection.startHint,
    onPress: onSelectSpots,
  };
  const tripItems: MenuItem[] = [
    {
      icon: Pencil,
      label: strings.trips.detail.edit,
      onPress: () => router.push(`/trips/${trip.id}/edit`),
    },
    {
      icon: Trash,
      label: strings.trips.deletion.action,
      isDestructive: true,
      onPress: () => setIsDeleteSheetOpen(true),
    },
  ];
  const items = days.length > 0 ? [selectItem, ...tripItems] : tripItems;

  return (
    <>
      <MenuButton title={trip.title} items={items} />
      {isDeleteSheetOpen && (
        <DeleteTripSheet trip={trip} onClose={() => setIsDeleteSheetOpen(false)} />
      )}
    </>
  );
}
