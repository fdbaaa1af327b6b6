import Constants from 'expo-constants';
import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import BookOpen from 'lucide-react-native/icons/book-open';
import Download from 'lucide-react-native/icons/download';
import House from 'lucide-react-native/icons/house';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';

import { SignInMethodsRow } from '@/features/auth';
import { SyncStatusCard } from '@/features/sync';
import { useAdapters } from '@/lib/runtime';
import { useUser } from '@/lib/session/hooks';
import { ListRow } from '@/shared/components/ListRow';
import { ListSection } from '@/shared/components/ListSection';
import { NavigationBar } from '@/shared/components/NavigationBar';
import { Screen } from '@/shared/components/Screen';
import { Text } from '@/shared/components/Text';
import { strings } from '@/shared/constants/strings';

import { AppearanceRow } from '../components/AppearanceRow';
import { ProfileRow } from '../components/ProfileRow';
import { SessionSection } from '../components/SessionSection';
import { WebLinkRow } from '../components/WebLinkRow';

export function SettingsScreen(): ReactNode {
  const { hasHomeArea } = useUser();
  const { apiUrl } = useAdapters();
  const texts = strings.settings;
  return (
    <Screen isScrollable header={<NavigationBar title={texts.title} />}>
      <SyncStatusCard />
      <ListSection title={texts.sections.account}>
        <ProfileRow />
        <SignInMethodsRow />
        <ListRow
          icon={House}
          label={texts.homeArea}
          value={hasHomeArea ? texts.on : texts.off}
          onPress={() => router.push('/settings/home-area')}
        />
        <ListRow
          icon={Ban}
          label={texts.blocked}
          onPress={() => router.push('/settings/blocked')}
        />
        <ListRow
          icon={Download}
          label={strings.account.export.title}
          onPress={() => router.push('/settings/export')}
        />
      </ListSection>
      <ListSection title={texts.sections.display}>
        <AppearanceRow />
      </ListSection>
      <ListSection title={texts.sections.about}>
        <WebLinkRow icon={ShieldCheck} label={texts.privacy} url={`${apiUrl}/privacy`} />
        <WebLinkRow icon={LifeBuoy} label={texts.support} url={`${apiUrl}/support`} />
        <ListRow
          icon={BookOpen}
          label={texts.credits.title}
          onPress={() => router.push('/settings/credits')}
        />
      </ListSection>
      <SessionSection />
      <Text variant="caption" color="textSecondary" align="center">
        {texts.version(Constants.expoConfig?.version ?? '')}
      </Text>
    </Screen>
  );
}
