import { type ReactNode, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { FieldFrame } from '@/shared/components/FieldFrame';
import { Text } from '@/shared/components/Text';
import { strings } from '@/shared/constants/strings';
import { radius, spacing } from '@/shared/constants/theme';
import { createThemedStyles } from '@/shared/theme/createThemedStyles';
import { useThemeScheme } from '@/shared/theme/ThemeContext';

import { CODE_LENGTH, extractCode } from '../schema';

interface CodeFieldProps {
  code: string;
  error?: string;
  onChange: (code: string) => void;
}

/** A cell for each digit, under one invisible input that takes typing, paste and autofill. */
export function CodeField({ code, error, onChange }: CodeFieldProps): ReactNode {
  const styles = useStyles();
  const scheme = useThemeScheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame label={strings.auth.code.label} error={error}>
      <View>
        <View aria-hidden style={styles.cells}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.cell,
                isFocused && index === code.length && styles.focusedCell,
                error !== undefined && styles.invalidCell,
              ]}
            >
              <Text variant="headline">{code[index]}</Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={strings.auth.code.label}
          value={code}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          caretHidden
          keyboardAppearance={scheme}
          onChangeText={(text) => onChange(extractCode(text))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </FieldFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cells: { flexDirection: 'row', gap: spacing.sm },
  cell: {
    flex: 1,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  focusedCell: { borderWidth: 2, borderColor: colors.primary },
  invalidCell: { borderColor: colors.error },
  // iOS sends no touches, and so no paste menu, to a view with an opacity of 0.01 or less.
  input: { opacity: 0.02, color: colors.surface },
}));
