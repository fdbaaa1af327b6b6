import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { strings } from '../constants/strings';
import { goBack } from '../utils/navigation';
import { IconButton } from './IconButton';

interface FloatingBackButtonProps {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The back button of a screen that has a photo or a map in place of a NavigationBar. */
export function FloatingBackButton({
  onPress = goBack,
  style,
}: FloatingBackButtonProps): ReactNode {
  return (
    <IconButton
      icon={ChevronLeft}
      label={strings.common.back}
      variant="floating"
      onPress={onPress}
      style={style}
    />
  );
}
