import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { strings } from '../constants/strings';

/** Holds the Skeletons of one loading state, which screen readers announce as a single element. */
export function SkeletonGroup(props: Pick<ViewProps, 'style' | 'children'>): ReactNode {
  return <View accessible role="progressbar" aria-label={strings.common.loading} {...props} />;
}
