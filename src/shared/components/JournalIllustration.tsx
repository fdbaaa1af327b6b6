import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { strings } from '../constants/strings';
import { palettes } from '../constants/theme';
import { useColors } from '../theme/ThemeContext';
import { PostmarkShape } from './Postmark';

const VIEW_BOX_HEIGHT = 280;
const MAX_WINDOW_FRACTION = 0.33;
const SHADOW_SPREADS = [1, 3, 5, 7, 9];
const DAY_COLORS = { sky: '#CFE1EC', sun: '#FFFCF7', peaks: '#7F9AB2', hills: '#263A4E' };
const DUSK_COLORS = { sky: '#F3CFAD', sun: '#AE4624', peaks: '#C98963', hills: '#6B3A28' };

interface InstantPhotoProps {
  transform: string;
  colors: typeof DAY_COLORS;
}

function InstantPhoto({ transform, colors }: InstantPhotoProps): ReactNode {
  return (
    <G transform={transform}>
      {SHADOW_SPREADS.map((spread) => (
        <Rect
          key={spread}
          x={-spread}
          y={4 - spread}
          width={152 + 2 * spread}
          height={180 + 2 * spread}
          rx={8 + spread}
          opacity={0.012}
        />
      ))}
      <Rect width={152} height={180} rx={8} fill={palettes.light.surface} />
      <Rect x={8} y={8} width={136} height={148} fill={colors.sky} />
      <Circle cx={98} cy={58} r={19} fill={colors.sun} />
      <Path d="M8 110 46 64l26 32 18-16 54 44v32H8z" fill={colors.peaks} />
      <Path d="M8 132q30-22 62-4t74-6v34H8z" fill={colors.hills} />
    </G>
  );
}

/** Two instant photos, a dotted route and the Waypost postmark. */
export function JournalIllustration(): ReactNode {
  const colors = useColors();
  const height = Math.min(VIEW_BOX_HEIGHT, useWindowDimensions().height * MAX_WINDOW_FRACTION);
  return (
    <Svg aria-hidden width="100%" height={height} viewBox={`0 0 390 ${VIEW_BOX_HEIGHT}`}>
      <InstantPhoto transform="translate(31 42) rotate(-9)" colors={DAY_COLORS} />
      <InstantPhoto transform="translate(201 6) rotate(7)" colors={DUSK_COLORS} />
      <Path
        d="M-100 236C-40 226 0 266 70 268S190 248 270 250 370 214 490 160"
        fill="none"
        stroke={colors.accent}
        strokeWidth={2.5}
        strokeDasharray="0.5 8"
        strokeLinecap="round"
      />
      <G transform="translate(314 222)">
        <Circle r={49} fill={colors.background} opacity={0.85} />
        <PostmarkShape
          topText={strings.common.appName}
          centerText="W"
          bottomText={strings.common.airMail}
          color={colors.accent}
        />
      </G>
    </Svg>
  );
}
