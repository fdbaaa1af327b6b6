import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/shared/components/Avatar';
import { Text } from '@/shared/components/Text';
import { sizes, spacing } from '@/shared/constants/theme';

import type { Author } from '../types';

interface AuthorSummaryProps {
  author: Author;
  caption: string;
  trailing: ReactNode;
}

export function AuthorSummary({ author, caption, trailing }: AuthorSummaryProps): ReactNode {
  return (
    <View style={styles.row}>
      <Avatar user={author} size={sizes.touchTarget} />
      <View style={styles.texts}>
        <Text variant="subtitle" numberOfLines={2}>
          {author.displayName}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {caption}
        </Text>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
