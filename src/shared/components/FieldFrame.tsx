import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../constants/theme';
import { Text } from './Text';

interface FieldFrameProps {
  label?: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** Puts a label above a form control, and its error or hint below. */
export function FieldFrame({ label, hint, error, children }: FieldFrameProps): ReactNode {
  const note = error ?? hint;
  return (
    <View style={styles.frame}>
      {label !== undefined && (
        <Text variant="captionStrong" color="textSecondary" style={styles.text}>
          {label}
        </Text>
      )}
      {children}
      {note !== undefined && (
        <Text
          role={error ? 'alert' : undefined}
          aria-live="polite"
          variant="caption"
          color={error ? 'error' : 'textSecondary'}
          style={styles.text}
        >
          {note}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: spacing.sm },
  text: { paddingHorizontal: spacing.xs },
});
