import type { ReactNode } from 'react';

import { ImportFailureList } from '@/features/importing';
import { Button } from '@/shared/components/Button';
import { FormIntro } from '@/shared/components/FormIntro';
import { NavigationBar } from '@/shared/components/NavigationBar';
import { Screen } from '@/shared/components/Screen';
import { strings } from '@/shared/constants/strings';
import { useBackButton } from '@/shared/hooks/useBackButton';

import type { ProposalImport } from '../types';

const texts = strings.findTrips.creation;
const { failedTitle, othersAdded } = strings.importing.result;

interface FailureStepProps {
  result: ProposalImport;
  onRetry: () => void;
  onClose: () => void;
}

export function FailureStep({ result, onRetry, onClose }: FailureStepProps): ReactNode {
  const { tripId, savedCount, failures } = result;
  useBackButton(onClose);
  return (
    <Screen
      isScrollable
      header={<NavigationBar leading="close" onLeadingPress={onClose} />}
      footer={
        <>
          <Button label={strings.common.tryAgain} variant="secondary" onPress={onRetry} />
          <Button label={tripId ? texts.openTrip : texts.backToPhotos} onPress={onClose} />
        </>
      }
    >
      <FormIntro
        title={failedTitle(failures.length)}
        message={tripId ? othersAdded(savedCount) : texts.notCreated}
      />
      <ImportFailureList failures={failures} />
    </Screen>
  );
}
