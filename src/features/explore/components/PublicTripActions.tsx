import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAdapters } from '@/lib/runtime';
import { Button } from '@/shared/components/Button';
import { IconButton } from '@/shared/components/IconButton';
import { strings } from '@/shared/constants/strings';
import { spacing } from '@/shared/constants/theme';
import { useErrorToast } from '@/shared/hooks/useErrorToast';

import { useToggleSave } from '../hooks/useToggleSave';
import type { PublicTrip } from '../types';

interface PublicTripActionsProps {
  trip: PublicTrip;
}

export function PublicTripActions({ trip }: PublicTripActionsProps): ReactNode {
  const { sharing } = useAdapters();
  const toggleSave = useToggleSave(trip.shareSlug);
  const showError = useErrorToast();
  const { isSaved, shareUrl, title, visibility } = trip;
  return (
    <View style={styles.row}>
      <Button
        icon={isSaved ? BookmarkCheck : Bookmark}
        label={isSaved ? strings.explore.saving.saved : strings.explore.saving.save}
        variant={isSaved ? 'secondary' : 'primary'}
        aria-selected={isSaved}
        onPress={() => toggleSave(trip)}
        style={styles.mainAction}
      />
      {/* The author of an unlisted trip chooses who gets its link. */}
      {visibility === 'public' && (
        <IconButton
          icon={Share}
          label={strings.explore.trip.share}
          variant="outlined"
          onPress={() => sharing.shareLink({ url: shareUrl, title }).catch(showError)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  mainAction: { flex: 1 },
});
