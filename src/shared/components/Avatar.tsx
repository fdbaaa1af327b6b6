import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAdapters } from '@/lib/runtime';

import { radius } from '../constants/theme';
import { createThemedStyles } from '../theme/createThemedStyles';
import { Text } from './Text';

interface AvatarProps {
  user: { displayName: string; avatarUrl: string | null };
  size: number;
}

/** The user's picture, over the first letter of their name. */
export function Avatar({ user, size }: AvatarProps): ReactNode {
  const styles = useStyles();
  const { apiUrl } = useAdapters();
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size }]}>
      <Text
        variant="title"
        color="accent"
        allowFontScaling={false}
        style={{ fontSize: size * 0.44, lineHeight: size * 0.6 }}
      >
        {Array.from(user.displayName)[0]?.toUpperCase()}
      </Text>
      {user.avatarUrl !== null && (
        <Image source={{ uri: apiUrl + user.avatarUrl }} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    overflow: 'hidden',
    backgroundColor: colors.surfaceVariant,
  },
}));
