import Clock from 'lucide-react-native/icons/clock';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { TimeSheet } from '@/features/spots';
import type { SpotTime } from '@/lib/time/spotTime';
import { Chip } from '@/shared/components/Chip';
import { ListRow } from '@/shared/components/ListRow';
import { Text } from '@/shared/components/Text';
import { strings } from '@/shared/constants/strings';
import { spacing } from '@/shared/constants/theme';
import { formatDateTime, formatSpotTime } from '@/shared/utils/dateFormat';

import type { DraftChanges, SpotDraft, TripContext } from '../types';
import { findTimeIssues } from '../utils/timeIssues';

const texts = strings.importing.time;

export interface DraftRowProps {
  draft: SpotDraft;
  drafts: SpotDraft[];
  trip: TripContext;
  onChange: (changes: DraftChanges) => void;
}

export function DraftTimeRow({ draft, drafts, trip, onChange }: DraftRowProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const issue = findTimeIssues(drafts, trip).find((other) => other.draft === draft);
  const neighbourTime = issue?.neighbourTime;

  function formatTime(time: SpotTime): string {
    return formatSpotTime(time, trip.timeZone, formatDateTime);
  }

  function saveTime(time: SpotTime): void {
    setIsSheetOpen(false);
    onChange({ time, timeSource: 'confirmed' });
  }

  return (
    <>
      <ListRow icon={Clock} label={formatTime(draft.time)} onPress={() => setIsSheetOpen(true)} />
      {issue && (
        <View style={styles.notice}>
          <Text role="alert" variant="caption" color="warning">
            {texts.notices[issue.reason]}
          </Text>
          {neighbourTime && (
            <Chip
              label={texts.takeTime(formatTime(neighbourTime))}
              onPress={() => saveTime(neighbourTime)}
            />
          )}
        </View>
      )}
      {isSheetOpen && (
        <TimeSheet
          time={draft.time}
          tripTimeZone={trip.timeZone}
          onSave={saveTime}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: {
    alignItems: 'flex-start',
    gap: spacing.xs,
    marginTop: -spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
});
