import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAdapters } from '@/lib/runtime';
import { useUser } from '@/lib/session/hooks';
import { Avatar } from '@/shared/components/Avatar';
import { Icon } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { strings } from '@/shared/constants/strings';
import { spacing } from '@/shared/constants/theme';
import { useErrorToast } from '@/shared/hooks/useErrorToast';

const AVATAR_SIZE = 60;

/** The user's avatar and name. The whole row is the link to the web portfolio. */
export function ProfileIdentity(): ReactNode {
  const user = useUser();
  const { sharing } = useAdapters();
  const showError = useErrorToast();
  return (
    <Touchable
      role="link"
      onPress={() => void sharing.openUrl(user.portfolioUrl).catch(showError)}
      style={styles.row}
    >
      <Avatar user={user} size={AVATAR_SIZE} />
      <View style={styles.texts}>
        <Text variant="title">{user.displayName}</Text>
        <View style={styles.link}>
          <Text variant="label" color="accent" style={styles.linkText}>
            {strings.profile.viewPortfolio}
          </Text>
          <Icon icon={ArrowUpRight} size={16} color="accent" />
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  texts: { flex: 1 },
  link: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  linkText: { flexShrink: 1, fontSize: 14 },
});
