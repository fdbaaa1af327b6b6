import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { DeviceImage } from '@/features/library';
import { PhotoScrim } from '@/shared/components/PhotoScrim';
import { Text } from '@/shared/components/Text';
import { spacing } from '@/shared/constants/theme';
import { formatMonth } from '@/shared/utils/dateFormat';

import { useProposalTitle } from '../hooks/useProposalTitle';
import type { TripProposal } from '../types';
import { formatProposalSubtitle } from '../utils/proposalFormat';
import { findMostFrequent } from '../utils/sequences';
import { PaperPostmark } from './PaperPostmark';

const POSTMARK_ANIMATION = ZoomIn.duration(240);

interface ProposalCoverProps {
  proposal: TripProposal;
  minHeight: number;
}

/** The cover photo with the title, the dates and, once it is known, the main country's postmark. */
export function ProposalCover({ proposal, minHeight }: ProposalCoverProps): ReactNode {
  const { title, places } = useProposalTitle(proposal);
  const countryCode = findMostFrequent(places.flatMap((place) => place.countryCode ?? []));
  const country = places.find((place) => place.countryCode === countryCode)?.country;
  return (
    <View style={[styles.cover, { minHeight }]}>
      <DeviceImage uri={proposal.coverAsset.thumbnailUri} style={StyleSheet.absoluteFill} />
      <PhotoScrim>
        <Text variant="headline" color="onPhoto" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" color="onPhoto">
          {formatProposalSubtitle(proposal)}
        </Text>
      </PhotoScrim>
      {country && countryCode && (
        <Animated.View entering={POSTMARK_ANIMATION} style={styles.postmark}>
          <PaperPostmark
            size={76}
            topText={country}
            centerText={countryCode}
            bottomText={formatMonth(proposal.startDate)}
          />
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // With the scrim's own padding, this keeps a two-line title below the postmark.
  cover: { justifyContent: 'flex-end', paddingTop: spacing.xxl },
  postmark: { position: 'absolute', top: spacing.md, right: spacing.md },
});
