import { useField, useFormikContext } from 'formik';
import type { ReactNode } from 'react';

import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps extends TextFieldProps {
  name: string;
}

/** A TextField bound to the enclosing Formik form. Errors show after the first submission. */
export function FormTextField({ name, ...props }: FormTextFieldProps): ReactNode {
  const [{ value }, { error }, { setValue }] = useField<string>(name);
  const { submitCount } = useFormikContext();
  return (
    <TextField
      value={value}
      onChangeText={(text) => void setValue(text)}
      error={submitCount > 0 ? error : undefined}
      {...props}
    />
  );
}
