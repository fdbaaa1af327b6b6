import type { ReactNode } from 'react';

import { BottomSheet } from './BottomSheet';
import { ListRow, type ListRowProps } from './ListRow';
import { ListSection } from './ListSection';

export interface MenuItem extends ListRowProps {
  onPress: () => void;
}

interface MenuSheetProps {
  title: string;
  items: MenuItem[];
  onClose: () => void;
}

/** A sheet of actions. Pressing one calls `onClose` first. */
export function MenuSheet({ title, items, onClose }: MenuSheetProps): ReactNode {
  return (
    <BottomSheet title={title} onClose={onClose}>
      <ListSection>
        {items.map((item) => (
          <ListRow
            key={item.label}
            trailing={null}
            {...item}
            onPress={() => {
              onClose();
              item.onPress();
            }}
          />
        ))}
      </ListSection>
    </BottomSheet>
  );
}
