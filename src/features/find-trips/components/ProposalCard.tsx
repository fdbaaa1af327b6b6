import { router } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DAY_MS } from '@/lib/time/timeZones';
import { Card } from '@/shared/components/Card';
import { Icon } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { strings } from '@/shared/constants/strings';
import { radius, spacing } from '@/shared/constants/theme';
import { createThemedStyles } from '@/shared/theme/createThemedStyles';

import type { TripProposal } from '../types';
import { PhotoFan } from './PhotoFan';
import { ProposalCover } from './ProposalCover';

const texts = strings.findTrips.results;

interface ProposalCardProps {
  proposal: TripProposal;
}

export function ProposalCard({ proposal }: ProposalCardProps): ReactNode {
  const styles = useStyles();
  const { id, startDate, endDate, preselectedAssets, coverAsset } = proposal;
  const dayCount = (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS + 1;
  const otherAssets = preselectedAssets.filter((asset) => asset.id !== coverAsset.id);
  return (
    <Card>
      <Touchable onPress={() => router.push(`/find-trips/${id}`)} style={styles.content}>
        <ProposalCover proposal={proposal} minHeight={208} />
        <View style={styles.footer}>
          <PhotoFan assets={otherAssets} photoWidth={30} />
          <View style={styles.summary}>
            <Text variant="label">{texts.duration(dayCount)}</Text>
            <Text variant="caption" color="textSecondary">
              {texts.preselected(preselectedAssets.length)}
            </Text>
          </View>
          <View style={styles.arrow}>
            <Icon icon={ArrowRight} color="onPrimary" />
          </View>
        </View>
      </Touchable>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { borderRadius: radius.card, overflow: 'hidden' },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.lg,
    paddingLeft: spacing.xl,
  },
  summary: { flex: 1, paddingLeft: spacing.screen, paddingRight: spacing.sm },
  arrow: { padding: spacing.sm, borderRadius: radius.pill, backgroundColor: colors.primary },
}));
