import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';

import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { NavigationBar } from '@/shared/components/NavigationBar';
import { Screen } from '@/shared/components/Screen';
import { strings } from '@/shared/constants/strings';

interface MissingSpotProps {
  onClose: () => void;
}

export function MissingSpot({ onClose }: MissingSpotProps): ReactNode {
  const { title, message, action } = strings.spots.missing;
  return (
    <Screen header={<NavigationBar onLeadingPress={onClose} />}>
      <EmptyState icon={ImageOff} title={title} message={message}>
        <Button label={action} onPress={onClose} />
      </EmptyState>
    </Screen>
  );
}
