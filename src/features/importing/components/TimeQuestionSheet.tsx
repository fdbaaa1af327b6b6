import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { SpotTime } from '@/lib/time/spotTime';
import { BottomSheet } from '@/shared/components/BottomSheet';
import { Button } from '@/shared/components/Button';
import { ListRow } from '@/shared/components/ListRow';
import { ListSection } from '@/shared/components/ListSection';
import { strings } from '@/shared/constants/strings';
import { formatDateTime, formatSpotTime } from '@/shared/utils/dateFormat';

import { useImportAction } from '../hooks/useImportAction';
import type { ImportStore } from '../services/importStore';
import type { TimeIssue } from '../types';
import { listRequestedTimeIssues } from '../utils/importState';
import { PhotoRow } from './PhotoRow';

const texts = strings.importing.time;
const MAX_LISTED_PHOTOS = 3;

interface TimeQuestionSheetProps {
  store: ImportStore;
}

/** Asks once, before a save, about all its photos whose time is missing or implausible. */
export function TimeQuestionSheet({ store }: TimeQuestionSheetProps): ReactNode {
  const state = useStore(store);
  const issues = listRequestedTimeIssues(state);
  const hasNeighbours = issues.some((issue) => issue.neighbourTime);
  const saveWithTimes = useImportAction((getTime: (issue: TimeIssue) => SpotTime) => {
    for (const issue of issues) {
      store.changeDraft(issue.draft.id, { time: getTime(issue), timeSource: 'confirmed' });
    }
    return store.continueSave();
  });

  return (
    <BottomSheet title={texts.questionTitle(issues.length)} onClose={store.dismissQuestion}>
      <ListSection>
        {issues.slice(0, MAX_LISTED_PHOTOS).map(({ draft, reason }) => (
          <PhotoRow
            key={draft.id}
            thumbnailUri={draft.thumbnailUri}
            title={formatSpotTime(draft.time, state.trip.timeZone, formatDateTime)}
            message={texts.notices[reason]}
          />
        ))}
        {issues.length > MAX_LISTED_PHOTOS && (
          <ListRow label={texts.morePhotos(issues.length - MAX_LISTED_PHOTOS)} />
        )}
      </ListSection>
      {hasNeighbours && (
        <Button
          label={texts.takeNeighbours(issues.length)}
          onPress={() => saveWithTimes.mutate((issue) => issue.neighbourTime ?? issue.draft.time)}
        />
      )}
      <Button
        label={texts.keep(issues.length)}
        variant={hasNeighbours ? 'secondary' : 'primary'}
        onPress={() => saveWithTimes.mutate((issue) => issue.draft.time)}
      />
    </BottomSheet>
  );
}
