import type { ReactNode } from 'react';
import { Switch } from 'react-native';

import { usePreference } from '@/lib/preferences/usePreference';
import { ListRow } from '@/shared/components/ListRow';
import { strings } from '@/shared/constants/strings';
import { spacing } from '@/shared/constants/theme';
import { useColors } from '@/shared/theme/ThemeContext';

export function WifiOnlySwitch(): ReactNode {
  const colors = useColors();
  const [isWifiOnlyUpload, setIsWifiOnlyUpload] = usePreference('isWifiOnlyUpload');
  return (
    <ListRow
      label={strings.sync.wifiOnly}
      trailing={
        <Switch
          aria-label={strings.sync.wifiOnly}
          value={isWifiOnlyUpload}
          onValueChange={setIsWifiOnlyUpload}
          hitSlop={spacing.md}
          thumbColor={colors.onPhoto}
          trackColor={{ false: colors.textSecondary, true: colors.accent }}
        />
      }
    />
  );
}
