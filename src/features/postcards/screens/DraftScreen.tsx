import { router } from 'expo-router';
import MailX from 'lucide-react-native/icons/mail-x';
import type { ReactNode } from 'react';

import type { PostcardContent } from '@/lib/postcards/types';
import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { NavigationBar } from '@/shared/components/NavigationBar';
import { Screen } from '@/shared/components/Screen';
import { strings } from '@/shared/constants/strings';

import { Composer } from '../components/composer/Composer';
import { SendingStatus } from '../components/composer/SendingStatus';
import { LoadingScreen } from '../components/LoadingScreen';
import { useDrafts } from '../hooks/useDrafts';
import { useOrder } from '../hooks/useOrders';
import type { ComposerStep } from '../types';
import { getRejectedStep } from '../utils/rejections';

interface DraftScreenProps {
  draftId: string;
  /** The content of a draft that has not been stored yet. */
  initialContent?: PostcardContent;
  initialStep?: ComposerStep;
}

/** Follows one draft from editing, through sending, to the server's response. */
export function DraftScreen({
  draftId,
  initialContent,
  initialStep = 'photo',
}: DraftScreenProps): ReactNode {
  const { data: drafts, error, refetch } = useDrafts();
  const { data: order } = useOrder(draftId, { isCacheOnly: true });
  if (order) return <SendingStatus draftId={draftId} content={order} isSent />;
  if (!drafts) return <LoadingScreen error={error} onRetry={refetch} />;

  const draft = drafts.find(({ id }) => id === draftId);
  if (draft?.isSending) {
    return <SendingStatus draftId={draftId} content={draft.content} isSent={false} />;
  }

  const content = draft?.content ?? initialContent;
  if (!content) {
    const { missingTitle, missingMessage } = strings.postcards.draft;
    return (
      <Screen header={<NavigationBar />}>
        <EmptyState icon={MailX} title={missingTitle} message={missingMessage}>
          <Button
            label={strings.postcards.sending.showOrders}
            onPress={() => router.dismissTo('/postcards')}
          />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Composer
      // Each rejection restarts the composer at the step that shows it.
      key={draft?.rejectionCount ?? 0}
      draftId={draftId}
      storedDraft={draft}
      initialContent={content}
      initialStep={draft?.rejection ? getRejectedStep(draft.rejection) : initialStep}
    />
  );
}
