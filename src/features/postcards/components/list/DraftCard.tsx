import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { PostcardDraft } from '@/lib/postcards/types';
import { Badge } from '@/shared/components/Badge';
import { Card } from '@/shared/components/Card';
import { ConfirmSheet } from '@/shared/components/ConfirmSheet';
import { IconButton } from '@/shared/components/IconButton';
import { strings } from '@/shared/constants/strings';
import { spacing } from '@/shared/constants/theme';

import { useDeleteDraft } from '../../hooks/useDrafts';
import { useSpot } from '../../hooks/useSpots';
import { buildDraftCard } from '../../utils/postcardContent';
import { PostcardSummary } from './PostcardSummary';

const texts = strings.postcards.draft;

interface DraftCardProps {
  draft: PostcardDraft;
}

function DraftBadge({ draft }: DraftCardProps): ReactNode {
  if (draft.isSending) {
    return <Badge icon={Send} label={strings.postcards.sending.title} color="warning" />;
  }
  if (draft.rejection) {
    return <Badge icon={CircleAlert} label={texts.rejectedBadge} color="error" />;
  }
  return <Badge icon={Pencil} label={texts.badge} color="textSecondary" />;
}

export function DraftCard({ draft }: DraftCardProps): ReactNode {
  const { id, content, isSending } = draft;
  const { data: spot } = useSpot(content.spotId);
  const { mutate: deleteDraft, isPending } = useDeleteDraft(id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const recipientName = content.recipientName.trim();
  return (
    <Card style={styles.card}>
      <PostcardSummary
        card={spot && buildDraftCard(content, spot)}
        title={recipientName ? strings.postcards.addressedTo(recipientName) : texts.noRecipient}
        onPress={() => router.push(`/postcards/drafts/${id}`)}
      >
        <DraftBadge draft={draft} />
      </PostcardSummary>
      {!isSending && (
        <IconButton icon={Trash} label={texts.delete} onPress={() => setIsSheetOpen(true)} />
      )}
      {isSheetOpen && (
        <ConfirmSheet
          title={texts.deleteTitle}
          message={texts.deleteMessage}
          confirmLabel={texts.delete}
          isDestructive
          isBusy={isPending}
          onConfirm={deleteDraft}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.lg,
    paddingRight: spacing.xs,
  },
});
