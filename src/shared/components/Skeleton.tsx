import type { ReactNode } from 'react';
import { type DimensionValue, View } from 'react-native';

import { radius } from '../constants/theme';
import { useColors } from '../theme/ThemeContext';

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  borderRadius?: number;
}

/** A block that stands in for content while it loads. */
export function Skeleton({
  height,
  width,
  borderRadius = radius.control,
}: SkeletonProps): ReactNode {
  const colors = useColors();
  return <View style={{ height, width, borderRadius, backgroundColor: colors.surfaceVariant }} />;
}
