import { useFormik } from 'formik';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { type ReactNode, useEffect, useState } from 'react';

import { ApiError } from '@/lib/errors';
import { Banner } from '@/shared/components/Banner';
import { Button } from '@/shared/components/Button';
import { FormIntro } from '@/shared/components/FormIntro';
import { NavigationBar } from '@/shared/components/NavigationBar';
import { Screen } from '@/shared/components/Screen';
import { strings } from '@/shared/constants/strings';
import { getErrorMessage } from '@/shared/utils/errorMessages';
import { createFormValidator } from '@/shared/utils/validation';

import { useRequestCode } from '../hooks/useEmailSignIn';
import { CODE_LENGTH, codeFormSchema } from '../schema';
import { CodeField } from './CodeField';
import { ResendButton } from './ResendButton';

interface CodeFormProps {
  email: string;
  submitLabel: string;
  onSubmit: (code: string) => Promise<unknown>;
}

/** Takes the code that was sent to `email`, and submits it as soon as it is complete. */
export function CodeForm({ email, submitLabel, onSubmit }: CodeFormProps): ReactNode {
  const requestCode = useRequestCode();
  const [resendCount, setResendCount] = useState(0);
  const form = useFormik({
    initialValues: { code: '' },
    validate: createFormValidator(codeFormSchema),
    validateOnChange: false,
    onSubmit: ({ code }) => onSubmit(code).catch(showError),
  });
  const { values, submitForm } = form;

  useEffect(() => {
    if (values.code.length === CODE_LENGTH) void submitForm();
  }, [values.code, submitForm]);

  function showError(error: unknown): void {
    const isRefused = error instanceof ApiError && error.status < 500;
    if (isRefused) void form.setFieldValue('code', '');
    form.setFieldError('code', getErrorMessage(error, strings.auth.errors));
  }

  function changeCode(code: string): void {
    if (form.isSubmitting) return;
    form.setErrors({});
    void form.setFieldValue('code', code);
  }

  function restartForm(): void {
    form.resetForm();
    setResendCount((count) => count + 1);
  }

  return (
    <Screen
      isScrollable
      header={<NavigationBar />}
      footer={<Button label={submitLabel} isBusy={form.isSubmitting} onPress={submitForm} />}
    >
      <FormIntro title={strings.auth.code.title} message={strings.auth.code.message(email)} />
      <CodeField code={values.code} error={form.errors.code} onChange={changeCode} />
      {resendCount > 0 && !form.errors.code && (
        <Banner icon={MailCheck} message={strings.auth.code.resent} />
      )}
      <ResendButton
        key={resendCount}
        isBusy={requestCode.isPending}
        onPress={() =>
          requestCode.mutate({ email }, { onSuccess: restartForm, onError: showError })
        }
      />
    </Screen>
  );
}
