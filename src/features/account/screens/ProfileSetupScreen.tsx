import { FormikProvider } from 'formik';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/shared/components/Button';
import { FormIntro } from '@/shared/components/FormIntro';
import { Screen } from '@/shared/components/Screen';
import { strings } from '@/shared/constants/strings';
import { spacing } from '@/shared/constants/theme';

import { AvatarField } from '../components/AvatarField';
import { DisplayNameField } from '../components/DisplayNameField';
import { useSignOut } from '../hooks/useAccountMutations';
import { useProfileForm } from '../hooks/useProfile';

export function ProfileSetupScreen(): ReactNode {
  const form = useProfileForm({ displayName: '' });
  const signOut = useSignOut();
  const { title, message, switchAccount } = strings.account.setup;

  return (
    <FormikProvider value={form}>
      <Screen
        isScrollable
        header={
          <Button
            variant="link"
            label={switchAccount}
            onPress={signOut.mutate}
            style={styles.headerButton}
          />
        }
        footer={
          <Button
            label={strings.common.continue}
            isBusy={form.isSubmitting}
            onPress={form.submitForm}
          />
        }
      >
        <FormIntro title={title} message={message} />
        <AvatarField />
        <DisplayNameField />
      </Screen>
    </FormikProvider>
  );
}

const styles = StyleSheet.create({
  headerButton: { alignSelf: 'flex-end', marginHorizontal: spacing.screen },
});
