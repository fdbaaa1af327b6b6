import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/shared/components/Button';
import { FieldFrame } from '@/shared/components/FieldFrame';
import { strings } from '@/shared/constants/strings';

import { useOptionalProviders } from '../hooks/useOptionalProviders';
import { useAddProviderMethod } from '../hooks/useSignInMethods';
import { PROVIDER_ICONS } from './providerIcons';

export function AddMethodSection(): ReactNode {
  const { data: providers = [] } = useOptionalProviders();
  const addMethod = useAddProviderMethod();
  const texts = strings.auth.methods;
  return (
    <FieldFrame label={texts.addSection}>
      <Button
        variant="secondary"
        icon={PROVIDER_ICONS.email}
        label={texts.add.email}
        disabled={addMethod.isPending}
        onPress={() => router.push('/settings/sign-in-methods/email')}
      />
      {providers.map((provider) => (
        <Button
          key={provider}
          variant="secondary"
          icon={PROVIDER_ICONS[provider]}
          label={texts.add[provider]}
          disabled={addMethod.isPending}
          isBusy={addMethod.isPending && addMethod.variables === provider}
          onPress={() => addMethod.mutate(provider)}
        />
      ))}
    </FieldFrame>
  );
}
