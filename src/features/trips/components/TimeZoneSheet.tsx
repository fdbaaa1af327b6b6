import Check from 'lucide-react-native/icons/check';
import Globe from 'lucide-react-native/icons/globe';
import { type ReactNode, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { getOffsetMinutes } from '@/lib/time/timeZones';
import { BottomSheet } from '@/shared/components/BottomSheet';
import { EmptyState } from '@/shared/components/EmptyState';
import { Icon } from '@/shared/components/Icon';
import { ListRow } from '@/shared/components/ListRow';
import { SearchField } from '@/shared/components/SearchField';
import { strings } from '@/shared/constants/strings';
import { spacing } from '@/shared/constants/theme';
import { formatTimeZone, formatUtcOffset } from '@/shared/utils/dateFormat';

import { searchTimeZones } from '../utils/timeZoneSearch';

interface TimeZoneListProps {
  selectedTimeZone: string;
  onSelect: (timeZone: string) => void;
}

function TimeZoneList({ selectedTimeZone, onSelect }: TimeZoneListProps): ReactNode {
  const [query, setQuery] = useState('');
  const [nowMs] = useState(Date.now);
  const { searchLabel, noMatchTitle, noMatchMessage } = strings.trips.timeZones;
  return (
    <>
      <View style={styles.search}>
        <SearchField label={searchLabel} value={query} onChangeText={setQuery} />
      </View>
      <FlatList
        data={searchTimeZones(query)}
        keyExtractor={(zone) => zone.name}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <EmptyState icon={Globe} title={noMatchTitle} message={noMatchMessage} />
        }
        renderItem={({ item: zone }) => (
          <ListRow
            label={`${formatTimeZone(zone.name)}, ${zone.countryName}`}
            description={zone.mainCities.slice(0, 3).join(', ')}
            value={formatUtcOffset(getOffsetMinutes(nowMs, zone.name))}
            isSelected={zone.name === selectedTimeZone}
            trailing={zone.name === selectedTimeZone ? <Icon icon={Check} color="accent" /> : null}
            onPress={() => onSelect(zone.name)}
          />
        )}
      />
    </>
  );
}

interface TimeZoneSheetProps extends TimeZoneListProps {
  onClose: () => void;
}

export function TimeZoneSheet({ onClose, ...props }: TimeZoneSheetProps): ReactNode {
  return (
    <BottomSheet title={strings.trips.form.timeZoneLabel} isFullHeight onClose={onClose}>
      <TimeZoneList {...props} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.screen, paddingVertical: spacing.sm },
  list: { flexGrow: 1, paddingHorizontal: spacing.xs },
});
