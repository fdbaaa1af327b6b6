import { useFormikContext } from 'formik';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Spot } from '@/lib/database/types';
import type { PostcardContent, PostcardRejection } from '@/lib/postcards/types';
import { Banner } from '@/shared/components/Banner';
import { Button } from '@/shared/components/Button';
import { ListRow } from '@/shared/components/ListRow';
import { ListSection } from '@/shared/components/ListSection';
import { Text } from '@/shared/components/Text';
import { strings } from '@/shared/constants/strings';
import { spacing } from '@/shared/constants/theme';
import { useIsOnline } from '@/shared/hooks/useIsOnline';

import { usePrintedAddress } from '../../hooks/useAddressRules';
import { useConfirmDraft } from '../../hooks/useDrafts';
import { useQuota } from '../../hooks/useOrders';
import type { PrintedCard } from '../../types';
import { getRejectionMessage } from '../../utils/rejections';
import { findSendBlocker } from '../../utils/sendBlocker';
import { CardStack } from '../card/CardStack';
import { QuotaRow } from './QuotaRow';

const texts = strings.postcards.confirm;

interface ConfirmStepProps {
  card: PrintedCard;
}

export function ConfirmStep({ card }: ConfirmStepProps): ReactNode {
  const address = usePrintedAddress({ ...card, recipientName: '' });
  return (
    <View style={styles.step}>
      <CardStack card={card} maxWindowHeightFraction={0.28} />
      <View style={styles.heading}>
        <Text role="heading" variant="headline" align="center">
          {texts.title}
        </Text>
        <Text color="textSecondary" align="center">
          {texts.cancelNote}
        </Text>
      </View>
      <ListSection>
        <ListRow
          icon={Mail}
          label={strings.postcards.addressedTo(card.recipientName)}
          description={address.replace(/\n/g, ', ')}
        />
        <QuotaRow />
      </ListSection>
    </View>
  );
}

interface ConfirmFooterProps {
  draftId: string;
  spot: Spot;
  rejection?: PostcardRejection | null;
}

/** The button that orders the card, below the reason why it cannot or could not. */
export function ConfirmFooter({ draftId, spot, rejection }: ConfirmFooterProps): ReactNode {
  const { values } = useFormikContext<PostcardContent>();
  const { mutate: confirmDraft, isPending } = useConfirmDraft(draftId);
  const { data: quota } = useQuota();
  const blocker = findSendBlocker(spot, useIsOnline());
  return (
    <>
      {blocker && (
        <Banner icon={CloudOff} color="warning" message={strings.postcards.errors[blocker]} />
      )}
      {!blocker && rejection && (
        <Banner icon={CircleAlert} color="error" message={getRejectionMessage(rejection)} />
      )}
      <Button
        label={texts.submit}
        disabled={blocker !== null || quota?.remainingCount === 0}
        isBusy={isPending}
        onPress={() => confirmDraft(values)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  step: { flexGrow: 1, justifyContent: 'center', gap: spacing.screen },
  heading: { gap: spacing.xs },
});
