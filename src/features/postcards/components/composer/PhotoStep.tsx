import { useFormikContext } from 'formik';
import ImageOff from 'lucide-react-native/icons/image-off';
import Images from 'lucide-react-native/icons/images';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Spot } from '@/lib/database/types';
import type { PostcardContent } from '@/lib/postcards/types';
import { BottomSheet } from '@/shared/components/BottomSheet';
import { Button, type ButtonProps } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { NavigationBar } from '@/shared/components/NavigationBar';
import { Screen } from '@/shared/components/Screen';
import { SegmentedControl } from '@/shared/components/SegmentedControl';
import { strings } from '@/shared/constants/strings';
import { spacing } from '@/shared/constants/theme';

import type { PrintedCard } from '../../types';
import { buildPhotoFields } from '../../utils/postcardContent';
import { PhotoPositioner } from './PhotoPositioner';
import { SpotPicker } from './SpotPicker';

const texts = strings.postcards.photo;

interface ChangePhotoButtonProps {
  variant: ButtonProps['variant'];
  initialTripId?: string;
}

function ChangePhotoButton({ variant, initialTripId }: ChangePhotoButtonProps): ReactNode {
  const { values, setValues } = useFormikContext<PostcardContent>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectSpot(spot: Spot): void {
    void setValues({ ...values, ...buildPhotoFields(spot) });
    setIsSheetOpen(false);
  }

  return (
    <>
      <Button
        variant={variant}
        icon={Images}
        label={texts.change}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <BottomSheet
          title={strings.postcards.picker.title}
          isFullHeight
          onClose={() => setIsSheetOpen(false)}
        >
          <SpotPicker initialTripId={initialTripId} onSelect={selectSpot} />
        </BottomSheet>
      )}
    </>
  );
}

/** Replaces the composer until the sender has chosen a photo that exists. */
export function DeletedPhotoNotice(): ReactNode {
  return (
    <Screen isScrollable header={<NavigationBar leading="close" />}>
      <EmptyState icon={ImageOff} title={texts.deletedTitle} message={texts.deletedMessage}>
        <ChangePhotoButton variant="primary" />
      </EmptyState>
    </Screen>
  );
}

interface PhotoStepProps {
  card: PrintedCard;
  spot: Spot;
}

export function PhotoStep({ card, spot }: PhotoStepProps): ReactNode {
  const { setFieldValue } = useFormikContext<PostcardContent>();
  return (
    <>
      <PhotoPositioner card={card} photoSize={spot} onChange={setFieldValue} />
      <View style={styles.controls}>
        <SegmentedControl
          segmentRole="radio"
          labels={texts.layouts}
          value={card.layout}
          onChange={(layout) => void setFieldValue('layout', layout)}
        />
        <SegmentedControl
          segmentRole="radio"
          labels={texts.orientations}
          value={card.orientation}
          onChange={(orientation) => void setFieldValue('orientation', orientation)}
        />
        <ChangePhotoButton variant="link" initialTripId={spot.tripId} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, marginBottom: -spacing.lg },
});
