import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/shared/components/Button';
import { Text } from '@/shared/components/Text';
import { strings } from '@/shared/constants/strings';
import { spacing } from '@/shared/constants/theme';

import { useCountdown } from '../hooks/useCountdown';

const RESEND_DELAY_SECONDS = 30;

interface ResendButtonProps {
  isBusy: boolean;
  onPress: () => void;
}

/** Shows a countdown for the first RESEND_DELAY_SECONDS after it mounts. */
export function ResendButton({ isBusy, onPress }: ResendButtonProps): ReactNode {
  const remainingSeconds = useCountdown(RESEND_DELAY_SECONDS);
  if (remainingSeconds === 0) {
    return (
      <Button variant="link" label={strings.auth.code.resend} isBusy={isBusy} onPress={onPress} />
    );
  }
  return (
    <Text variant="caption" color="textSecondary" align="center" style={styles.countdown}>
      {strings.auth.code.resendIn(remainingSeconds)}
    </Text>
  );
}

const styles = StyleSheet.create({
  countdown: { paddingVertical: spacing.md, fontVariant: ['tabular-nums'] },
});
