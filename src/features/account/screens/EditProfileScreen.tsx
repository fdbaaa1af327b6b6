import { FormikProvider } from 'formik';
import AtSign from 'lucide-react-native/icons/at-sign';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';

import { useUser } from '@/lib/session/hooks';
import { Banner } from '@/shared/components/Banner';
import { Button } from '@/shared/components/Button';
import { DiscardGuard } from '@/shared/components/DiscardGuard';
import { FormTextField } from '@/shared/components/FormTextField';
import { NavigationBar } from '@/shared/components/NavigationBar';
import { Screen } from '@/shared/components/Screen';
import { strings } from '@/shared/constants/strings';
import { useIsOnline } from '@/shared/hooks/useIsOnline';
import { goBack } from '@/shared/utils/navigation';

import { AvatarField } from '../components/AvatarField';
import { DisplayNameField } from '../components/DisplayNameField';
import { useProfileForm } from '../hooks/useProfile';

export function EditProfileScreen(): ReactNode {
  const { displayName, handle } = useUser();
  const isOnline = useIsOnline();
  const form = useProfileForm({ displayName, handle }, goBack);

  return (
    <FormikProvider value={form}>
      <Screen
        isScrollable
        header={<NavigationBar title={strings.account.editProfile} />}
        footer={
          <Button
            label={strings.common.save}
            isBusy={form.isSubmitting}
            onPress={form.submitForm}
          />
        }
      >
        {!isOnline && <Banner icon={WifiOff} message={strings.account.offline} />}
        <AvatarField />
        <DisplayNameField />
        <FormTextField
          name="handle"
          icon={AtSign}
          label={strings.account.handle.label}
          hint={strings.account.handle.hint}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="done"
        />
      </Screen>
      <DiscardGuard hasUnsavedChanges={form.dirty && !form.isSubmitting} />
    </FormikProvider>
  );
}
