import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { PostcardContent } from '@/lib/postcards/types';
import { Chip } from '@/shared/components/Chip';
import { ErrorState } from '@/shared/components/ErrorState';
import { FieldFrame } from '@/shared/components/FieldFrame';
import { Skeleton } from '@/shared/components/Skeleton';
import { SkeletonGroup } from '@/shared/components/SkeletonGroup';
import { strings } from '@/shared/constants/strings';
import { sizes, spacing } from '@/shared/constants/theme';

import { useAddressRules } from '../../hooks/useAddressRules';
import { useOrders } from '../../hooks/useOrders';
import { getRecipientKey, listEarlierRecipients } from '../../utils/recipients';
import { AddressFields } from './AddressFields';
import { ChipRow } from './ChipRow';

const SKELETON_FIELD_COUNT = 5;

function EarlierRecipients(): ReactNode {
  const { values, setValues } = useFormikContext<PostcardContent>();
  const recipients = listEarlierRecipients(useOrders().data ?? []);
  if (recipients.length === 0) return null;
  return (
    <FieldFrame label={strings.postcards.recipient.earlier}>
      <ChipRow>
        {recipients.map((recipient) => (
          <Chip
            key={getRecipientKey(recipient)}
            label={`${recipient.recipientName}, ${recipient.city}`}
            isSelected={getRecipientKey(recipient) === getRecipientKey(values)}
            onPress={() => void setValues({ ...values, ...recipient })}
          />
        ))}
      </ChipRow>
    </FieldFrame>
  );
}

export function RecipientStep(): ReactNode {
  const { data: countries, error, refetch } = useAddressRules();
  if (error) return <ErrorState error={error} onRetry={refetch} />;
  if (!countries) {
    return (
      <SkeletonGroup style={styles.skeleton}>
        {Array.from({ length: SKELETON_FIELD_COUNT }, (_, index) => (
          <Skeleton key={index} height={sizes.button} />
        ))}
      </SkeletonGroup>
    );
  }
  return (
    <>
      <EarlierRecipients />
      <AddressFields countries={countries} />
    </>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.xxl, paddingTop: spacing.xl },
});
