import MapIcon from 'lucide-react-native/icons/map';
import type { ReactNode } from 'react';

import { FloatingBackButton } from '@/shared/components/FloatingBackButton';
import { IconButton } from '@/shared/components/IconButton';
import { LightStatusBar } from '@/shared/components/LightStatusBar';
import { strings } from '@/shared/constants/strings';

import { TopBar } from './TopBar';

interface TripTopBarProps {
  title: string;
  isOverCover: boolean;
  onShowMap: () => void;
  children: ReactNode;
}

/** Takes over the title and the way to the Map once the cover has scrolled away. */
export function TripTopBar({
  title,
  isOverCover,
  onShowMap,
  children,
}: TripTopBarProps): ReactNode {
  return (
    <TopBar title={isOverCover ? undefined : title} leading={<FloatingBackButton />}>
      {isOverCover && <LightStatusBar />}
      {!isOverCover && (
        <IconButton
          icon={MapIcon}
          label={strings.trips.detail.showMap}
          variant="floating"
          onPress={onShowMap}
        />
      )}
      {children}
    </TopBar>
  );
}
