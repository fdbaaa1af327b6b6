import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { type ReactNode, useState } from 'react';

import { strings } from '../constants/strings';
import { IconButton } from './IconButton';
import { type MenuItem, MenuSheet } from './MenuSheet';

interface MenuButtonProps {
  title: string;
  items: MenuItem[];
}

/** The floating "More" button, with the MenuSheet that it opens. */
export function MenuButton({ title, items }: MenuButtonProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={strings.common.more}
        variant="floating"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <MenuSheet title={title} items={items} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
