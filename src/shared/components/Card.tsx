import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { radius, shadows } from '../constants/theme';
import { createThemedStyles } from '../theme/createThemedStyles';

export function Card({ style, ...props }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...props} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: { borderRadius: radius.card, backgroundColor: colors.surface, boxShadow: shadows.card },
}));
