import Globe from 'lucide-react-native/icons/globe';
import { type ReactNode, useState } from 'react';

import { getOffsetMinutes } from '@/lib/time/timeZones';
import { EmptyState } from '@/shared/components/EmptyState';
import { OptionSearchSheet } from '@/shared/components/OptionSearchSheet';
import { strings } from '@/shared/constants/strings';
import { formatTimeZone, formatUtcOffset } from '@/shared/utils/dateFormat';

import { searchTimeZones } from '../utils/timeZoneSearch';

interface TimeZoneSheetProps {
  selectedTimeZone: string;
  onSelect: (timeZone: string) => void;
  onClose: () => void;
}

export function TimeZoneSheet({ selectedTimeZone, ...handlers }: TimeZoneSheetProps): ReactNode {
  const [nowMs] = useState(Date.now);
  const { searchLabel, noMatchTitle, noMatchMessage } = strings.trips.timeZones;
  return (
    <OptionSearchSheet
      title={strings.trips.form.timeZoneLabel}
      searchLabel={searchLabel}
      searchOptions={searchTimeZones}
      getValue={(zone) => zone.name}
      getRowTexts={(zone) => ({
        label: `${formatTimeZone(zone.name)}, ${zone.countryName}`,
        description: zone.mainCities.slice(0, 3).join(', '),
        value: formatUtcOffset(getOffsetMinutes(nowMs, zone.name)),
      })}
      emptyState={<EmptyState icon={Globe} title={noMatchTitle} message={noMatchMessage} />}
      selectedValue={selectedTimeZone}
      {...handlers}
    />
  );
}
