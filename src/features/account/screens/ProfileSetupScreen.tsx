import { FormikProvider, useFormik } from 'formik';
import type { ReactNode } from 'react';

import { useUpdateProfile } from '@/lib/session/useUpdateProfile';
import { Button } from '@/shared/components/Button';
import { FormIntro } from '@/shared/components/FormIntro';
import { FormTextField } from '@/shared/components/FormTextField';
import { Screen } from '@/shared/components/Screen';
import { strings } from '@/shared/constants/strings';
import { useErrorToast } from '@/shared/hooks/useErrorToast';
import { createFormValidator } from '@/shared/utils/validation';

import { profileSetupSchema } from '../schema';

export function ProfileSetupScreen(): ReactNode {
  const updateProfile = useUpdateProfile();
  const showError = useErrorToast();
  const form = useFormik({
    initialValues: { displayName: '' },
    validate: createFormValidator(profileSetupSchema),
    onSubmit: (values) =>
      updateProfile.mutateAsync(profileSetupSchema.parse(values)).catch(showError),
  });

  return (
    <FormikProvider value={form}>
      <Screen
        isScrollable
        footer={
          <Button
            label={strings.common.continue}
            isBusy={form.isSubmitting}
            onPress={form.submitForm}
          />
        }
      >
        <FormIntro {...strings.account.setup} />
        <FormTextField name="displayName" label={strings.account.nameLabel} autoComplete="name" />
      </Screen>
    </FormikProvider>
  );
}
