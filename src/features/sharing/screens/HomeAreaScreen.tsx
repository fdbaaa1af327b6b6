import Eye from 'lucide-react-native/icons/eye';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { toast } from 'sonner-native';

import { LocationChoices } from '@/features/spots';
import type { Position } from '@/lib/geometry';
import { useUser } from '@/lib/session/hooks';
import { useUpdateProfile } from '@/lib/session/useUpdateProfile';
import { Banner } from '@/shared/components/Banner';
import { Card } from '@/shared/components/Card';
import { ConfirmSheet } from '@/shared/components/ConfirmSheet';
import { ListRow } from '@/shared/components/ListRow';
import { NavigationBar } from '@/shared/components/NavigationBar';
import { Screen } from '@/shared/components/Screen';
import { Text } from '@/shared/components/Text';
import { strings } from '@/shared/constants/strings';
import { spacing } from '@/shared/constants/theme';
import { useErrorToast } from '@/shared/hooks/useErrorToast';
import { useIsOnline } from '@/shared/hooks/useIsOnline';
import { playSuccessHaptic } from '@/shared/utils/haptics';

import { HomeAreaIllustration } from '../components/HomeAreaIllustration';
import { ProgressNotice } from '../components/ProgressNotice';
import { useHomeAreaOffer } from '../hooks/useHomeAreaOffer';

const texts = strings.sharing.homeArea;

interface HomeAreaChange {
  homeArea: Position | null;
}

export function HomeAreaScreen(): ReactNode {
  const { hasHomeArea } = useUser();
  const isOnline = useIsOnline();
  const updateProfile = useUpdateProfile();
  const showError = useErrorToast();
  const { dismissOffer } = useHomeAreaOffer();
  const [unconfirmedChange, setUnconfirmedChange] = useState<HomeAreaChange | null>(null);
  const { title, message, choicesLabel } = hasHomeArea ? texts.on : texts.off;
  const confirmation = unconfirmedChange?.homeArea ? texts.move : texts.removal;

  function applyChange(change: HomeAreaChange): void {
    setUnconfirmedChange(null);
    updateProfile.mutateAsync(change).then(() => {
      dismissOffer();
      playSuccessHaptic();
      if (change.homeArea) toast.success(texts.saved);
    }, showError);
  }

  /** Any change to an existing home area discloses the spots inside it, so it asks first. */
  function requestChange(homeArea: Position | null): void {
    if (hasHomeArea) setUnconfirmedChange({ homeArea });
    else applyChange({ homeArea });
  }

  function renderChoices(): ReactNode {
    if (!isOnline) return <Banner icon={WifiOff} message={texts.offline} />;
    if (updateProfile.isPending) return <ProgressNotice message={texts.saving} />;
    return <LocationChoices onSelect={requestChange} />;
  }

  return (
    <Screen isScrollable header={<NavigationBar title={texts.title} />}>
      <HomeAreaIllustration isHidden={hasHomeArea} />
      <View style={styles.intro}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text color="textSecondary">{message}</Text>
        <Text color="textSecondary">{texts.note}</Text>
      </View>
      <Card style={styles.choices}>
        <Text variant="label">{choicesLabel}</Text>
        {renderChoices()}
      </Card>
      {hasHomeArea && isOnline && (
        <Card>
          <ListRow
            icon={Eye}
            label={texts.removal.action}
            isDestructive
            onPress={() => requestChange(null)}
          />
        </Card>
      )}
      {unconfirmedChange && (
        <ConfirmSheet
          title={confirmation.title}
          message={confirmation.message}
          confirmLabel={confirmation.confirm}
          isDestructive
          onConfirm={() => applyChange(unconfirmedChange)}
          onClose={() => setUnconfirmedChange(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.sm },
  choices: { gap: spacing.sm, padding: spacing.lg },
});
