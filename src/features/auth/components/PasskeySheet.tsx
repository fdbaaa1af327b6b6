import type { ReactNode } from 'react';

import { BottomSheet } from '@/shared/components/BottomSheet';
import { Button } from '@/shared/components/Button';
import { Text } from '@/shared/components/Text';
import { strings } from '@/shared/constants/strings';

import { PROVIDER_ICONS } from './providerIcons';

interface PasskeySheetProps {
  onSelect: (flowName: 'existingPasskey' | 'newPasskey') => void;
  onClose: () => void;
}

/** iOS does not reveal whether a passkey exists, so the user chooses the flow. */
export function PasskeySheet({ onSelect, onClose }: PasskeySheetProps): ReactNode {
  const texts = strings.auth.passkey;
  return (
    <BottomSheet title={texts.title} onClose={onClose}>
      <Text color="textSecondary">{texts.message}</Text>
      <Button
        icon={PROVIDER_ICONS.passkey}
        label={texts.signIn}
        onPress={() => onSelect('existingPasskey')}
      />
      <Button variant="secondary" label={texts.signUp} onPress={() => onSelect('newPasskey')} />
    </BottomSheet>
  );
}
