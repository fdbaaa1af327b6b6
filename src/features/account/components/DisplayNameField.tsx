import type { ReactNode } from 'react';

import { MAX_DISPLAY_NAME_LENGTH } from '@/lib/limits';
import { FormTextField } from '@/shared/components/FormTextField';
import { strings } from '@/shared/constants/strings';

export function DisplayNameField(): ReactNode {
  return (
    <FormTextField
      name="displayName"
      label={strings.account.nameLabel}
      characterLimit={MAX_DISPLAY_NAME_LENGTH}
      autoComplete="name"
      autoCapitalize="words"
      returnKeyType="done"
    />
  );
}
