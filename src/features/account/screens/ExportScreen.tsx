import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Download from 'lucide-react-native/icons/download';
import Images from 'lucide-react-native/icons/images';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Route from 'lucide-react-native/icons/route';
import Share from 'lucide-react-native/icons/share';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';

import { useUnsyncedCounts } from '@/features/sync';
import { Banner } from '@/shared/components/Banner';
import { Button } from '@/shared/components/Button';
import { FormIntro } from '@/shared/components/FormIntro';
import { ListRow } from '@/shared/components/ListRow';
import { ListSection } from '@/shared/components/ListSection';
import { NavigationBar } from '@/shared/components/NavigationBar';
import { Screen } from '@/shared/components/Screen';
import { strings } from '@/shared/constants/strings';
import { useIsOnline } from '@/shared/hooks/useIsOnline';
import { getErrorMessage } from '@/shared/utils/errorMessages';

import { ExportProgressCard } from '../components/ExportProgressCard';
import { useExport } from '../hooks/useExport';

const texts = strings.account.export;

function ExportActions(): ReactNode {
  const { status, error, progress, archiveUri, startExport, cancelExport, shareArchive } =
    useExport();
  const isOnline = useIsOnline();

  if (archiveUri) {
    return (
      <>
        <ExportProgressCard progress={progress} isComplete />
        <Button icon={Share} label={texts.share} onPress={() => shareArchive(archiveUri)} />
      </>
    );
  }
  if (status === 'pending') {
    return (
      <>
        <ExportProgressCard progress={progress} isComplete={false} />
        <Button variant="secondary" label={strings.common.cancel} onPress={cancelExport} />
      </>
    );
  }
  return (
    <>
      {!isOnline && <Banner icon={WifiOff} message={texts.offline} />}
      {isOnline && error && (
        <Banner icon={CircleAlert} color="error" message={getErrorMessage(error, texts.errors)} />
      )}
      <Button
        icon={Download}
        label={error ? strings.common.tryAgain : texts.start}
        disabled={!isOnline}
        onPress={startExport}
      />
    </>
  );
}

export function ExportScreen(): ReactNode {
  const { photoCount, editCount } = useUnsyncedCounts();
  return (
    <Screen isScrollable header={<NavigationBar title={texts.title} />} footer={<ExportActions />}>
      <FormIntro title={texts.heading} message={texts.message} />
      {photoCount + editCount > 0 && (
        <Banner
          icon={CloudUpload}
          color="warning"
          message={texts.unsynced(photoCount, editCount)}
        />
      )}
      <ListSection>
        <ListRow icon={Images} {...texts.photos} />
        <ListRow icon={NotebookText} {...texts.journal} />
        <ListRow icon={Route} {...texts.routes} />
      </ListSection>
    </Screen>
  );
}
