import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import { type ReactNode, useState } from 'react';

import { MenuButton } from '@/shared/components/MenuButton';
import { strings } from '@/shared/constants/strings';
import { goBack } from '@/shared/utils/navigation';

import type { PublicTrip } from '../types';
import { BlockSheet } from './BlockSheet';
import { ReportSheet } from './ReportSheet';

interface ModerationMenuButtonProps {
  trip: PublicTrip;
}

export function ModerationMenuButton({ trip }: ModerationMenuButtonProps): ReactNode {
  const [openSheet, setOpenSheet] = useState<'report' | 'block' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <>
      <MenuButton
        title={trip.title}
        items={[
          {
            icon: Flag,
            label: strings.explore.report.action,
            onPress: () => setOpenSheet('report'),
          },
          {
            icon: Ban,
            label: strings.explore.blocking.action(trip.author.displayName),
            isDestructive: true,
            onPress: () => setOpenSheet('block'),
          },
        ]}
      />
      {openSheet === 'report' && <ReportSheet shareSlug={trip.shareSlug} onClose={closeSheet} />}
      {openSheet === 'block' && (
        <BlockSheet author={trip.author} onBlocked={goBack} onClose={closeSheet} />
      )}
    </>
  );
}
