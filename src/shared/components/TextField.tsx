import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { strings } from '../constants/strings';
import { fonts, radius, sizes, spacing } from '../constants/theme';
import { createThemedStyles } from '../theme/createThemedStyles';
import { useColors, useThemeScheme } from '../theme/ThemeContext';
import { countCodePoints } from '../utils/validation';
import { FieldFrame } from './FieldFrame';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

const LINE_HEIGHT = 22;

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Gives the label to screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  /** Shows a counter of code points. Longer text is kept, for the form's schema to reject. */
  characterLimit?: number;
  icon?: IconComponent;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  characterLimit,
  icon,
  trailing,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const scheme = useThemeScheme();
  const [isFocused, setIsFocused] = useState(false);
  const characterCount = countCodePoints(props.value ?? '');

  return (
    <FieldFrame label={isLabelHidden ? undefined : label} hint={hint} error={error}>
      <View
        style={[
          styles.box,
          !props.multiline && styles.singleLineBox,
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
        ]}
      >
        {icon && <Icon icon={icon} color="textSecondary" />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.accent}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={2}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            props.multiline ? styles.multilineInput : styles.singleLineInput,
            style,
          ]}
          {...props}
        />
        {characterLimit !== undefined && (
          <Text
            variant="caption"
            color={characterCount > characterLimit ? 'error' : 'textSecondary'}
            align="right"
            style={props.multiline && styles.multilineCounter}
          >
            {strings.common.characterCount(characterCount, characterLimit)}
          </Text>
        )}
        {trailing}
      </View>
    </FieldFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  singleLineBox: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.error },
  input: {
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.textPrimary,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  singleLineInput: { flex: 1, minWidth: 0, alignSelf: 'stretch' },
  multilineInput: {
    minHeight: 3 * LINE_HEIGHT,
    maxHeight: 8 * LINE_HEIGHT,
    marginTop: spacing.md,
    marginBottom: spacing.xs,
    paddingVertical: 0,
    lineHeight: LINE_HEIGHT,
    textAlignVertical: 'top',
  },
  multilineCounter: { paddingBottom: spacing.sm },
}));
