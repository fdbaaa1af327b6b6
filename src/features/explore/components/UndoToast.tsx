import Bookmark from 'lucide-react-native/icons/bookmark';
import { StyleSheet, View } from 'react-native';
import { toast } from 'sonner-native';

import { Banner } from '@/shared/components/Banner';
import { strings } from '@/shared/constants/strings';
import { radius, shadows, spacing } from '@/shared/constants/theme';

/** Uses a custom toast, because the library's own action has no role and is below 44 points. */
export function showUndoToast(onUndo: () => void): void {
  const { removed, undo } = strings.explore.saving;

  function handleUndo(): void {
    toast.dismiss(toastId);
    onUndo();
  }

  const toastId = toast.custom(
    <View style={styles.toast}>
      <Banner icon={Bookmark} message={removed} action={{ label: undo, onPress: handleUndo }} />
    </View>,
  );
}

const styles = StyleSheet.create({
  toast: {
    marginHorizontal: spacing.lg,
    borderRadius: radius.control,
    boxShadow: shadows.floating,
  },
});
