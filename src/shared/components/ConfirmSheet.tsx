import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { strings } from '../constants/strings';
import { spacing } from '../constants/theme';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { Text } from './Text';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = strings.common.cancel,
  isDestructive,
  isBusy,
  onConfirm,
  onClose,
}: ConfirmSheetProps): ReactNode {
  return (
    <BottomSheet title={title} onClose={onClose}>
      <Text color="textSecondary" style={styles.message}>
        {message}
      </Text>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        isBusy={isBusy}
        onPress={onConfirm}
      />
      <Button label={cancelLabel} variant="secondary" onPress={onClose} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  message: { marginBottom: spacing.sm },
});
