import { router } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ShareSheet } from '@/features/sharing';
import type { Trip } from '@/lib/database/types';
import { Button } from '@/shared/components/Button';
import { IconButton } from '@/shared/components/IconButton';
import { strings } from '@/shared/constants/strings';
import { spacing } from '@/shared/constants/theme';

const texts = strings.trips.detail;

interface TripActionsProps {
  trip: Trip;
}

export function TripActions({ trip }: TripActionsProps): ReactNode {
  const [isShareSheetOpen, setIsShareSheetOpen] = useState(false);
  return (
    <View style={styles.row}>
      <Button
        icon={Plus}
        label={texts.addSpot}
        onPress={() => router.push(`/trips/${trip.id}/add`)}
        style={styles.mainAction}
      />
      <Button
        icon={Share}
        label={texts.share}
        variant="secondary"
        onPress={() => setIsShareSheetOpen(true)}
      />
      <IconButton
        icon={Mail}
        label={texts.postcard}
        variant="outlined"
        onPress={() => router.push(`/postcards/new?tripId=${trip.id}`)}
      />
      {isShareSheetOpen && <ShareSheet trip={trip} onClose={() => setIsShareSheetOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  mainAction: { flexGrow: 1 },
});
