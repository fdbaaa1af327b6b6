import { router } from 'expo-router';
import { FormikProvider, useFormik } from 'formik';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '@/shared/components/Button';
import { FormIntro } from '@/shared/components/FormIntro';
import { FormTextField } from '@/shared/components/FormTextField';
import { NavigationBar } from '@/shared/components/NavigationBar';
import { Screen } from '@/shared/components/Screen';
import { strings } from '@/shared/constants/strings';
import { getErrorMessage } from '@/shared/utils/errorMessages';
import { createFormValidator } from '@/shared/utils/validation';

import { useRequestCode } from '../hooks/useEmailSignIn';
import { emailFormSchema } from '../schema';

const ERROR_MESSAGES = {
  ...strings.auth.errors,
  validation_failed: strings.auth.email.undeliverable,
};

interface EmailScreenProps {
  /** The route that takes the code. It receives the address as its `email` parameter. */
  codePathname: '/sign-in/code' | '/settings/sign-in-methods/code';
}

export function EmailScreen({ codePathname }: EmailScreenProps): ReactNode {
  const requestCode = useRequestCode();
  const form = useFormik({
    initialValues: { email: '' },
    validate: createFormValidator(emailFormSchema),
    async onSubmit(values, { setFieldError }) {
      const params = emailFormSchema.parse(values);
      // On Android, the next screen would not avoid a keyboard that is open before it mounts.
      Keyboard.dismiss();
      try {
        await requestCode.mutateAsync(params);
        router.push({ pathname: codePathname, params });
      } catch (error) {
        setFieldError('email', getErrorMessage(error, ERROR_MESSAGES));
      }
    },
  });

  return (
    <FormikProvider value={form}>
      <Screen
        isScrollable
        header={<NavigationBar />}
        footer={
          <Button
            label={strings.auth.email.submit}
            isBusy={form.isSubmitting}
            onPress={form.submitForm}
          />
        }
      >
        <FormIntro title={strings.auth.email.title} message={strings.auth.email.message} />
        <FormTextField
          name="email"
          label={strings.auth.email.label}
          placeholder={strings.auth.email.placeholder}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus
          returnKeyType="send"
          onSubmitEditing={form.submitForm}
        />
      </Screen>
    </FormikProvider>
  );
}
