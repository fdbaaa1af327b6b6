import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';

import { Banner } from '@/shared/components/Banner';
import { strings } from '@/shared/constants/strings';
import { useIsOnline } from '@/shared/hooks/useIsOnline';

export function OfflineMapBanner(): ReactNode {
  return useIsOnline() ? null : <Banner icon={WifiOff} message={strings.map.offline} />;
}
