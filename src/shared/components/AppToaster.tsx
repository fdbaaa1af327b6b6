import type { ReactNode } from 'react';
import { Toaster } from 'sonner-native';

import { fonts, radius } from '../constants/theme';
import { useColors, useThemeScheme } from '../theme/ThemeContext';

export function AppToaster(): ReactNode {
  const colors = useColors();
  const scheme = useThemeScheme();
  return (
    <Toaster
      theme={scheme}
      toastOptions={{
        style: {
          backgroundColor: colors.surface,
          borderRadius: radius.control,
          borderWidth: 1,
          borderColor: colors.outline,
        },
        titleStyle: { fontFamily: fonts.medium, fontWeight: 'normal', color: colors.textPrimary },
        descriptionStyle: { fontFamily: fonts.regular, color: colors.textSecondary },
      }}
    />
  );
}
