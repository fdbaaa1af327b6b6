import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ProposalScreen } from '@/features/find-trips';

export default function ProposalRoute(): ReactNode {
  const { proposalId } = useLocalSearchParams<{ proposalId: string }>();
  return <ProposalScreen proposalId={proposalId} />;
}
