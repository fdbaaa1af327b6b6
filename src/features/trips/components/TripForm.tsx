import { FormikProvider, useFormik } from 'formik';
import Globe from 'lucide-react-native/icons/globe';
import { type ReactNode, useState } from 'react';

import { HomeAreaOffer } from '@/features/sharing';
import { MAX_SUMMARY_LENGTH, MAX_TITLE_LENGTH } from '@/lib/limits';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { DiscardGuard } from '@/shared/components/DiscardGuard';
import { FieldFrame } from '@/shared/components/FieldFrame';
import { FormTextField } from '@/shared/components/FormTextField';
import { ListRow } from '@/shared/components/ListRow';
import { NavigationBar } from '@/shared/components/NavigationBar';
import { Screen } from '@/shared/components/Screen';
import { SegmentedControl } from '@/shared/components/SegmentedControl';
import { strings } from '@/shared/constants/strings';
import { useErrorToast } from '@/shared/hooks/useErrorToast';
import { formatTimeZone } from '@/shared/utils/dateFormat';
import { playSuccessHaptic } from '@/shared/utils/haptics';
import { goBack } from '@/shared/utils/navigation';
import { createFormValidator } from '@/shared/utils/validation';

import { tripFormSchema } from '../schema';
import type { TripFormResult, TripFormValues } from '../types';
import { TimeZoneSheet } from './TimeZoneSheet';

const texts = strings.trips.form;

interface TripFormProps {
  title: string;
  initialValues: TripFormValues;
  onSave: (result: TripFormResult) => Promise<unknown>;
  /** Further actions below the fields. */
  children?: ReactNode;
}

export function TripForm({ title, initialValues, onSave, children }: TripFormProps): ReactNode {
  const showError = useErrorToast();
  const [isTimeZoneSheetOpen, setIsTimeZoneSheetOpen] = useState(false);
  const form = useFormik({
    initialValues,
    validate: createFormValidator(tripFormSchema),
    onSubmit(values, { setSubmitting }) {
      onSave(tripFormSchema.parse(values)).then(
        () => {
          playSuccessHaptic();
          goBack();
        },
        (error: unknown) => {
          showError(error);
          setSubmitting(false);
        },
      );
    },
  });
  const { visibility, timeZone } = form.values;

  function selectTimeZone(selectedTimeZone: string): void {
    void form.setValues({ ...form.values, timeZone: selectedTimeZone, isTimeZoneChosen: true });
    setIsTimeZoneSheetOpen(false);
  }

  return (
    <FormikProvider value={form}>
      <Screen
        isScrollable
        header={<NavigationBar title={title} leading="close" />}
        footer={
          <Button label={texts.submit} isBusy={form.isSubmitting} onPress={form.submitForm} />
        }
      >
        <FormTextField
          name="title"
          label={texts.titleLabel}
          placeholder={texts.titlePlaceholder}
          characterLimit={MAX_TITLE_LENGTH}
          autoCapitalize="words"
          autoFocus={initialValues.title === ''}
        />
        <FormTextField
          name="summary"
          label={texts.summaryLabel}
          placeholder={texts.summaryPlaceholder}
          characterLimit={MAX_SUMMARY_LENGTH}
          multiline
        />
        <FieldFrame label={texts.visibilityLabel} hint={texts.visibilityHints[visibility]}>
          <SegmentedControl
            segmentRole="radio"
            labels={strings.journal.visibility}
            value={visibility}
            onChange={(value) => void form.setFieldValue('visibility', value)}
          />
        </FieldFrame>
        {visibility !== 'private' && <HomeAreaOffer />}
        <FieldFrame label={texts.timeZoneLabel} hint={texts.timeZoneHint}>
          <Card>
            <ListRow
              icon={Globe}
              label={texts.timeZoneValue(formatTimeZone(timeZone))}
              value={texts.changeTimeZone}
              onPress={() => setIsTimeZoneSheetOpen(true)}
            />
          </Card>
        </FieldFrame>
        {children}
      </Screen>
      {isTimeZoneSheetOpen && (
        <TimeZoneSheet
          selectedTimeZone={timeZone}
          onSelect={selectTimeZone}
          onClose={() => setIsTimeZoneSheetOpen(false)}
        />
      )}
      <DiscardGuard hasUnsavedChanges={form.dirty && !form.isSubmitting} />
    </FormikProvider>
  );
}
