import Building2 from 'lucide-react-native/icons/building-2';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { hasPosition } from '@/lib/geometry';
import type { JournalSpot } from '@/lib/journal/types';
import { Icon } from '@/shared/components/Icon';
import { ListRow } from '@/shared/components/ListRow';
import { ListSection } from '@/shared/components/ListSection';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { strings } from '@/shared/constants/strings';
import { sizes, spacing } from '@/shared/constants/theme';
import { formatDateTime, formatSpotTime } from '@/shared/utils/dateFormat';

import type { EditableField } from '../types';
import { formatCoordinates } from '../utils/coordinateFormat';

interface EditableDescriptionProps {
  description: string;
  onPress: () => void;
}

function EditableDescription({ description, onPress }: EditableDescriptionProps): ReactNode {
  return (
    <Touchable
      accessibilityHint={strings.spots.description.edit}
      onPress={onPress}
      style={styles.editableDescription}
    >
      <Text color={description ? 'textPrimary' : 'accent'} style={styles.editableText}>
        {description || strings.spots.description.add}
      </Text>
      <Icon icon={Pencil} size={18} color={description ? 'textSecondary' : 'accent'} />
    </Touchable>
  );
}

interface SpotDetailsProps {
  spot: JournalSpot;
  timeZone: string;
  /** Without it the details are read-only. */
  onEdit?: (field: EditableField) => void;
}

export function SpotDetails({ spot, timeZone, onEdit }: SpotDetailsProps): ReactNode {
  const isLocated = hasPosition(spot);
  return (
    <>
      {onEdit && (
        <EditableDescription description={spot.description} onPress={() => onEdit('description')} />
      )}
      {!onEdit && spot.description !== '' && <Text selectable>{spot.description}</Text>}
      <ListSection>
        <ListRow
          icon={Clock}
          label={formatSpotTime(spot, timeZone, formatDateTime)}
          onPress={onEdit && (() => onEdit('time'))}
        />
        {isLocated && (
          <ListRow
            icon={MapPin}
            label={formatCoordinates(spot)}
            onPress={onEdit && (() => onEdit('location'))}
          />
        )}
        {onEdit && isLocated && (
          <ListRow
            icon={Building2}
            label={strings.spots.city.title}
            value={spot.placeName ?? undefined}
            onPress={() => onEdit('city')}
          />
        )}
        {onEdit && !isLocated && (
          <ListRow
            icon={MapPinPlus}
            label={strings.spots.location.add}
            onPress={() => onEdit('location')}
          />
        )}
      </ListSection>
    </>
  );
}

const styles = StyleSheet.create({
  editableDescription: {
    flexDirection: 'row',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    marginTop: -spacing.sm,
    paddingVertical: spacing.sm,
  },
  editableText: { flex: 1 },
});
