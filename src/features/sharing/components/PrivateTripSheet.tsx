import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';

import { Banner } from '@/shared/components/Banner';
import { BottomSheet } from '@/shared/components/BottomSheet';
import { Button } from '@/shared/components/Button';
import { Text } from '@/shared/components/Text';
import { strings } from '@/shared/constants/strings';
import { useIsOnline } from '@/shared/hooks/useIsOnline';

import { HomeAreaOffer } from './HomeAreaOffer';

const texts = strings.sharing.privatePrompt;

interface PrivateTripSheetProps {
  isBusy: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

export function PrivateTripSheet({ isBusy, onConfirm, onClose }: PrivateTripSheetProps): ReactNode {
  const isOnline = useIsOnline();
  return (
    <BottomSheet title={texts.title} onClose={onClose}>
      <Text color="textSecondary">{texts.message}</Text>
      {isOnline ? (
        <HomeAreaOffer />
      ) : (
        <Banner icon={WifiOff} message={strings.sharing.link.offline} />
      )}
      <Button label={texts.confirm} disabled={!isOnline} isBusy={isBusy} onPress={onConfirm} />
      <Button label={strings.common.cancel} variant="secondary" onPress={onClose} />
    </BottomSheet>
  );
}
