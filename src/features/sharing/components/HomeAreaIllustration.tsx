import House from 'lucide-react-native/icons/house';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { Icon } from '@/shared/components/Icon';
import { radius } from '@/shared/constants/theme';
import { createThemedStyles } from '@/shared/theme/createThemedStyles';
import { useColors } from '@/shared/theme/ThemeContext';

interface HomeAreaIllustrationProps {
  isHidden: boolean;
}

/** A drawn map whose route ends at the edge of the home area. */
export function HomeAreaIllustration({ isHidden }: HomeAreaIllustrationProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const areaColor = isHidden ? 'success' : 'textSecondary';
  return (
    <View aria-hidden style={styles.frame}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 350 168"
        preserveAspectRatio="xMidYMid slice"
        style={StyleSheet.absoluteFill}
      >
        <Path
          d="M0 44l350-30M0 142l350-62M62 0l30 168M150 0l-14 168M252 0l22 168"
          stroke={colors.outline}
          strokeWidth={5}
        />
        <Path d="M214 168q30-34 66-38t70-34v72zM0 0h96Q60 24 0 26z" fill={colors.mapWater} />
        <Path
          d="M32 118l50-44 93 10 94-10 47-36"
          fill="none"
          stroke={colors.accent}
          strokeWidth={3}
          strokeLinejoin="round"
        />
        <G fill={colors.accent} stroke={colors.surface} strokeWidth={3}>
          <Circle cx={32} cy={118} r={8} />
          <Circle cx={82} cy={74} r={8} />
          <Circle cx={269} cy={74} r={8} />
          <Circle cx={316} cy={38} r={8} />
        </G>
        <Circle
          cx={175}
          cy={84}
          r={56}
          fill={colors.surface}
          stroke={colors[areaColor]}
          strokeWidth={2}
          strokeDasharray={isHidden ? undefined : '6 5'}
        />
      </Svg>
      <Icon icon={isHidden ? ShieldCheck : House} size={40} color={areaColor} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    height: 168,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.outline,
    overflow: 'hidden',
    backgroundColor: colors.mapLand,
  },
}));
