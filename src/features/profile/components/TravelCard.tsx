import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/shared/components/Card';
import { FigureRow } from '@/shared/components/FigureRow';
import { strings } from '@/shared/constants/strings';
import { spacing } from '@/shared/constants/theme';
import { DISTANCE_UNIT, formatDistanceValue, formatNumber } from '@/shared/utils/numberFormat';

import type { TravelSummary } from '../types';
import { WorldMap } from './WorldMap';

interface TravelCardProps {
  summary: TravelSummary;
}

export function TravelCard({ summary }: TravelCardProps): ReactNode {
  const { countries, cityCount, dayCount, distanceKm } = summary;
  const countryCount = countries.length;
  return (
    <Card style={styles.card}>
      <WorldMap countries={countries} />
      <FigureRow
        figures={[
          { value: formatNumber(countryCount), unit: strings.profile.countryUnit(countryCount) },
          { value: formatNumber(cityCount), unit: strings.journal.cityUnit(cityCount) },
          { value: formatNumber(dayCount), unit: strings.journal.dayUnit(dayCount) },
          { value: formatDistanceValue(distanceKm), unit: DISTANCE_UNIT },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingHorizontal: spacing.xs, paddingVertical: spacing.lg },
});
