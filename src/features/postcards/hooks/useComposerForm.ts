import { type FormikContextType, useFormik } from 'formik';
import { useCallback, useEffect, useState } from 'react';

import type { PostcardContent, PostcardDraft } from '@/lib/postcards/types';
import { createFormValidator } from '@/shared/utils/validation';

import { createStepSchema } from '../schema';
import type { ComposerStep } from '../types';
import { getAdjacentStep } from '../utils/composerSteps';
import { getRejectedFieldErrors, getRemainingRejection } from '../utils/rejections';
import { useAddressRules } from './useAddressRules';
import { useUpdateDraft } from './useDrafts';

export interface ComposerOptions {
  draftId: string;
  /** Undefined until the first change has been stored. */
  storedDraft: PostcardDraft | undefined;
  initialContent: PostcardContent;
  initialStep: ComposerStep;
}

interface ComposerForm {
  /** Submitting it validates the current step and opens the next. */
  form: FormikContextType<PostcardContent>;
  step: ComposerStep;
  openPreviousStep: () => void;
}

/** One form for all steps, which stores the draft after each change. */
export function useComposerForm({
  draftId,
  storedDraft,
  initialContent,
  initialStep,
}: ComposerOptions): ComposerForm {
  const [step, setStep] = useState(initialStep);
  const { data: countries } = useAddressRules();
  const { mutate: updateDraft } = useUpdateDraft(draftId);

  function getSchema({ countryCode }: PostcardContent): ReturnType<typeof createStepSchema> {
    const rules = countries?.find((country) => country.countryCode === countryCode);
    return createStepSchema(step, rules);
  }

  function getServerErrors(content: PostcardContent): Record<string, string> {
    if (!storedDraft) return {};
    return getRejectedFieldErrors(getRemainingRejection(storedDraft, content), step);
  }

  const form = useFormik({
    initialValues: initialContent,
    validate: (content) => ({
      ...getServerErrors(content),
      ...createFormValidator(getSchema(content))(content),
    }),
    onSubmit(content, helpers) {
      // The reset keeps the next step's errors hidden until that step is submitted.
      helpers.resetForm({ values: { ...content, ...getSchema(content).parse(content) } });
      setStep(getAdjacentStep(step, 1));
    },
  });
  const { values, submitForm } = form;

  const [uneditedValues] = useState(values);
  useEffect(() => {
    if (values !== uneditedValues) updateDraft(values);
  }, [values, uneditedValues, updateDraft]);

  // Fields show errors only after a submission, and the server's errors must show at once.
  const [hasInitialServerErrors] = useState(Object.keys(getServerErrors(values)).length > 0);
  useEffect(() => {
    if (hasInitialServerErrors) void submitForm();
  }, [hasInitialServerErrors, submitForm]);

  // A stable identity keeps Android's back handler of an open sheet ahead of this one.
  const openPreviousStep = useCallback(
    () => setStep((current) => getAdjacentStep(current, -1)),
    [],
  );
  return { form, step, openPreviousStep };
}
