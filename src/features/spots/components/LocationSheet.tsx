import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';

import { BottomSheet } from '@/shared/components/BottomSheet';
import { Card } from '@/shared/components/Card';
import { ListRow } from '@/shared/components/ListRow';
import { Text } from '@/shared/components/Text';
import { strings } from '@/shared/constants/strings';

import { LocationChoices, type LocationChoicesProps } from './LocationChoices';

const texts = strings.spots.location;

interface LocationSheetProps extends LocationChoicesProps {
  title?: string;
  message?: string;
  onRemove?: () => void;
  onClose: () => void;
}

/** LocationChoices in a sheet. The caller closes it after a choice. */
export function LocationSheet({
  title = texts.title,
  message = texts.prompt,
  onRemove,
  onClose,
  ...choicesProps
}: LocationSheetProps): ReactNode {
  return (
    <BottomSheet title={title} onClose={onClose}>
      <Text color="textSecondary">{message}</Text>
      <LocationChoices {...choicesProps} />
      {onRemove && (
        <Card>
          <ListRow icon={MapPinOff} label={texts.remove} isDestructive onPress={onRemove} />
        </Card>
      )}
    </BottomSheet>
  );
}
