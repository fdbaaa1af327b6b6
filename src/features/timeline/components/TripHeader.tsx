import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FigureRow } from '@/shared/components/FigureRow';
import { PhotoScrim } from '@/shared/components/PhotoScrim';
import { Text } from '@/shared/components/Text';
import { TripCover } from '@/shared/components/TripCover';
import { strings } from '@/shared/constants/strings';
import { spacing } from '@/shared/constants/theme';
import { useColors } from '@/shared/theme/ThemeContext';
import { formatDateRange } from '@/shared/utils/dateFormat';
import { DISTANCE_UNIT, formatDistanceValue, formatNumber } from '@/shared/utils/numberFormat';

import { useTopBarHeight } from '../hooks/useTopBarHeight';
import type { TripOverview } from '../types';

/** Excludes the status bar. */
export const COVER_HEIGHT = 224;
const MAX_DISPLAY_TITLE_LENGTH = 36;

interface TripHeaderProps {
  trip: TripOverview;
  subtitle: ReactNode;
  intro: ReactNode;
  tabs: ReactNode;
  onLayout: (event: LayoutChangeEvent) => void;
  onCoverLayout: (event: LayoutChangeEvent) => void;
}

export function TripHeader({
  trip,
  subtitle,
  intro,
  tabs,
  onLayout,
  onCoverLayout,
}: TripHeaderProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const topBarHeight = useTopBarHeight();
  const { title, summary, startDate, endDate } = trip;
  const { dayCount, spotCount, cityCount, distanceKm } = trip.figures;
  return (
    <View onLayout={onLayout}>
      <View
        onLayout={onCoverLayout}
        style={[styles.cover, { minHeight: insets.top + COVER_HEIGHT }]}
      >
        <TripCover photo={trip.cover} />
        <LinearGradient
          colors={[colors.backdrop, 'transparent']}
          style={{ height: topBarHeight }}
        />
        <PhotoScrim>
          <Text
            role="heading"
            variant={title.length > MAX_DISPLAY_TITLE_LENGTH ? 'title' : 'display'}
            color="onPhoto"
          >
            {title}
          </Text>
          <View style={styles.subtitle}>
            {startDate !== null && endDate !== null && (
              <Text variant="caption" color="onPhoto">
                {formatDateRange(startDate, endDate)}
                {subtitle ? ' ·' : ''}
              </Text>
            )}
            {subtitle}
          </View>
        </PhotoScrim>
      </View>
      <View style={styles.details}>
        {intro}
        {summary ? <Text color="textSecondary">{summary}</Text> : null}
        {spotCount > 0 && (
          <FigureRow
            figures={[
              { value: formatNumber(dayCount), unit: strings.journal.dayUnit(dayCount) },
              { value: formatNumber(spotCount), unit: strings.journal.spotUnit(spotCount) },
              { value: formatNumber(cityCount), unit: strings.journal.cityUnit(cityCount) },
              { value: formatDistanceValue(distanceKm), unit: DISTANCE_UNIT },
            ]}
          />
        )}
        {tabs}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { justifyContent: 'space-between' },
  subtitle: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.xs },
  details: { gap: spacing.lg, paddingHorizontal: spacing.screen, paddingTop: spacing.lg },
});
