import type { LucideProps } from 'lucide-react-native';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import type { IconComponent } from '@/shared/components/Icon';

import type { AuthProvider } from '../types';

/** Keeps Facebook's brand colours in both appearances. */
function FacebookLogo({ size }: LucideProps): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Circle cx={12} cy={12} r={12} fill="#0866FF" />
      <Path d="M12 24V10.5q0-4 4-4h1.5M7 13.5h10" fill="none" stroke="#FFFFFF" strokeWidth={3.4} />
    </Svg>
  );
}

export const PROVIDER_ICONS: Record<AuthProvider, IconComponent> = {
  email: Mail,
  passkey: KeyRound,
  facebook: FacebookLogo,
};
