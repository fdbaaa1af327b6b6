import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type ColorName, typography } from '../constants/theme';
import { useColors } from '../theme/ThemeContext';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'textPrimary',
  align,
  style,
  ...props
}: TextProps): ReactNode {
  const colors = useColors();
  const isLarge = typography[variant].fontSize > typography.subtitle.fontSize;
  return (
    <NativeText
      maxFontSizeMultiplier={isLarge ? 1.4 : 2}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
