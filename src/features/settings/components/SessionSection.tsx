import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';

import { DeleteAccountSheet, SignOutSheet } from '@/features/account';
import { ListRow } from '@/shared/components/ListRow';
import { ListSection } from '@/shared/components/ListSection';
import { strings } from '@/shared/constants/strings';

export function SessionSection(): ReactNode {
  const [openSheet, setOpenSheet] = useState<'signOut' | 'deleteAccount' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <>
      <ListSection>
        <ListRow
          icon={LogOut}
          label={strings.account.signOut.action}
          onPress={() => setOpenSheet('signOut')}
        />
        <ListRow
          icon={Trash}
          label={strings.account.deletion.action}
          isDestructive
          onPress={() => setOpenSheet('deleteAccount')}
        />
      </ListSection>
      {openSheet === 'signOut' && <SignOutSheet onClose={closeSheet} />}
      {openSheet === 'deleteAccount' && <DeleteAccountSheet onClose={closeSheet} />}
    </>
  );
}
