import { useFormikContext } from 'formik';
import { useEffect, useEffectEvent, useState } from 'react';
import type { TextInput } from 'react-native';
import { toast } from 'sonner-native';

import type { TextFieldProps } from '@/shared/components/TextField';

type FocusProps = Pick<
  TextFieldProps,
  'ref' | 'returnKeyType' | 'submitBehavior' | 'onSubmitEditing'
>;

/**
 * Returns a function that gives the props of each text input in `fieldNames`. With them, the return
 * key moves to the next input, and a failed submission focuses the first invalid one.
 */
export function useInputFocus(
  fieldNames: string[],
): (name: string) => FocusProps & { name: string } {
  const { errors, isSubmitting, submitCount } = useFormikContext<Record<string, string>>();
  const [inputsByName] = useState(() => new Map<string | undefined, TextInput | null>());

  const focusFirstInvalidInput = useEffectEvent(() => {
    const invalidInput = inputsByName.get(fieldNames.find((name) => errors[name]));
    const [firstError] = Object.values(errors);
    if (invalidInput) invalidInput.focus();
    // A ChoiceField cannot take the focus, and its error may be scrolled out of view.
    else if (firstError) toast.error(firstError);
  });
  useEffect(() => {
    if (submitCount > 0 && !isSubmitting) focusFirstInvalidInput();
  }, [isSubmitting, submitCount]);

  return (name) => {
    const nextName = fieldNames[fieldNames.indexOf(name) + 1];
    return {
      name,
      ref: (input) => void inputsByName.set(name, input),
      returnKeyType: nextName ? 'next' : 'done',
      submitBehavior: nextName ? 'submit' : 'blurAndSubmit',
      onSubmitEditing: () => inputsByName.get(nextName)?.focus(),
    };
  };
}
