import { skipToken, useQuery } from '@tanstack/react-query';
import { type FormikProps, useFormik } from 'formik';

import { ApiError } from '@/lib/errors';
import { useRuntime } from '@/lib/runtime';
import { useSessionState, useUserScope } from '@/lib/session/hooks';
import { useUpdateProfile } from '@/lib/session/useUpdateProfile';
import { strings } from '@/shared/constants/strings';
import { useErrorToast } from '@/shared/hooks/useErrorToast';
import { playSuccessHaptic } from '@/shared/utils/haptics';
import { createFormValidator } from '@/shared/utils/validation';

import { profileFormSchema } from '../schema';
import { refreshProfile } from '../services/refreshProfile';
import { uploadAvatar } from '../services/uploadAvatar';
import type { ProfileFormValues } from '../types';

const accountQueryKeys = {
  profile: (userId: string | undefined) => ['account', 'profile', userId] as const,
};

/** Refreshes the stored profile at start-up, on reconnect and on a return to the foreground. */
export function useProfileRefresh(): void {
  const { sessionStore } = useRuntime();
  const { scope } = useSessionState();
  useQuery({
    queryKey: accountQueryKeys.profile(scope?.userId),
    queryFn: scope ? () => refreshProfile(scope, sessionStore) : skipToken,
    notifyOnChangeProps: [],
  });
}

/** Returns a form that saves the profile. `isSubmitting` stays true after a successful save. */
export function useProfileForm(
  initialValues: ProfileFormValues,
  onSaved?: () => void,
): FormikProps<ProfileFormValues> {
  const scope = useUserScope();
  const updateProfile = useUpdateProfile();
  const showError = useErrorToast();

  async function saveProfile({ avatarUri, ...fields }: ProfileFormValues): Promise<void> {
    const avatarMediaKey = avatarUri ? await uploadAvatar(scope, avatarUri) : avatarUri;
    await updateProfile.mutateAsync({ ...fields, avatarMediaKey }, { onSuccess: onSaved });
  }

  return useFormik({
    initialValues,
    validate: createFormValidator(profileFormSchema),
    onSubmit(values, { setFieldError, setSubmitting }) {
      saveProfile(profileFormSchema.parse(values)).then(playSuccessHaptic, (error: unknown) => {
        setSubmitting(false);
        if (error instanceof ApiError && 'handle' in error.fields) {
          const { taken, invalidCharacters } = strings.account.handle;
          setFieldError('handle', error.code === 'handle_taken' ? taken : invalidCharacters);
        } else {
          showError(error);
        }
      });
    },
  });
}
