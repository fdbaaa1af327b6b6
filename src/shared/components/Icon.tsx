import type { LucideProps } from 'lucide-react-native';
import type { ComponentType, ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '../constants/theme';
import { useColors } from '../theme/ThemeContext';

/** Import each from `lucide-react-native/icons/<name>`: the package's root bundles every icon. */
export type IconComponent = ComponentType<LucideProps>;

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
}

export function Icon({
  icon: Glyph,
  size = 20,
  color = 'textPrimary',
  isFilled,
}: IconProps): ReactNode {
  const value = useColors()[color];
  return (
    <View aria-hidden>
      <Glyph size={size} color={value} fill={isFilled ? value : 'none'} strokeWidth={1.75} />
    </View>
  );
}
