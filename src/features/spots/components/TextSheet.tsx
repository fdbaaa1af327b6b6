import { Formik, type FormikProps } from 'formik';
import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { BottomSheet } from '@/shared/components/BottomSheet';
import { Button } from '@/shared/components/Button';
import { DiscardSheet } from '@/shared/components/DiscardSheet';
import { FormTextField } from '@/shared/components/FormTextField';
import type { TextFieldProps } from '@/shared/components/TextField';
import { strings } from '@/shared/constants/strings';
import { createFormValidator } from '@/shared/utils/validation';

import { createTextFormSchema } from '../schema';

interface TextFormValues {
  text: string;
}

interface TextSheetProps extends Pick<
  TextFieldProps,
  'placeholder' | 'hint' | 'multiline' | 'autoCapitalize'
> {
  title: string;
  initialText: string;
  characterLimit: number;
  /** Called only with changed text. The caller closes the sheet. */
  onSave: (text: string) => void;
  onClose: () => void;
}

/** A sheet with one text field. Closing it with unsaved text asks first. */
export function TextSheet({
  title,
  initialText,
  onSave,
  onClose,
  ...fieldProps
}: TextSheetProps): ReactNode {
  const formRef = useRef<FormikProps<TextFormValues>>(null);
  const [isDiscardSheetOpen, setIsDiscardSheetOpen] = useState(false);
  const schema = createTextFormSchema(fieldProps.characterLimit);

  function saveText(values: TextFormValues): void {
    if (formRef.current?.dirty) onSave(schema.parse(values).text);
    else onClose();
  }

  function requestClose(): void {
    if (formRef.current?.dirty) setIsDiscardSheetOpen(true);
    else onClose();
  }

  return (
    <>
      <BottomSheet title={title} onClose={requestClose}>
        {/* State outside the sheet reaches the field one render late, which moves the caret. */}
        <Formik
          innerRef={formRef}
          initialValues={{ text: initialText }}
          validate={createFormValidator(schema)}
          onSubmit={saveText}
        >
          {({ submitForm }) => (
            <>
              <FormTextField
                name="text"
                label={title}
                isLabelHidden
                autoFocus
                style={fieldProps.multiline && styles.multilineInput}
                {...fieldProps}
              />
              <Button label={strings.common.save} onPress={submitForm} />
            </>
          )}
        </Formik>
      </BottomSheet>
      {isDiscardSheetOpen && (
        <DiscardSheet onConfirm={onClose} onClose={() => setIsDiscardSheetOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Leaves room for the button above the keyboard on a small phone.
  multilineInput: { height: 134 },
});
