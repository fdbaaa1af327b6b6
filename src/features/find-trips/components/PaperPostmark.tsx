import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { Postmark } from '@/shared/components/Postmark';
import { radius, shadows, spacing } from '@/shared/constants/theme';
import { createThemedStyles } from '@/shared/theme/createThemedStyles';
import { useColors } from '@/shared/theme/ThemeContext';

type PaperPostmarkProps = Omit<ComponentProps<typeof Postmark>, 'color'>;

/** A Postmark on an opaque disc, which keeps it legible over a photo. */
export function PaperPostmark(props: PaperPostmarkProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.disc}>
      <Postmark color={colors.accent} {...props} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  disc: {
    padding: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
}));
