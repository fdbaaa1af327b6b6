import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSessionState } from '@/lib/session/hooks';
import { Banner } from '@/shared/components/Banner';
import { JournalIllustration } from '@/shared/components/JournalIllustration';
import { Screen } from '@/shared/components/Screen';
import { Text } from '@/shared/components/Text';
import { strings } from '@/shared/constants/strings';
import { spacing } from '@/shared/constants/theme';

import { SignInButtons } from '../components/SignInButtons';

export function SignInScreen(): ReactNode {
  const { status } = useSessionState();
  return (
    <Screen isScrollable>
      <View style={styles.hero}>
        <JournalIllustration />
        <Text role="heading" variant="display" style={styles.appName}>
          {strings.common.appName}
        </Text>
        <Text color="textSecondary" align="center" style={styles.tagline}>
          {strings.auth.tagline}
        </Text>
      </View>
      {status === 'expired' && <Banner message={strings.auth.sessionExpired} />}
      <SignInButtons />
      <Text variant="caption" color="textSecondary" align="center">
        {strings.auth.privacyNote}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: -spacing.screen,
  },
  appName: { marginTop: spacing.lg, fontSize: 44, lineHeight: 56 },
  tagline: { maxWidth: 300, fontSize: 17, lineHeight: 25 },
});
