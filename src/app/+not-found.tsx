import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { Screen } from '@/shared/components/Screen';
import { strings } from '@/shared/constants/strings';

export default function NotFoundRoute(): ReactNode {
  const { title, message, action } = strings.common.notFound;
  return (
    <Screen>
      <EmptyState title={title} message={message}>
        <Button label={action} onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}
