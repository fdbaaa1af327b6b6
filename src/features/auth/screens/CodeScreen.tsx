import { FormikProvider, useFormik } from 'formik';
import type { ReactNode } from 'react';

import { Button } from '@/shared/components/Button';
import { FormIntro } from '@/shared/components/FormIntro';
import { FormTextField } from '@/shared/components/FormTextField';
import { NavigationBar } from '@/shared/components/NavigationBar';
import { Screen } from '@/shared/components/Screen';
import { strings } from '@/shared/constants/strings';
import { getErrorMessage } from '@/shared/utils/errorMessages';
import { createFormValidator } from '@/shared/utils/validation';

import { useVerifyCode } from '../hooks/useEmailSignIn';
import { codeFormSchema } from '../schema';

interface CodeScreenProps {
  email: string;
}

export function CodeScreen({ email }: CodeScreenProps): ReactNode {
  const verifyCode = useVerifyCode();
  const form = useFormik({
    initialValues: { code: '' },
    validate: createFormValidator(codeFormSchema),
    async onSubmit(values, { setFieldError }) {
      try {
        await verifyCode.mutateAsync({ email, ...codeFormSchema.parse(values) });
      } catch (error) {
        setFieldError('code', getErrorMessage(error, strings.auth.errors));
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
            label={strings.auth.code.submit}
            isBusy={form.isSubmitting}
            onPress={form.submitForm}
          />
        }
      >
        <FormIntro title={strings.auth.code.title} message={strings.auth.code.message(email)} />
        <FormTextField
          name="code"
          label={strings.auth.code.label}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
        />
      </Screen>
    </FormikProvider>
  );
}
