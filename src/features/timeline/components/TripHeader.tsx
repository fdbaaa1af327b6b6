import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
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

import type { TripOverview } from '../types';
import { TOP_BAR_HEIGHT } from './TripTopBar';

/** Excludes the status bar. */
export const COVER_HEIGHT = 224;
const MAX_DISPLAY_TITLE_LENGTH = 36;

interface TripHeaderProps {
  trip: TripOverview;
  subtitle: ReactNode;
  intro: ReactNode;
  tabs: ReactNode;
  onCoverLayout: (height: number) => void;
}

export function TripHeader({
  trip,
  subtitle,
  intro,
  tabs,
  onCoverLayout,
}: TripHeaderProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { title, summary, startDate, endDate } = trip;
  const { dayCount, spotCount, cityCount, distanceKm } = trip.figures;
  return (
    <>
      <View
        onLayout={(event) => onCoverLayout(event.nativeEvent.layout.height)}
        style={[styles.cover, { minHeight: insets.top + COVER_HEIGHT }]}
      >
        <TripCover photo={trip.cover} />
        <LinearGradient
          colors={[colors.backdrop, 'transparent']}
          style={{ height: insets.top + TOP_BAR_HEIGHT }}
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
    </>
  );
}

const styles = StyleSheet.create({
  cover: { justifyContent: 'space-between' },
  subtitle: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.xs },
  details: { gap: spacing.lg, paddingHorizontal: spacing.screen, paddingTop: spacing.lg },
});
