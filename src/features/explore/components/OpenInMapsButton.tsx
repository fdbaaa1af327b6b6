import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { toast } from 'sonner-native';

import { hasPosition } from '@/lib/geometry';
import type { JournalSpot } from '@/lib/journal/types';
import { useAdapters } from '@/lib/runtime';
import { Button } from '@/shared/components/Button';
import { strings } from '@/shared/constants/strings';
import { formatPlace } from '@/shared/utils/placeFormat';

import { buildMapsUrl } from '../utils/mapsUrl';

interface OpenInMapsButtonProps {
  spot: JournalSpot;
}

export function OpenInMapsButton({ spot }: OpenInMapsButtonProps): ReactNode {
  const { sharing } = useAdapters();
  if (!hasPosition(spot)) return null;
  const url = buildMapsUrl(Platform.OS, spot, formatPlace(spot));
  return (
    <Button
      icon={Navigation}
      label={strings.explore.trip.openInMaps}
      onPress={() => sharing.openUrl(url).catch(() => toast.error(strings.explore.trip.noMapsApp))}
    />
  );
}
