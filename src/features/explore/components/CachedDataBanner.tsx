import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { Banner } from '@/shared/components/Banner';
import { strings } from '@/shared/constants/strings';
import { useIsOnline } from '@/shared/hooks/useIsOnline';

interface CachedDataBannerProps {
  query: { isRefetchError: boolean; refetch: () => Promise<unknown> };
  style?: StyleProp<ViewStyle>;
}

/** Says why the data of `query` may be out of date, if it may be. */
export function CachedDataBanner({ query, style }: CachedDataBannerProps): ReactNode {
  const isOnline = useIsOnline();
  if (isOnline && !query.isRefetchError) return null;
  return (
    <View style={style}>
      {isOnline ? (
        <Banner
          icon={CircleAlert}
          message={strings.explore.refreshFailed}
          action={{ label: strings.common.tryAgain, onPress: query.refetch }}
        />
      ) : (
        <Banner icon={WifiOff} message={strings.explore.offline} />
      )}
    </View>
  );
}
