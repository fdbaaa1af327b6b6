import type { ReactNode } from 'react';

import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { ProgressBar } from '@/shared/components/ProgressBar';
import { Screen } from '@/shared/components/Screen';
import { ScrollArea } from '@/shared/components/ScrollArea';
import { Text } from '@/shared/components/Text';
import { strings } from '@/shared/constants/strings';
import { useBackButton } from '@/shared/hooks/useBackButton';

import type { ImportProgress } from '../types';

const texts = strings.importing.progress;

interface ImportProgressViewProps {
  title: string;
  progress: ImportProgress;
  onStop: () => void;
}

export function ImportProgressView({
  title,
  progress,
  onStop,
}: ImportProgressViewProps): ReactNode {
  const { readCount, completedCount, totalCount } = progress;
  // A photo that has been read but not saved counts as half.
  const weightedCount = (completedCount + (readCount ?? completedCount)) / 2;
  useBackButton(onStop);
  return (
    <Screen footer={<Button label={texts.stop} variant="secondary" onPress={onStop} />}>
      <ScrollArea>
        <EmptyState title={title} message={texts.count(completedCount, totalCount)}>
          <ProgressBar label={title} fraction={weightedCount / Math.max(totalCount, 1)} />
          {readCount !== undefined && (
            <Text variant="caption" color="textSecondary" align="center">
              {texts.readCount(readCount)}
            </Text>
          )}
        </EmptyState>
      </ScrollArea>
    </Screen>
  );
}
