import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../constants/theme';
import { Text } from './Text';

interface FormIntroProps {
  title: string;
  message: string;
}

export function FormIntro({ title, message }: FormIntroProps): ReactNode {
  return (
    <View style={styles.intro}>
      <Text role="heading" variant="display">
        {title}
      </Text>
      <Text color="textSecondary">{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.sm },
});
