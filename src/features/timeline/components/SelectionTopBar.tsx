import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import { Button } from '@/shared/components/Button';
import { IconButton } from '@/shared/components/IconButton';
import { strings } from '@/shared/constants/strings';

import { TopBar } from './TopBar';

const texts = strings.trips.selection;

interface SelectionTopBarProps {
  selectedCount: number;
  spotCount: number;
  onToggleAll: () => void;
  onClose: () => void;
}

export function SelectionTopBar({
  selectedCount,
  spotCount,
  onToggleAll,
  onClose,
}: SelectionTopBarProps): ReactNode {
  return (
    <TopBar
      title={selectedCount === 0 ? texts.start : texts.count(selectedCount)}
      leading={<IconButton icon={X} label={texts.end} variant="floating" onPress={onClose} />}
    >
      <Button
        variant="link"
        label={selectedCount === spotCount ? texts.deselectAll : texts.selectAll}
        onPress={onToggleAll}
      />
    </TopBar>
  );
}
