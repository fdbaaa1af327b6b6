import Check from 'lucide-react-native/icons/check';
import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { type ReactNode, useState } from 'react';

import { usePreference } from '@/lib/preferences/usePreference';
import { Icon } from '@/shared/components/Icon';
import { ListRow } from '@/shared/components/ListRow';
import { MenuSheet } from '@/shared/components/MenuSheet';
import { strings } from '@/shared/constants/strings';
import { playSelectionHaptic } from '@/shared/utils/haptics';

const OPTIONS = [
  { value: 'system', icon: Smartphone },
  { value: 'light', icon: Sun },
  { value: 'dark', icon: Moon },
] as const;

export function AppearanceRow(): ReactNode {
  const [appearance, setAppearance] = usePreference('appearance');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={SunMoon}
        label={strings.settings.appearance}
        value={strings.settings.appearances[appearance]}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <MenuSheet
          title={strings.settings.appearance}
          items={OPTIONS.map(({ value, icon }) => ({
            icon,
            label: strings.settings.appearances[value],
            isSelected: value === appearance,
            trailing: value === appearance ? <Icon icon={Check} color="accent" /> : null,
            onPress() {
              playSelectionHaptic();
              setAppearance(value);
            },
          }))}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
