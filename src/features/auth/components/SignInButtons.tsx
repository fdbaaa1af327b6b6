import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/shared/components/Banner';
import { Button } from '@/shared/components/Button';
import { Skeleton } from '@/shared/components/Skeleton';
import { strings } from '@/shared/constants/strings';
import { sizes, spacing } from '@/shared/constants/theme';
import { getErrorMessage } from '@/shared/utils/errorMessages';

import { useOptionalProviders } from '../hooks/useOptionalProviders';
import { useProviderSignIn } from '../hooks/useProviderSignIn';
import { PasskeySheet } from './PasskeySheet';
import { PROVIDER_ICONS } from './providerIcons';

export function SignInButtons(): ReactNode {
  const providers = useOptionalProviders();
  const signIn = useProviderSignIn();
  const [isPasskeySheetOpen, setIsPasskeySheetOpen] = useState(false);
  const isFacebookFlow = signIn.variables === 'facebook';

  return (
    <View style={styles.buttons}>
      {providers.isLoadingError && (
        <Banner
          icon={CloudOff}
          message={getErrorMessage(providers.error)}
          action={{ label: strings.common.tryAgain, onPress: providers.refetch }}
        />
      )}
      {signIn.isError && (
        <Banner
          icon={CircleAlert}
          color="error"
          message={getErrorMessage(signIn.error, strings.auth.errors)}
        />
      )}
      <Button
        icon={PROVIDER_ICONS.email}
        label={strings.auth.continueWithEmail}
        disabled={signIn.isPending}
        onPress={() => router.push('/sign-in/email')}
      />
      {providers.isPending && (
        <>
          <Skeleton height={sizes.button} />
          <Skeleton height={sizes.button} />
        </>
      )}
      {providers.data?.includes('passkey') && (
        <Button
          variant="secondary"
          icon={PROVIDER_ICONS.passkey}
          label={strings.auth.passkey.title}
          disabled={signIn.isPending}
          isBusy={signIn.isPending && !isFacebookFlow}
          onPress={() => setIsPasskeySheetOpen(true)}
        />
      )}
      {providers.data?.includes('facebook') && (
        <Button
          variant="secondary"
          icon={PROVIDER_ICONS.facebook}
          label={strings.auth.continueWithFacebook}
          disabled={signIn.isPending}
          isBusy={signIn.isPending && isFacebookFlow}
          onPress={() => signIn.mutate('facebook')}
        />
      )}
      {isPasskeySheetOpen && (
        <PasskeySheet
          onSelect={(flowName) => {
            setIsPasskeySheetOpen(false);
            signIn.mutate(flowName);
          }}
          onClose={() => setIsPasskeySheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.md },
});
