import { router } from 'expo-router';
import House from 'lucide-react-native/icons/house';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { Icon } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { strings } from '@/shared/constants/strings';
import { spacing } from '@/shared/constants/theme';

import { useHomeAreaOffer } from '../hooks/useHomeAreaOffer';

const texts = strings.sharing.homeArea;

/** Renders nothing once the user has set a home area, declined to, or shared a link. */
export function HomeAreaOffer(): ReactNode {
  const { isOffered, dismissOffer } = useHomeAreaOffer();
  if (!isOffered) return null;

  return (
    <Card style={styles.card}>
      <Icon icon={House} color="accent" />
      <View style={styles.content}>
        <Text variant="label">{texts.title}</Text>
        <Text variant="caption" color="textSecondary">
          {texts.offer}
        </Text>
        <View style={styles.actions}>
          <Button
            variant="link"
            label={texts.accept}
            onPress={() => router.push('/settings/home-area')}
          />
          <Button variant="link" label={texts.decline} onPress={dismissOffer} />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.md, padding: spacing.lg, paddingBottom: spacing.xs },
  content: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xl },
});
