import Globe from 'lucide-react-native/icons/globe';
import Link from 'lucide-react-native/icons/link';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';

import type { Visibility } from '@/lib/database/types';
import { Icon } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { strings } from '@/shared/constants/strings';

const ICONS = { private: Lock, unlisted: Link, public: Globe };

interface VisibilityLabelProps {
  visibility: Visibility;
}

export function VisibilityLabel({ visibility }: VisibilityLabelProps): ReactNode {
  return (
    <>
      <Icon icon={ICONS[visibility]} size={14} color="onPhoto" />
      <Text variant="caption" color="onPhoto">
        {strings.journal.visibility[visibility]}
      </Text>
    </>
  );
}
