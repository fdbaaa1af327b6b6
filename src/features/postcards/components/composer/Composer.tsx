import { FormikProvider } from 'formik';
import { type ReactNode, useRef } from 'react';
import type { View } from 'react-native';
import { toast } from 'sonner-native';

import { Button } from '@/shared/components/Button';
import { Screen } from '@/shared/components/Screen';
import { strings } from '@/shared/constants/strings';
import { useBackButton } from '@/shared/hooks/useBackButton';
import { goBack } from '@/shared/utils/navigation';

import { useAddressRules } from '../../hooks/useAddressRules';
import { type ComposerOptions, useComposerForm } from '../../hooks/useComposerForm';
import { useSpot } from '../../hooks/useSpots';
import { buildDraftCard } from '../../utils/postcardContent';
import { CardPreview } from '../card/CardPreview';
import { SharePreviewButton } from '../card/SharePreviewButton';
import { LoadingScreen } from '../LoadingScreen';
import { ComposerHeader } from './ComposerHeader';
import { ConfirmFooter, ConfirmStep } from './ConfirmStep';
import { MessageStep } from './MessageStep';
import { DeletedPhotoNotice, PhotoStep } from './PhotoStep';
import { RecipientStep } from './RecipientStep';

export function Composer(options: ComposerOptions): ReactNode {
  const { draftId, storedDraft } = options;
  const { form, step, openPreviousStep } = useComposerForm(options);
  const { data: spot, error, refetch } = useSpot(form.values.spotId);
  const { data: countries } = useAddressRules();
  const previewRef = useRef<View>(null);
  useBackButton(openPreviousStep, step !== 'photo' && Boolean(spot));

  function closeComposer(): void {
    if (storedDraft) toast.success(strings.postcards.draft.saved);
    goBack();
  }

  if (spot === undefined) return <LoadingScreen error={error} onRetry={refetch} />;
  if (spot === null) {
    return (
      <FormikProvider value={form}>
        <DeletedPhotoNotice />
      </FormikProvider>
    );
  }

  const card = buildDraftCard(form.values, spot);
  return (
    <FormikProvider value={form}>
      <Screen
        // Each step starts scrolled to its top.
        key={step}
        isScrollable
        header={
          <ComposerHeader step={step} onBack={openPreviousStep} onClose={closeComposer}>
            {step === 'preview' && <SharePreviewButton previewRef={previewRef} />}
          </ComposerHeader>
        }
        footer={
          step === 'confirm' ? (
            <ConfirmFooter draftId={draftId} spot={spot} rejection={storedDraft?.rejection} />
          ) : (
            <Button
              label={strings.common.continue}
              disabled={step === 'recipient' && !countries}
              onPress={form.submitForm}
            />
          )
        }
      >
        {step === 'photo' && <PhotoStep card={card} spot={spot} />}
        {step === 'message' && <MessageStep card={card} />}
        {step === 'recipient' && <RecipientStep />}
        {step === 'preview' && <CardPreview ref={previewRef} card={card} />}
        {step === 'confirm' && <ConfirmStep card={card} />}
      </Screen>
    </FormikProvider>
  );
}
