import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { strings } from '@/shared/constants/strings';
import { useColors } from '@/shared/theme/ThemeContext';

import type { VisitedCountry } from '../types';
import { buildWorldMapLayers, DOT_RADIUS, MAP_HEIGHT, MAP_WIDTH } from '../utils/worldShapes';

interface WorldMapProps {
  countries: VisitedCountry[];
}

export function WorldMap({ countries }: WorldMapProps): ReactNode {
  const colors = useColors();
  const { unvisitedPath, visitedPath, dots } = buildWorldMapLayers(countries);
  return (
    <View
      accessible
      role="img"
      aria-label={strings.profile.mapLabel(countries.map((country) => country.name))}
      style={styles.map}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${MAP_WIDTH} ${MAP_HEIGHT}`}>
        <G stroke={colors.surface} strokeLinejoin="round">
          <Path d={unvisitedPath} fill={colors.outline} strokeWidth={0.7} />
          <Path d={visitedPath} fill={colors.accent} strokeWidth={0.3} />
          {dots.map(({ code, x, y }) => (
            <Circle
              key={code}
              cx={x}
              cy={y}
              r={DOT_RADIUS}
              fill={colors.accent}
              strokeWidth={1.5}
            />
          ))}
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { width: '100%', aspectRatio: MAP_WIDTH / MAP_HEIGHT },
});
