import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner } from '@/shared/components/Banner';
import { FormIntro } from '@/shared/components/FormIntro';
import { Text } from '@/shared/components/Text';
import { strings } from '@/shared/constants/strings';
import { spacing } from '@/shared/constants/theme';
import { useIsOnline } from '@/shared/hooks/useIsOnline';

import type { ExistingTripMatch, TripDate, TripProposal } from '../types';
import { partitionProposals } from '../utils/proposals';
import { ExistingTripRow } from './ExistingTripRow';
import { ProposalCard } from './ProposalCard';

const texts = strings.findTrips.results;

interface ProposalListProps {
  proposals: TripProposal[];
  tripDates: TripDate[];
  /** `tripDates` can then lack trips that only the server has. */
  hasFirstPullFailed: boolean;
}

/** Lists the new proposals as cards, then links to the trips that cover the others. */
export function ProposalList({
  proposals,
  tripDates,
  hasFirstPullFailed,
}: ProposalListProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const { newProposals, matches } = partitionProposals(proposals, tripDates);

  function renderItem(item: TripProposal | ExistingTripMatch): ReactElement {
    if (!('tripId' in item)) return <ProposalCard proposal={item} />;
    return (
      <>
        {item === matches[0] && (
          <Text role="heading" variant="title" style={styles.sectionTitle}>
            {texts.existingTitle}
          </Text>
        )}
        <ExistingTripRow match={item} />
      </>
    );
  }

  const header =
    newProposals.length === 0 ? (
      <FormIntro title={texts.noNewTitle} message={texts.noNewMessage} />
    ) : (
      <View style={styles.header}>
        <FormIntro title={texts.title(newProposals.length)} message={texts.message} />
        {!isOnline && <Banner icon={WifiOff} message={texts.offline} />}
        {hasFirstPullFailed && <Banner message={texts.firstPullFailed} />}
      </View>
    );

  return (
    <FlatList
      data={[...newProposals, ...matches]}
      keyExtractor={(item) => ('tripId' in item ? item.proposal.id : item.id)}
      renderItem={({ item }) => renderItem(item)}
      ListHeaderComponent={header}
      // Each mounted card geocodes its places.
      initialNumToRender={4}
      windowSize={5}
      contentContainerStyle={[styles.list, { paddingBottom: insets.bottom + spacing.lg }]}
    />
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.lg, paddingHorizontal: spacing.screen, paddingTop: spacing.sm },
  header: { gap: spacing.md },
  sectionTitle: { marginTop: spacing.md, marginBottom: spacing.lg },
});
