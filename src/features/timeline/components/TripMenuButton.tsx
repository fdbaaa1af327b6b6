import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';

import { DeleteTripSheet } from '@/features/trips';
import type { TripJournal } from '@/lib/journal/types';
import { IconButton } from '@/shared/components/IconButton';
import { type MenuItem, MenuSheet } from '@/shared/components/MenuSheet';
import { strings } from '@/shared/constants/strings';

interface TripMenuButtonProps {
  journal: TripJournal;
  onSelectSpots: () => void;
}

export function TripMenuButton({
  journal: { trip, days },
  onSelectSpots,
}: TripMenuButtonProps): ReactNode {
  const [openSheet, setOpenSheet] = useState<'menu' | 'delete' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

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
      onPress: () => setOpenSheet('delete'),
    },
  ];
  const items = days.length > 0 ? [selectItem, ...tripItems] : tripItems;

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={strings.common.more}
        variant="floating"
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && <MenuSheet title={trip.title} items={items} onClose={closeSheet} />}
      {openSheet === 'delete' && <DeleteTripSheet trip={trip} onClose={closeSheet} />}
    </>
  );
}
