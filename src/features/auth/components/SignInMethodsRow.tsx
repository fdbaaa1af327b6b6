import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';

import { ListRow } from '@/shared/components/ListRow';
import { strings } from '@/shared/constants/strings';

import { useSignInMethods } from '../hooks/useSignInMethods';
import type { SignInMethod } from '../types';

function formatSummary(methods: SignInMethod[]): string {
  const [firstMethod] = methods;
  return firstMethod && methods.length === 1
    ? strings.auth.providers[firstMethod.provider]
    : strings.auth.methods.count(methods.length);
}

/** The row of Settings that opens the sign-in methods. */
export function SignInMethodsRow(): ReactNode {
  const { data: methods } = useSignInMethods();
  return (
    <ListRow
      icon={KeyRound}
      label={strings.auth.methods.title}
      value={methods && formatSummary(methods)}
      onPress={() => router.push('/settings/sign-in-methods')}
    />
  );
}
