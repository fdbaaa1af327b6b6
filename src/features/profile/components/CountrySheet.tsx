import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BottomSheet } from '@/shared/components/BottomSheet';
import { Icon } from '@/shared/components/Icon';
import { ListSection } from '@/shared/components/ListSection';
import { Photo } from '@/shared/components/Photo';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { strings } from '@/shared/constants/strings';
import { radius, spacing } from '@/shared/constants/theme';
import { formatDate, formatDateRange } from '@/shared/utils/dateFormat';

import type { CountryVisit, VisitedCountry } from '../types';
import { CountryStamp } from './CountryStamp';

const STAMP_SIZE = 96;

interface VisitRowProps {
  visit: CountryVisit;
  onPress: () => void;
}

function VisitRow({ visit, onPress }: VisitRowProps): ReactNode {
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Photo photo={visit.firstSpot} size="small" style={styles.thumbnail} />
      <View style={styles.texts}>
        <Text variant="subtitle" numberOfLines={2}>
          {visit.tripTitle}
        </Text>
        <Text variant="caption" color="textSecondary">
          {`${formatDateRange(visit.startDate, visit.endDate)} · ${strings.journal.spotCount(visit.spotCount)}`}
        </Text>
      </View>
      <Icon icon={ChevronRight} size={18} />
    </Touchable>
  );
}

interface CountrySheetProps {
  country: VisitedCountry;
  onClose: () => void;
}

export function CountrySheet({ country, onClose }: CountrySheetProps): ReactNode {
  const spotCount = country.visits.reduce((total, visit) => total + visit.spotCount, 0);

  function openTrip(tripId: string): void {
    onClose();
    router.push(`/trips/${tripId}`);
  }

  return (
    <BottomSheet title={country.name} onClose={onClose}>
      <View style={styles.overview}>
        <CountryStamp country={country} size={STAMP_SIZE} />
        <View style={styles.texts}>
          <Text variant="subtitle">
            {strings.profile.firstVisit(formatDate(country.firstDate))}
          </Text>
          <Text color="textSecondary">
            {`${strings.journal.cityCount(country.cityCount)} · ${strings.journal.spotCount(spotCount)}`}
          </Text>
        </View>
      </View>
      <ListSection title={strings.profile.tripsTitle}>
        {country.visits.map((visit) => (
          <VisitRow key={visit.tripId} visit={visit} onPress={() => openTrip(visit.tripId)} />
        ))}
      </ListSection>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  overview: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    marginBottom: spacing.sm,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  thumbnail: { width: 56, height: 56, borderRadius: radius.small },
  texts: { flex: 1, gap: 2 },
});
