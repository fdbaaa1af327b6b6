import { Formik, type FormikProps } from 'formik';
import { type ReactNode, useRef, useState } from 'react';
import { toast } from 'sonner-native';

import { BottomSheet } from '@/shared/components/BottomSheet';
import { Button } from '@/shared/components/Button';
import { DiscardSheet } from '@/shared/components/DiscardSheet';
import { FormTextField } from '@/shared/components/FormTextField';
import { ListRow } from '@/shared/components/ListRow';
import { ListSection } from '@/shared/components/ListSection';
import { strings } from '@/shared/constants/strings';
import { useErrorToast } from '@/shared/hooks/useErrorToast';
import { createFormValidator } from '@/shared/utils/validation';

import { useReportTrip } from '../hooks/useModeration';
import { MAX_REPORT_DETAILS_LENGTH, reportFormSchema } from '../schema';
import type { ReportFormValues, ReportReason } from '../types';

const texts = strings.explore.report;
const REASONS = Object.keys(texts.reasons) as ReportReason[];
const validateForm = createFormValidator(reportFormSchema);

interface ReportSheetProps {
  shareSlug: string;
  onClose: () => void;
}

function DetailsSheet({
  shareSlug,
  reason,
  onClose,
}: ReportSheetProps & { reason: ReportReason }): ReactNode {
  const reportTrip = useReportTrip();
  const showError = useErrorToast();
  const formRef = useRef<FormikProps<ReportFormValues>>(null);
  const [isDiscardSheetOpen, setIsDiscardSheetOpen] = useState(false);

  function handleSent(): void {
    toast.success(texts.done);
    onClose();
  }

  function submitReport(values: ReportFormValues): Promise<void> {
    const report = { shareSlug, reason, ...reportFormSchema.parse(values) };
    return reportTrip.mutateAsync(report).then(handleSent, showError);
  }

  function requestClose(): void {
    if (formRef.current?.dirty) setIsDiscardSheetOpen(true);
    else onClose();
  }

  return (
    <>
      <BottomSheet title={texts.reasons[reason]} onClose={requestClose}>
        <Formik
          innerRef={formRef}
          initialValues={{ details: '' }}
          validate={validateForm}
          onSubmit={submitReport}
        >
          {({ isSubmitting, submitForm }) => (
            <>
              <FormTextField
                name="details"
                label={texts.detailsLabel}
                hint={texts.detailsHint}
                characterLimit={MAX_REPORT_DETAILS_LENGTH}
                multiline
              />
              <Button label={texts.submit} isBusy={isSubmitting} onPress={submitForm} />
            </>
          )}
        </Formik>
      </BottomSheet>
      {isDiscardSheetOpen && (
        <DiscardSheet onConfirm={onClose} onClose={() => setIsDiscardSheetOpen(false)} />
      )}
    </>
  );
}

/** Asks for a reason, then for optional details. */
export function ReportSheet({ shareSlug, onClose }: ReportSheetProps): ReactNode {
  const [reason, setReason] = useState<ReportReason | null>(null);
  if (reason) return <DetailsSheet shareSlug={shareSlug} reason={reason} onClose={onClose} />;

  return (
    <BottomSheet title={texts.title} onClose={onClose}>
      <ListSection>
        {REASONS.map((option) => (
          <ListRow key={option} label={texts.reasons[option]} onPress={() => setReason(option)} />
        ))}
      </ListSection>
    </BottomSheet>
  );
}
