import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { ConfirmSheet } from '@/shared/components/ConfirmSheet';
import { IconButton } from '@/shared/components/IconButton';
import { ListRow } from '@/shared/components/ListRow';
import { strings } from '@/shared/constants/strings';
import { spacing } from '@/shared/constants/theme';
import { formatDate } from '@/shared/utils/dateFormat';
import { getDeviceDate } from '@/shared/utils/deviceTime';

import { useRemoveMethod } from '../hooks/useSignInMethods';
import type { SignInMethod } from '../types';
import { PROVIDER_ICONS } from './providerIcons';

interface MethodRowProps {
  method: SignInMethod;
  isRemovable: boolean;
}

export function MethodRow({ method, isRemovable }: MethodRowProps): ReactNode {
  const removeMethod = useRemoveMethod();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);
  const texts = strings.auth.methods;
  const name = strings.auth.providers[method.provider];
  const addedDate = getDeviceDate(Date.parse(method.createdAt));
  const description = method.label ?? texts.addedOn(formatDate(addedDate));

  return (
    <>
      <ListRow
        icon={PROVIDER_ICONS[method.provider]}
        label={name}
        description={description}
        trailing={
          isRemovable && (
            <IconButton
              icon={Trash}
              label={texts.removeMethod(name, description)}
              onPress={() => setIsSheetOpen(true)}
              style={styles.removeButton}
            />
          )
        }
      />
      {isSheetOpen && (
        <ConfirmSheet
          title={texts.removeTitle}
          message={texts.removeMessage(name, description)}
          confirmLabel={texts.remove}
          isDestructive
          isBusy={removeMethod.isPending}
          onConfirm={() => removeMethod.mutate(method.id, { onSettled: closeSheet })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  removeButton: { marginRight: -spacing.md },
});
