import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DeviceImage } from '@/features/library';
import { Text } from '@/shared/components/Text';
import { radius, spacing } from '@/shared/constants/theme';

interface PhotoRowProps {
  thumbnailUri: string;
  title: string;
  message: string;
}

export function PhotoRow({ thumbnailUri, title, message }: PhotoRowProps): ReactNode {
  return (
    <View style={styles.row}>
      <DeviceImage uri={thumbnailUri} style={styles.thumbnail} />
      <View style={styles.texts}>
        <Text variant="label">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {message}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  thumbnail: { width: 56, height: 56, borderRadius: radius.small },
  texts: { flex: 1 },
});
