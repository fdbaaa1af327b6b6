import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import { type ReactNode, useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useFirstPullStatus, useSyncEngine } from '@/features/sync';
import { IconButton } from '@/shared/components/IconButton';
import { Screen } from '@/shared/components/Screen';
import { TabHeader } from '@/shared/components/TabHeader';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { strings } from '@/shared/constants/strings';
import { spacing } from '@/shared/constants/theme';
import { usePullToRefresh } from '@/shared/hooks/usePullToRefresh';
import { formatMonth } from '@/shared/utils/dateFormat';

import { CountrySheet } from '../components/CountrySheet';
import { CountryStamp } from '../components/CountryStamp';
import { ProfileIdentity } from '../components/ProfileIdentity';
import { StampsPlaceholder } from '../components/StampsPlaceholder';
import { TravelCard } from '../components/TravelCard';
import { useTravelSummary } from '../hooks/useTravelSummary';

const COLUMN_COUNT = 3;

export function ProfileScreen(): ReactNode {
  const { data, error, refetch } = useTravelSummary();
  const firstPullStatus = useFirstPullStatus();
  const refreshControl = usePullToRefresh(useSyncEngine().pull);
  const { width } = useWindowDimensions();
  const [openCountryCode, setOpenCountryCode] = useState<string | null>(null);

  const isLoading = !data || (data.countries.length === 0 && firstPullStatus === 'pending');
  const summary = error || isLoading ? undefined : data;
  const countries = summary?.countries ?? [];
  const openCountry = countries.find((country) => country.code === openCountryCode);
  const stampSize = (width - (COLUMN_COUNT + 1) * spacing.screen) / COLUMN_COUNT;

  return (
    <Screen
      header={
        <TabHeader title={strings.profile.title}>
          <IconButton
            icon={Settings}
            label={strings.profile.settings}
            variant="floating"
            onPress={() => router.push('/settings')}
          />
        </TabHeader>
      }
    >
      <FlatList
        data={countries}
        keyExtractor={(country) => country.code}
        numColumns={COLUMN_COUNT}
        renderItem={({ item: country }) => (
          <Touchable
            aria-label={strings.profile.stampLabel(country.name, formatMonth(country.firstDate))}
            onPress={() => setOpenCountryCode(country.code)}
          >
            <CountryStamp country={country} size={stampSize} />
          </Touchable>
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            <ProfileIdentity />
            {summary && <TravelCard summary={summary} />}
            {countries.length > 0 && (
              <Text role="heading" variant="title">
                {strings.profile.stampsTitle}
              </Text>
            )}
          </View>
        }
        ListEmptyComponent={
          <StampsPlaceholder
            error={error}
            isLoading={isLoading}
            hasFirstPullFailed={firstPullStatus === 'failed'}
            stampSize={stampSize}
            onRetry={refetch}
          />
        }
        refreshControl={refreshControl}
        initialNumToRender={3}
        windowSize={5}
        columnWrapperStyle={styles.stampRow}
        contentContainerStyle={styles.list}
      />
      {openCountry && (
        <CountrySheet country={openCountry} onClose={() => setOpenCountryCode(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, paddingBottom: spacing.sm },
  header: { gap: spacing.lg, paddingHorizontal: spacing.screen, paddingBottom: spacing.md },
  stampRow: { gap: spacing.screen, paddingHorizontal: spacing.screen, paddingBottom: spacing.md },
});
