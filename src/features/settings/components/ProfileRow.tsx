import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useUser } from '@/lib/session/hooks';
import { Avatar } from '@/shared/components/Avatar';
import { Icon } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { strings } from '@/shared/constants/strings';
import { sizes, spacing } from '@/shared/constants/theme';

export function ProfileRow(): ReactNode {
  const user = useUser();
  return (
    <Touchable
      aria-label={`${user.displayName}, ${strings.account.editProfile}`}
      onPress={() => router.push('/settings/profile')}
      style={styles.row}
    >
      <Avatar user={user} size={sizes.touchTarget} />
      <View style={styles.texts}>
        <Text variant="label" numberOfLines={1}>
          {user.displayName}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {strings.account.handle.format(user.handle)}
        </Text>
      </View>
      <Icon icon={ChevronRight} size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
});
