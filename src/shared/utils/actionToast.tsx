import { StyleSheet, View } from 'react-native';
import { toast } from 'sonner-native';

import { Banner, type BannerProps } from '../components/Banner';
import { radius, shadows, spacing } from '../constants/theme';

interface ActionToastOptions extends BannerProps {
  /** Pressing it also dismisses the toast. */
  action: NonNullable<BannerProps['action']>;
}

/** Uses a custom toast, because the library's own action has no role and is below 44 points. */
export function showActionToast({ action, ...bannerProps }: ActionToastOptions): void {
  function handlePress(): void {
    toast.dismiss(toastId);
    action.onPress();
  }

  const toastId = toast.custom(
    <View style={styles.toast}>
      <Banner {...bannerProps} action={{ label: action.label, onPress: handlePress }} />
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
