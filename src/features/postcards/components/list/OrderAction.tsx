import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { Postcard } from '@/lib/postcards/types';
import { Button } from '@/shared/components/Button';
import { ConfirmSheet } from '@/shared/components/ConfirmSheet';
import { strings } from '@/shared/constants/strings';
import { sizes } from '@/shared/constants/theme';

import { useCancelOrder } from '../../hooks/useOrders';
import { canResend, hasAddressFailure } from '../../utils/orderStatus';

const texts = strings.postcards.order;

interface OrderActionProps {
  postcard: Postcard;
}

function CancelOrderButton({ postcard }: OrderActionProps): ReactNode {
  const { mutate: cancelOrder, isPending } = useCancelOrder(postcard.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);
  return (
    <>
      <Button
        variant="secondary"
        label={texts.cancel}
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}
      />
      {isSheetOpen && (
        <ConfirmSheet
          title={texts.cancelTitle}
          message={texts.cancelMessage}
          confirmLabel={texts.cancel}
          cancelLabel={texts.keep}
          isDestructive
          isBusy={isPending}
          onConfirm={() => cancelOrder(undefined, { onSuccess: closeSheet })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

/** The button for what the order's status still allows, if anything. */
export function OrderAction({ postcard }: OrderActionProps): ReactNode {
  const { id, status } = postcard;
  if (status === 'submitted') return <CancelOrderButton postcard={postcard} />;
  if (!canResend(postcard)) return null;
  return (
    <Button
      variant="secondary"
      label={hasAddressFailure(postcard) ? texts.fixAndResend : texts.resend}
      onPress={() => router.push(`/postcards/${id}/resend`)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { minHeight: sizes.touchTarget },
});
