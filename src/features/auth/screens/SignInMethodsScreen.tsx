import type { ReactNode } from 'react';

import { ErrorState } from '@/shared/components/ErrorState';
import { ListSection } from '@/shared/components/ListSection';
import { NavigationBar } from '@/shared/components/NavigationBar';
import { Screen } from '@/shared/components/Screen';
import { Skeleton } from '@/shared/components/Skeleton';
import { Text } from '@/shared/components/Text';
import { strings } from '@/shared/constants/strings';
import { radius } from '@/shared/constants/theme';

import { AddMethodSection } from '../components/AddMethodSection';
import { MethodRow } from '../components/MethodRow';
import { useSignInMethods } from '../hooks/useSignInMethods';

const ROW_HEIGHT = 60;

export function SignInMethodsScreen(): ReactNode {
  const { data: methods, error, isLoadingError, refetch } = useSignInMethods();
  const texts = strings.auth.methods;
  return (
    <Screen isScrollable header={<NavigationBar title={texts.title} />}>
      {isLoadingError ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        <>
          <Text color="textSecondary">{texts.message}</Text>
          <ListSection title={texts.currentSection}>
            {!methods && <Skeleton height={ROW_HEIGHT} borderRadius={radius.card} />}
            {methods?.map((method) => (
              <MethodRow key={method.id} method={method} isRemovable={methods.length > 1} />
            ))}
          </ListSection>
          <AddMethodSection />
        </>
      )}
    </Screen>
  );
}
