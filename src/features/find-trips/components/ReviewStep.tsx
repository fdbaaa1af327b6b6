import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type AssetSelection, DayGrid } from '@/features/library';
import { Button } from '@/shared/components/Button';
import { DiscardGuard } from '@/shared/components/DiscardGuard';
import { NavigationBar } from '@/shared/components/NavigationBar';
import { Screen } from '@/shared/components/Screen';
import { Text } from '@/shared/components/Text';
import { strings } from '@/shared/constants/strings';
import { radius, spacing } from '@/shared/constants/theme';
import { formatTimeZone } from '@/shared/utils/dateFormat';

import type { TripProposal } from '../types';
import { ProposalCover } from './ProposalCover';

const texts = strings.findTrips.review;

interface ReviewStepProps {
  proposal: TripProposal;
  selection: AssetSelection;
  onAccept: () => void;
}

export function ReviewStep({ proposal, selection, onAccept }: ReviewStepProps): ReactNode {
  const selectedCount = selection.assets.length;
  const hasChangedSelection =
    selectedCount !== proposal.preselectedAssets.length ||
    proposal.preselectedAssets.some(({ id }) => selection.getOrdinal(id) === undefined);

  const gridHeader = (
    <View style={styles.gridHeader}>
      <View style={styles.cover}>
        <ProposalCover proposal={proposal} minHeight={176} />
      </View>
      <Text variant="caption" color="textSecondary">
        {texts.hint}
      </Text>
    </View>
  );
  const footer = (
    <>
      <Button
        label={selectedCount > 0 ? texts.create(selectedCount) : texts.emptySelection}
        disabled={selectedCount === 0}
        onPress={onAccept}
      />
      <Text variant="caption" color="textSecondary" align="center">
        {texts.details(formatTimeZone(proposal.timeZone))}
      </Text>
    </>
  );
  return (
    <Screen header={<NavigationBar title={texts.title} />} footer={footer}>
      <DayGrid days={proposal.days} selection={selection} header={gridHeader} />
      <DiscardGuard hasUnsavedChanges={hasChangedSelection} message={texts.discardMessage} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  gridHeader: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingVertical: spacing.xs },
  cover: { borderRadius: radius.card, overflow: 'hidden' },
});
