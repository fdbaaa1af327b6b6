import type { ReactNode } from 'react';

import { ConfirmSheet } from '@/shared/components/ConfirmSheet';
import { strings } from '@/shared/constants/strings';
import { formatTimeZone } from '@/shared/utils/dateFormat';

const texts = strings.importing.timeZone;

interface TimeZoneOfferSheetProps {
  offeredTimeZone: string;
  tripTimeZone: string;
  onAnswer: (isAccepted: boolean) => void;
}

export function TimeZoneOfferSheet({
  offeredTimeZone,
  tripTimeZone,
  onAnswer,
}: TimeZoneOfferSheetProps): ReactNode {
  const offeredCity = formatTimeZone(offeredTimeZone);
  const tripCity = formatTimeZone(tripTimeZone);
  return (
    <ConfirmSheet
      title={texts.offerTitle(offeredCity)}
      message={texts.offerMessage(offeredCity, tripCity)}
      confirmLabel={texts.accept(offeredCity)}
      cancelLabel={texts.decline(tripCity)}
      onConfirm={() => onAnswer(true)}
      onClose={() => onAnswer(false)}
    />
  );
}
